import { useState, type ReactNode } from "react";
import { useDevice } from "../runtime-context";
import { FieldFrame, type FieldWords } from "./field-frame";
import { Opener } from "./opener";
import { useFormat } from "./use-format";

type Props = FieldWords & {
  mode?: "date" | "time";
  /** "2027-03-28", or "14:05" for a time. */
  value: string | undefined;
  onChange: (value: string) => void;
  /** Shows a button that empties the field. */
  onClear?: () => void;
};

export function DateField({
  mode = "date",
  value,
  onChange,
  onClear,
  ...words
}: Props): ReactNode {
  const { DatePicker } = useDevice();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame {...words}>
      <Opener
        label={words.label}
        value={value && mode === "date" ? format.calendarDate(value) : value}
        placeholder={`Choose a ${mode}`}
        icon={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        onPress={() => setOpen(true)}
        onClear={onClear}
      />
      {open && (
        <DatePicker
          mode={mode}
          value={value}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
