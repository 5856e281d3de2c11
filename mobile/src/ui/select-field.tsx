import { useState, type ReactNode } from "react";
import type { Choice } from "./choice-row";
import { FieldFrame, type FieldWords } from "./field-frame";
import { Opener } from "./opener";
import { PickerSheet } from "./picker-sheet";

type Props<Value> = FieldWords & {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
};

export function SelectField<Value>({
  choices,
  value,
  onChange,
  placeholder = "Choose",
  ...words
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <FieldFrame {...words}>
      <Opener
        label={words.label}
        value={chosen?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={words.label}
          kind="radio"
          choices={choices}
          chosen={chosen ? [chosen.value] : []}
          onPress={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
