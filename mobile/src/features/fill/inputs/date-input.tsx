import type { ReactNode } from "react";
import { DateField } from "../../../ui/date-field";
import type { InputProps } from "./input-props";

/** For a date or a time of day. */
export function DateInput({
  state: { field, answer },
  words,
  onAnswer,
}: InputProps): ReactNode {
  return (
    <DateField
      {...words}
      mode={field.type === "time" ? "time" : "date"}
      value={typeof answer === "string" ? answer : undefined}
      onChange={onAnswer}
      onClear={() => onAnswer(undefined)}
    />
  );
}
