import {
  hasOptions,
  isQuestion,
  type FieldDef,
} from "@fieldwork/core/form/field";
import { MAX_FIELDS } from "@fieldwork/core/limits";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Panel } from "../../../ui/panel";
import { Row } from "../../../ui/row";
import { goBack, Screen } from "../../../ui/screen";
import { SelectField } from "../../../ui/select-field";
import { Text } from "../../../ui/text";
import { useToast } from "../../../ui/toast";
import { Toggle } from "../../../ui/toggle";
import {
  canBeFinding,
  kindOf,
  newChecks,
  newField,
  withKind,
  type FieldKind,
} from "../edit/field-kinds";
import { changeField, insertAt, removeField } from "../edit/fields";
import { pastedLines } from "../edit/pasted-lines";
import { useProblems } from "../editor/with-editor";
import { FIELD_KINDS, KIND_NAMES } from "../kind-names";
import { AdvancedSettings } from "./advanced-settings";
import { ConditionEditor } from "./logic/condition-editor";
import { OptionsPanel } from "./options/options-panel";
import { FindingSettings, TypeSettings } from "./type-settings";
import { WithField, type FieldScreenProps } from "./with-field";
import { WordingField } from "./wording-field";

const KIND_CHOICES = FIELD_KINDS.map((kind) => ({
  value: kind,
  label: KIND_NAMES[kind].label,
}));

function wordForLabel(field: FieldDef): string {
  if (isQuestion(field)) return "Question";
  return field.type === "note" ? "Text to read" : "Title";
}

export function FieldScreen(): ReactNode {
  return <WithField screen={FieldSettings} />;
}

function FieldSettings({
  editor,
  state,
  settings,
  published,
}: FieldScreenProps): ReactNode {
  const { field, fields, set } = settings;
  const toast = useToast();
  const problem = useProblems(state).get(field.key);
  const kind = kindOf(field);
  const index = fields.indexOf(field);
  const checkLines =
    kind === "check" && !published ? pastedLines(field.label) : [];

  function changeKind(next: FieldKind): void {
    editor.change({
      fields: changeField(fields, field.key, (old) => withKind(old, next)),
    });
    if (next !== kind)
      toast({
        message: `Changed to ${KIND_NAMES[next].label}.`,
        onUndo: () =>
          editor.changeFields((now) =>
            changeField(now, editor.keyNow(field.key), ({ key }) => ({
              ...field,
              key,
            })),
          ),
      });
  }

  function addAnother(): void {
    editor.settleNewFields();
    const next = newField(kind, editor.keyMaker()(""));
    editor.changeFields((now) => insertAt(now, index + 1, [next]));
    router.setParams({ field: next.key });
  }

  function splitIntoChecks(): void {
    const checks = newChecks(checkLines, editor.keyMaker());
    editor.change({
      fields: insertAt(removeField(fields, field.key), index, checks),
    });
    goBack();
  }

  const footer = (
    <Row>
      {isQuestion(field) && fields.length < MAX_FIELDS && (
        <Button
          grow
          kind="secondary"
          label="Add another"
          disabled={field.label === ""}
          onPress={addAnother}
        />
      )}
      <Button grow label="Done" onPress={goBack} />
    </Row>
  );

  return (
    <Screen
      title={KIND_NAMES[kind].label}
      subtitle={`Field ${index + 1} of ${fields.length}`}
      footer={footer}
    >
      <Banner tone="stop" message={state.storeError ?? problem} />
      <Panel>
        <WordingField
          label={wordForLabel(field)}
          autoFocus={field.label === ""}
          value={field.label}
          onChange={(label = "") => set({ label })}
        />
        {checkLines.length > 1 && (
          <Button
            kind="secondary"
            icon="format-list-checks"
            label={`Make ${checkLines.length} checks, one a line`}
            onPress={splitIntoChecks}
          />
        )}
        <WordingField
          label="Hint"
          placeholder="Optional help"
          value={field.hint}
          onChange={(hint) => set({ hint })}
        />
        {isQuestion(field) && typeof field.required !== "object" && (
          <Toggle
            label="Required"
            value={field.required ?? false}
            onChange={(required) => set({ required })}
          />
        )}
      </Panel>

      {hasOptions(field) && (
        <OptionsPanel {...settings} published={published} />
      )}
      <TypeSettings key={kind} {...settings} />
      {(canBeFinding(field) || field.on_finding) && (
        <FindingSettings {...settings} />
      )}

      <Panel>
        <ConditionEditor
          title="Show only if"
          addLabel="Add a condition"
          use="show_if"
          field={field}
          fields={fields}
          condition={field.show_if}
          onChange={(show_if) => set({ show_if })}
        />
      </Panel>
      <AdvancedSettings {...settings}>
        {published ? (
          <Text variant="detail" muted>
            This field is published, so it keeps its type. For another type, add
            a new field.
          </Text>
        ) : (
          <SelectField
            label="Type"
            hint="Rules that do not fit the new type are dropped."
            choices={KIND_CHOICES}
            value={kind}
            onChange={changeKind}
          />
        )}
      </AdvancedSettings>
    </Screen>
  );
}
