import type { PublishedKey } from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { Screen } from "../../../ui/screen";
import { Text } from "../../../ui/text";
import type { Editor, EditorState } from "../edit/editor";
import { changeField } from "../edit/fields";
import { useEditorState, WithEditor } from "../editor/with-editor";
import type { SettingsProps } from "./settings-props";

export type FieldScreenProps = {
  editor: Editor;
  state: EditorState;
  settings: SettingsProps;
  /** Set if some version has this field. */
  published: PublishedKey | undefined;
};

type Props = { screen: ComponentType<FieldScreenProps> };

/** Shows a screen about the field that the route names. */
export function WithField({ screen }: Props): ReactNode {
  return (
    <WithEditor>
      {(editor) => <FieldOf editor={editor} screen={screen} />}
    </WithEditor>
  );
}

function FieldOf({
  editor,
  screen: FieldScreen,
}: Props & { editor: Editor }): ReactNode {
  const { field: key } = useLocalSearchParams<{ field: string }>();
  const state = useEditorState(editor);
  const { fields } = state.draft;
  const field = fields.find(
    (candidate) => candidate.key === editor.keyNow(key),
  );
  if (!field) {
    return (
      <Screen title="Field">
        <Text muted>This field is no longer in the form.</Text>
      </Screen>
    );
  }

  function change(changesTo: (old: FieldDef) => Partial<FieldDef>): void {
    editor.changeFields((now) =>
      changeField(now, editor.keyNow(key), (old) => ({
        ...old,
        ...changesTo(old),
      })),
    );
  }

  const settings: SettingsProps = {
    field,
    fields,
    set: (changes) => change(() => changes),
    changeOptions: (edit) =>
      change(({ options = [] }) => ({ options: edit(options) })),
  };
  return (
    <FieldScreen
      key={key}
      editor={editor}
      state={state}
      settings={settings}
      published={state.base?.published_keys.find(
        (earlier) => earlier.key === key,
      )}
    />
  );
}
