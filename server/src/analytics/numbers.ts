import type { Bin } from "@fieldwork/core/api/analytics";
import type { FieldDef } from "@fieldwork/core/form/field";
import type { MergedField } from "@fieldwork/core/form/merge-versions";
import { roundEdges, type Spread } from "@fieldwork/core/round-edges";
import { sql, type RawBuilder } from "kysely";
import type { Org } from "../db/org";
import type { SubmissionsQuery } from "../submissions/filter";
import { selectAnswers } from "./select-answers";

const ABOUT_BINS = 10;

type NumberFigures = {
  answered: number;
  min: number;
  mean: number;
  max: number;
  bins: Bin[];
};

type Summary = Spread & { key: string; answered: number; mean: number };

/** By key, for those of the fields that have a number among their answers. */
export async function countNumbers(
  org: Org,
  submissions: SubmissionsQuery,
  fields: MergedField[],
): Promise<Map<string, NumberFigures>> {
  if (fields.length === 0) return new Map();

  const figures = new Map<string, NumberFigures>();
  for (const summary of await summarize(org, submissions, fields)) {
    const { key, answered, min, mean, max } = summary;
    figures.set(key, { answered, min, mean, max, bins: emptyBins(summary) });
  }

  const binned = selectAnswers(submissions, fields, (field) => {
    const bins = figures.get(field.key)?.bins ?? [];
    const innerEdges = bins.slice(1).map((bin) => bin.from);
    return sql`width_bucket(${numberOf(field)}, ${innerEdges}::numeric[])`;
  });
  const { rows } = await sql<{ key: string; index: number; count: number }>`
    select ${keyOf(fields)}, answer as index, count(*)
    from ${binned} as answer_rows
    where answer is not null group by field, answer
  `.execute(org.db);

  for (const { key, index, count } of rows) {
    const bin = figures.get(key)?.bins[index];
    if (bin) bin.count = count;
  }
  return figures;
}

async function summarize(
  org: Org,
  submissions: SubmissionsQuery,
  fields: MergedField[],
): Promise<Summary[]> {
  const { rows } = await sql<Summary>`
    select ${keyOf(fields)}, count(*) as answered,
      min(answer)::float8, to_json(avg(answer)) as mean, max(answer)::float8,
      max(scale(answer)) as decimals
    from ${selectAnswers(submissions, fields, numberOf)} as answer_rows
    where answer is not null group by field
  `.execute(org.db);
  return rows;
}

/** As a `numeric`, whose sums neither overflow nor gather noise. */
function numberOf({ key, type }: FieldDef): RawBuilder<unknown> {
  const answer = sql`(answers -> ${key}::text)`;
  if (type === "number") return sql`${answer}::numeric`;
  // A formula can also give text.
  return sql`case jsonb_typeof(${answer}) when 'number' then ${answer}::numeric end`;
}

function keyOf(fields: MergedField[]): RawBuilder<unknown> {
  return sql`(${fields.map(({ def }) => def.key)}::text[])[field + 1] as key`;
}

function emptyBins(spread: Spread): Bin[] {
  const edges = roundEdges(spread, ABOUT_BINS);
  return edges.flatMap((from, index) => {
    const to = edges[index + 1];
    return to === undefined ? [] : { from, to, count: 0 };
  });
}
