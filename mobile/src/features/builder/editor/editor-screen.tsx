import { TEMPLATE_KINDS } from "@fieldwork/core/api/templates";
import { MAX_FIELDS } from "@fieldwork/core/limits";
import { capitalized } from "@fieldwork/core/wording";
import { useFocusEffect } from "expo-router";
import { useState, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "../../../ui/button";
import { Panel } from "../../../ui/panel";
import { Row } from "../../../ui/row";
import { Screen } from "../../../ui/screen";
import { SelectField } from "../../../ui/select-field";
import { TextField } from "../../../ui/text-field";
import { useAskBeforeLeaving } from "../../../ui/unsaved";
import type { Editor, EditorState } from "../edit/editor";
import { newField } from "../edit/field-kinds";
import { AddFieldSheet } from "./add-field-sheet";
import { EditorMenu } from "./editor-menu";
import { Notices } from "./notices";
import { addAndOpen } from "./open-field";
import { Outline } from "./outline";
import { useSending } from "./use-sending";
import { useEditorState, useProblems, WithEditor } from "./with-editor";

const KIND_CHOICES = TEMPLATE_KINDS.map((kind) => ({
  value: kind,
  label: capitalized(kind),
}));

export function EditorScreen(): ReactNode {
  return <WithEditor>{(editor) => <OpenEditor editor={editor} />}</WithEditor>;
}

function statusOf({ base, unsaved }: EditorState): string {
  if (unsaved || !base) return "Only on this phone";
  if (base.state === "archived") return "Archived";
  return base.draft
    ? "Saved, not published"
    : `Published · Version ${base.current_version}`;
}

function OpenEditor({ editor }: { editor: Editor }): ReactNode {
  const state = useEditorState(editor);
  const { draft, base, unsaved } = state;
  const problems = useProblems(state);
  const sending = useSending(editor);
  const [addingAt, setAddingAt] = useState<number>();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  useFocusEffect(editor.settleNewFields);
  useAskBeforeLeaving(unsaved && state.storeError !== undefined);

  const end = draft.fields.length;
  const isFull = end >= MAX_FIELDS;
  const canPublish =
    base?.state !== "archived" && (unsaved || base?.draft !== undefined);
  const addCheck = (): void =>
    addAndOpen(editor, end, [newField("check", editor.keyMaker()(""))]);

  const footer = (
    <>
      <Row>
        <Button
          grow
          kind="plain"
          icon="check-circle-outline"
          label="Add check"
          disabled={isFull}
          onPress={addCheck}
        />
        <Button
          grow
          kind="plain"
          icon="plus-box"
          label="Add field"
          disabled={isFull}
          onPress={() => setAddingAt(end)}
        />
      </Row>
      {/* Above the keyboard, two rows would cover what is being typed. */}
      {!isTyping && (
        <Row>
          <Button
            grow
            kind="secondary"
            label="Save draft"
            disabled={!unsaved}
            busy={sending.underWay === "save"}
            onPress={() => sending.send("save")}
          />
          <Button
            grow
            label="Publish"
            disabled={!canPublish}
            busy={sending.underWay === "publish"}
            onPress={() => sending.send("publish")}
          />
        </Row>
      )}
    </>
  );
  const details = (
    <Panel>
      <TextField
        label="Template name"
        placeholder="Such as Ladder inspection"
        value={draft.name}
        onChangeText={(name) => editor.change({ name })}
        error={sending.nameError}
      />
      <SelectField
        label="Kind"
        choices={KIND_CHOICES}
        value={draft.kind}
        onChange={(kind) => editor.change({ kind })}
      />
    </Panel>
  );

  return (
    <Screen
      title={draft.name.trim() || "New template"}
      subtitle={statusOf(state)}
      actions={<EditorMenu editor={editor} state={state} send={sending.send} />}
      footer={footer}
      scroll={false}
    >
      <Notices
        editor={editor}
        state={state}
        problems={problems}
        error={sending.error}
      />
      <Outline
        editor={editor}
        fields={draft.fields}
        problems={problems}
        header={details}
        onAddAt={setAddingAt}
      />
      {addingAt !== undefined && (
        <AddFieldSheet
          editor={editor}
          place={addingAt}
          onClose={() => setAddingAt(undefined)}
        />
      )}
    </Screen>
  );
}
