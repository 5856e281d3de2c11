import type { FieldDef } from "@fieldwork/core/form/field";
import type { MergedField } from "@fieldwork/core/form/merge-versions";
import { sql, type RawBuilder } from "kysely";
import type { SubmissionsQuery } from "../submissions/filter";

/** An expression that takes one field's answer out of the jsonb object `answers`. */
type Read = (field: FieldDef) => RawBuilder<unknown>;

/**
 * A subquery with a row for each answer to these fields: the field's index as
 * `field`, and what `read` gives as `answer`, which is null if there is none.
 * A column for each field would pass PostgreSQL's limit of 1,664.
 */
export function selectAnswers(
  submissions: SubmissionsQuery,
  fields: MergedField[],
  read: Read,
): RawBuilder<unknown> {
  const outside = new Map<number, FieldDef>();
  const inside = new Map<number, FieldDef>();
  const repeats = new Set<string>();
  for (const [index, { def, answeredIn }] of fields.entries()) {
    for (const repeat of answeredIn) {
      (repeat === null ? outside : inside).set(index, def);
      if (repeat !== null) repeats.add(repeat);
    }
  }

  // Long answers are stored compressed, and each read would unpack them again.
  // `||` unpacks them, and the offset keeps that from being copied into each read.
  // Without its quotes the offset is no constant, which rules out parallel workers.
  const whole = sql`(
    select "values" || '{}' as answers
    from ${submissions.select("values")} as stored offset '0')`;
  const entries = sql`(
    select jsonb_array_elements(answers -> unnest(${[...repeats]}::text[])) as answers
    from ${whole} as whole)`;

  const parts = [];
  if (outside.size > 0) parts.push(rowsFrom(whole, outside, read));
  if (inside.size > 0) parts.push(rowsFrom(entries, inside, read));
  return sql`(${sql.join(parts, sql` union all `)})`;
}

function rowsFrom(
  source: RawBuilder<unknown>,
  fields: Map<number, FieldDef>,
  read: Read,
): RawBuilder<unknown> {
  const answers = sql.join([...fields.values()].map(read));
  return sql`
    select (${[...fields.keys()]}::int[])[ordinality] as field, answer
    from ${source} as source, unnest(array[${answers}]) with ordinality as answer`;
}
