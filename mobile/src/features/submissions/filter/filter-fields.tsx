import { addDays } from "@fieldwork/core/calendar";
import type { ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { todayOf } from "../../../account/today";
import { Button } from "../../../ui/button";
import { DateField } from "../../../ui/date-field";
import { Row } from "../../../ui/row";
import { SelectField } from "../../../ui/select-field";
import { SiteField } from "../../sites/site-field";
import { FILTER_PARTS, without, type FilterProps } from "./filter-parts";
import { useFilterChoices } from "./use-filter-choices";

const RECENT_PERIODS = [
  { label: "Today", days: 1 },
  { label: "7 days", days: 7 },
  { label: "30 days", days: 30 },
];

/** A filter as the fields of a form. */
export function FilterFields({
  filter,
  onChange,
  parts = FILTER_PARTS,
}: FilterProps): ReactNode {
  const choices = useFilterChoices();
  return (
    <>
      {parts.includes("template_id") && (
        <SelectField
          label="Form"
          choices={[
            { value: undefined, label: "Any form" },
            ...choices.template_id,
          ]}
          value={filter.template_id}
          onChange={(template_id) => onChange({ ...filter, template_id })}
        />
      )}
      {parts.includes("author_id") && (
        <SelectField
          label="Sent by"
          choices={[
            { value: undefined, label: "Anyone" },
            ...choices.author_id,
          ]}
          value={filter.author_id}
          onChange={(author_id) => onChange({ ...filter, author_id })}
        />
      )}
      {parts.includes("site_id") && (
        <SiteField
          withArchived
          noneLabel="Any site"
          value={filter.site_id}
          onChange={(site_id) => onChange({ ...filter, site_id })}
        />
      )}
      {parts.includes("state") && (
        <SelectField
          label="State"
          choices={[{ value: undefined, label: "Any state" }, ...choices.state]}
          value={filter.state}
          onChange={(state) => onChange({ ...filter, state })}
        />
      )}
      {parts.includes("from") && (
        <DateFields filter={filter} onChange={onChange} />
      )}
    </>
  );
}

function DateFields({ filter, onChange }: FilterProps): ReactNode {
  const session = useSession();
  const isBackwards = filter.from && filter.to && filter.to < filter.from;

  function chooseLast(days: number): void {
    const today = todayOf(session);
    onChange({ ...filter, from: addDays(today, 1 - days), to: today });
  }

  return (
    <>
      <Row>
        {RECENT_PERIODS.map(({ label, days }) => (
          <Button
            key={days}
            grow
            kind="secondary"
            label={label}
            onPress={() => chooseLast(days)}
          />
        ))}
      </Row>
      <DateField
        label="From"
        value={filter.from}
        onChange={(from) => onChange({ ...filter, from })}
        onClear={() => onChange(without(filter, ["from"]))}
      />
      <DateField
        label="To"
        error={isBackwards ? "This is before the first day." : undefined}
        value={filter.to}
        onChange={(to) => onChange({ ...filter, to })}
        onClear={() => onChange(without(filter, ["to"]))}
      />
    </>
  );
}
