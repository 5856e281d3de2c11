import type { Option } from "@fieldwork/core/form/field";
import { useState, type ReactNode } from "react";
import { Button } from "../../../../ui/button";
import { FieldFrame } from "../../../../ui/field-frame";
import { IconButton } from "../../../../ui/icon-button";
import { PickerSheet } from "../../../../ui/picker-sheet";
import { Row } from "../../../../ui/row";
import { Sheet } from "../../../../ui/sheet";
import { useToast } from "../../../../ui/toast";
import { Toggle } from "../../../../ui/toggle";
import { columnsOf } from "../../edit/choice-filter";
import { labelOf, optionRemovalText } from "../../edit/describe";
import {
  changeOption,
  moveOption,
  removeOption,
  restoreOption,
} from "../../edit/options";
import { NumberSetting } from "../number-setting";
import type { SettingsProps } from "../settings-props";
import { WordingField } from "../wording-field";
import { ColumnField } from "./column-field";

type Props = SettingsProps & { value: string; onClose: () => void };

export function OptionSheet({
  field,
  fields,
  changeOptions,
  value,
  onClose,
}: Props): ReactNode {
  const toast = useToast();
  const [choosingPlace, setChoosingPlace] = useState(false);
  const { options = [] } = field;
  const index = options.findIndex((candidate) => candidate.value === value);
  const option = options[index];
  if (!option) return null;

  const change = (changes: Partial<Option>): void =>
    changeOptions((now) => changeOption(now, index, changes));

  function moveTo(position: number): void {
    setChoosingPlace(false);
    changeOptions((now) => moveOption(now, index, position));
  }

  function remove(removed: Option): void {
    onClose();
    changeOptions((now) => removeOption(now, index));
    toast({
      message: optionRemovalText(fields, field, removed),
      onUndo: () => changeOptions((now) => restoreOption(now, index, removed)),
    });
  }

  const footer = (
    <Row>
      <Button
        grow
        kind="danger"
        label="Remove"
        onPress={() => remove(option)}
      />
      <Button
        grow
        label="Done"
        spokenLabel="Done with this option"
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Sheet title="Option" onClose={onClose} footer={footer}>
      <WordingField
        label="Label"
        value={option.label}
        onChange={(label = "") => change({ label })}
      />
      {columnsOf(field, fields).map((column) => (
        <ColumnField
          key={column.name}
          column={column}
          value={option.attributes?.[column.name]}
          onChange={(text) =>
            change({
              attributes: { ...option.attributes, [column.name]: text },
            })
          }
        />
      ))}
      <Toggle
        label="Counts as a finding"
        hint="Supervisors are shown findings first."
        value={option.finding ?? false}
        onChange={(finding) => change({ finding })}
      />
      <NumberSetting
        label="Score"
        hint="Leave it empty to not count this answer, as for N/A."
        value={option.score}
        onChange={(score) => change({ score })}
      />
      <FieldFrame label={`Position ${index + 1} of ${options.length}`}>
        <Row>
          <IconButton
            icon="arrow-up"
            label="Move up"
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            disabled={index === options.length - 1}
            onPress={() => moveTo(index + 1)}
          />
          <Button
            kind="plain"
            icon="swap-vertical"
            label="Move to"
            onPress={() => setChoosingPlace(true)}
          />
        </Row>
      </FieldFrame>
      {choosingPlace && (
        <PickerSheet
          title="Move to position"
          kind="radio"
          choices={options.map((other, at) => ({
            value: at,
            label: `${at + 1}. ${labelOf(other)}`,
          }))}
          chosen={[index]}
          onPress={moveTo}
          onClose={() => setChoosingPlace(false)}
        />
      )}
    </Sheet>
  );
}
