import type { Repeat } from "@fieldwork/core/api/schedules";
import { WEEKDAYS, type Weekday } from "@fieldwork/core/calendar";
import { useState, type ReactNode } from "react";
import type { Choice } from "../../ui/choice-row";
import { FieldFrame } from "../../ui/field-frame";
import { Opener } from "../../ui/opener";
import { PickerSheet } from "../../ui/picker-sheet";
import { SelectField } from "../../ui/select-field";
import { TextField } from "../../ui/text-field";
import { WEEKDAY_NAMES, weekdaysText } from "./repeat-text";
import type { RepeatInput } from "./schedule-input";

const KINDS: Choice<Repeat["kind"]>[] = [
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  {
    value: "after_done",
    label: "After the last one was done",
    detail: "For checks that stay good for a number of days",
  },
];

const INTERVAL_LABELS: Record<Repeat["kind"], string> = {
  daily: "Every how many days",
  weekly: "Every how many weeks",
  monthly: "Every how many months",
  after_done: "How many days after",
};

const WEEKDAY_CHOICES = WEEKDAYS.map((day) => ({
  value: day,
  label: WEEKDAY_NAMES[day],
}));

type Props = {
  value: RepeatInput;
  errors: Record<string, string>;
  onChange: (value: RepeatInput) => void;
};

export function RepeatFields({ value, errors, onChange }: Props): ReactNode {
  return (
    <>
      <SelectField
        label="Repeats"
        choices={KINDS}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
      <TextField
        label={INTERVAL_LABELS[value.kind]}
        error={errors["repeat.every"]}
        inputMode="numeric"
        selectTextOnFocus
        value={value.every}
        onChangeText={(every) => onChange({ ...value, every })}
      />
      {value.kind === "weekly" && (
        <WeekdaysField value={value} errors={errors} onChange={onChange} />
      )}
      {value.kind === "monthly" && (
        <TextField
          label="Day of the month"
          hint="A shorter month uses its last day."
          error={errors["repeat.day"]}
          inputMode="numeric"
          selectTextOnFocus
          value={value.day}
          onChangeText={(day) => onChange({ ...value, day })}
        />
      )}
    </>
  );
}

function WeekdaysField({ value, errors, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const label = "Days of the week";

  function toggle(day: Weekday): void {
    const chosen = new Set(value.weekdays);
    if (!chosen.delete(day)) chosen.add(day);
    onChange({
      ...value,
      weekdays: WEEKDAYS.filter((weekday) => chosen.has(weekday)),
    });
  }

  return (
    <FieldFrame label={label} error={errors["repeat.weekdays"]}>
      <Opener
        label={label}
        value={weekdaysText(value.weekdays) || undefined}
        placeholder="Choose"
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={label}
          kind="checkbox"
          choices={WEEKDAY_CHOICES}
          chosen={value.weekdays}
          onPress={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
