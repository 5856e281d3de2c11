import { reportFields, type ReportField } from "@fieldwork/core/api/reports";
import { counted, dotted } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useRemote } from "../../../api/use-remote";
import { Button } from "../../../ui/button";
import { ChoiceRow } from "../../../ui/choice-row";
import { IconButton } from "../../../ui/icon-button";
import { List } from "../../../ui/list";
import { Loaded } from "../../../ui/loaded";
import { Row } from "../../../ui/row";
import { Sheet } from "../../../ui/sheet";
import {
  choiceOf,
  keysOf,
  moved,
  toggled,
  type FieldChoice,
} from "./field-choice";

type Props = {
  templateId: string;
  keys: string[];
  onChange: (keys: string[]) => void;
  onClose: () => void;
};

/** Chooses a report's fields and their order. */
export function FieldsSheet({
  templateId,
  keys,
  onChange,
  onClose,
}: Props): ReactNode {
  const query = useRemote(
    ["template"],
    `/templates/${templateId}/report-fields`,
    reportFields,
  );
  const [edited, setEdited] = useState<FieldChoice>();
  const all: ReportField[] = query.data?.items ?? [];
  const choice = edited ?? choiceOf(all, keys);
  const count = choice.filter(({ ticked }) => ticked).length;

  function finish(): void {
    if (edited) onChange(keysOf(all, edited));
    onClose();
  }

  return (
    <Sheet
      title="Fields and their order"
      scroll={false}
      unsaved={edited !== undefined}
      onClose={onClose}
      footer={
        <Button
          label={
            count > 0
              ? `Use ${counted(count, "field")}`
              : "Tick at least one field"
          }
          disabled={count === 0}
          onPress={finish}
        />
      }
    >
      <Loaded query={query}>
        {() => <FieldList choice={choice} onChange={setEdited} />}
      </Loaded>
    </Sheet>
  );
}

function FieldList({
  choice,
  onChange,
}: {
  choice: FieldChoice;
  onChange: (choice: FieldChoice) => void;
}): ReactNode {
  const tickAll = (ticked: boolean): void =>
    onChange(choice.map((field) => ({ ...field, ticked })));
  return (
    <List
      items={choice}
      keyOf={({ key }) => key}
      header={
        <Row>
          <Button
            grow
            kind="secondary"
            label="Tick all"
            onPress={() => tickAll(true)}
          />
          <Button
            grow
            kind="secondary"
            label="Tick none"
            onPress={() => tickAll(false)}
          />
        </Row>
      }
      render={({ key, label, section, removed, ticked }, place) => (
        <View style={styles.row}>
          <View style={styles.field}>
            <ChoiceRow
              kind="checkbox"
              choice={{
                value: key,
                label,
                detail: dotted(
                  section,
                  removed ? "Earlier versions only" : null,
                ),
              }}
              checked={ticked}
              onPress={() => onChange(toggled(choice, key))}
            />
          </View>
          <IconButton
            icon="arrow-up"
            label={`Move ${label} up`}
            disabled={place === 0}
            onPress={() => onChange(moved(choice, place, place - 1))}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${label} down`}
            disabled={place === choice.length - 1}
            onPress={() => onChange(moved(choice, place, place + 1))}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
});
