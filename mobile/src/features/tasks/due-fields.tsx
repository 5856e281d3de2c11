import type { WallClock } from "@fieldwork/core/calendar";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { DateField } from "../../ui/date-field";

export const END_OF_WORKING_DAY = "17:00";

type Props = {
  dateLabel: string;
  value: WallClock;
  error: string | undefined;
  onChange: (value: WallClock) => void;
};

/** A date and a time on the organization's clocks, wherever the phone is. */
export function DueFields({
  dateLabel,
  value,
  error,
  onChange,
}: Props): ReactNode {
  const { time_zone } = useSession().organization;
  return (
    <>
      <DateField
        label={dateLabel}
        error={error}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <DateField
        label="Due time"
        hint={`${time_zone} time`}
        mode="time"
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
      />
    </>
  );
}
