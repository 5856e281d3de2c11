import type { OptionCount } from "@fieldwork/core/api/analytics";
import type { MergedField } from "@fieldwork/core/form/merge-versions";
import { generalLabel } from "@fieldwork/core/form/placeholders";
import { sql } from "kysely";
import type { Org } from "../db/org";
import type { SubmissionsQuery } from "../submissions/filter";
import { selectAnswers } from "./select-answers";

type ChoiceFigures = { answered: number; counts: OptionCount[] };

const YES_AND_NO: Omit<OptionCount, "count">[] = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

/** A row without a value counts all of its field's answers. */
type Row = { field: number; value: string | null; count: number };

/** For choice, multichoice and yes/no fields, by key. */
export async function countChoices(
  org: Org,
  submissions: SubmissionsQuery,
  fields: MergedField[],
): Promise<Map<string, ChoiceFigures>> {
  if (fields.length === 0) return new Map();

  const answers = selectAnswers(
    submissions,
    fields,
    ({ key }) => sql`answers ->> ${key}::text`,
  );
  const multichoices = fields.flatMap(({ def }, index) =>
    def.type === "multichoice" ? index : [],
  );
  // Equal answers are counted first, so each set of ticks is taken apart once.
  const { rows } = await sql<Row>`
    with tally as (
      select field, answer, count(*) from ${answers} as answer_rows
      where answer is not null group by field, answer
    )
    select field, value, sum(count)::bigint as count
    from tally, jsonb_array_elements_text(
      case when field = any(${multichoices}::int[])
        then answer::jsonb else jsonb_build_array(answer) end)
    group by field, value
    union all
    select field, null, sum(count)::bigint from tally group by field
  `.execute(org.db);

  const tallies = fields.map(() => new Map<string | null, number>());
  for (const { field, value, count } of rows) tallies[field]?.set(value, count);

  return new Map(
    fields.map(({ def }, index) => {
      const countOf = (value: string | null): number =>
        tallies[index]?.get(value) ?? 0;
      const options = def.type === "yesno" ? YES_AND_NO : (def.options ?? []);
      const counts = options.map(({ value, label, finding }) => ({
        value,
        label: generalLabel(label),
        count: countOf(String(value)),
        finding,
      }));
      return [def.key, { answered: countOf(null), counts }];
    }),
  );
}
