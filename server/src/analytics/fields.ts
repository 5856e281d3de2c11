import type { FieldAnalytics } from "@fieldwork/core/api/analytics";
import { isWorkingStep, type FieldType } from "@fieldwork/core/form/field";
import type { MergedField } from "@fieldwork/core/form/merge-versions";
import { generalLabel } from "@fieldwork/core/form/placeholders";
import { sql } from "kysely";
import type { Org } from "../db/org";
import {
  filteredSubmissions,
  type SubmissionsQuery,
} from "../submissions/filter";
import { mergedFields } from "../templates/merged-fields";
import { countChoices } from "./choices";
import { countNumbers } from "./numbers";
import type { TemplateFilter } from "./snapshot";

const UNANSWERED_NUMBER = { answered: 0, bins: [] };

/** The figures of each field that can be charted, over every version. */
export async function analyseFields(
  org: Org,
  filter: TemplateFilter,
): Promise<FieldAnalytics[]> {
  const fields = (await mergedFields(org, filter.template_id)).filter(
    ({ def }) => !isWorkingStep(def),
  );
  const ofTypes = (...types: FieldType[]): MergedField[] =>
    fields.filter(({ def }) => types.includes(def.type));

  const submissions = filteredSubmissions(org, filter);
  const choices = await countChoices(
    org,
    submissions,
    ofTypes("choice", "multichoice", "yesno"),
  );
  const numbers = await countNumbers(
    org,
    submissions,
    ofTypes("number", "calculated"),
  );
  const findings = await countFindings(org, submissions);

  return fields.flatMap(({ def, section, removed }) => {
    const { key, label, type, acceptable } = def;
    const figures = choices.get(key) ?? numbers.get(key);
    if (!figures && type !== "number") return [];
    return {
      key,
      label: generalLabel(label).trim() || key,
      type,
      acceptable,
      section: section && generalLabel(section.label),
      removed,
      findings: findings.get(key) ?? 0,
      ...(figures ?? UNANSWERED_NUMBER),
    };
  });
}

/** Findings are read as stored, since each version has its own rules for them. */
async function countFindings(
  org: Org,
  submissions: SubmissionsQuery,
): Promise<Map<string, number>> {
  const findings = submissions.select(
    sql<string>`jsonb_array_elements(findings) ->> 'key'`.as("key"),
  );
  const rows = await org.db
    .selectFrom(findings.as("findings"))
    .select(({ fn }) => ["key", fn.countAll<number>().as("count")])
    .groupBy("key")
    .execute();
  return new Map(rows.map(({ key, count }) => [key, count]));
}
