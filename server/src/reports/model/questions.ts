import type { ReportField } from "@fieldwork/core/api/reports";
import type { FieldType } from "@fieldwork/core/form/field";
import type { MergedField } from "@fieldwork/core/form/merge-versions";
import { generalLabel } from "@fieldwork/core/form/placeholders";
import type { Org } from "../../db/org";
import { fieldProblem, notFound } from "../../http/problem";
import { mergedFields } from "../../templates/merged-fields";

/** A field that holds answers, under its latest label. */
export type Question = ReportField &
  Pick<MergedField, "answeredIn"> & { type: FieldType };

export type Questionnaire = {
  questions: Question[];
  sections: { key: string; label: string }[];
};

/** The questions that a layout's keys name, from every version of a template. */
export async function questionnaireOf(
  org: Org,
  templateId: string,
  keys: string[],
): Promise<Questionnaire> {
  const all = await mergedFields(org, templateId);
  if (all.length === 0) throw notFound("published template");

  const fields = keys.length === 0 ? all : namedBy(keys, all);
  return {
    questions: fields
      .filter(({ def }) => def.type !== "section" && def.type !== "note")
      .map(({ def: { key, label, type }, section, removed, answeredIn }) => ({
        key,
        label: generalLabel(label).trim() || key,
        type,
        section: generalLabel(section?.label ?? ""),
        removed,
        answeredIn,
      })),
    sections: all
      .filter(({ def }) => def.type === "section")
      .map(({ def }) => ({ key: def.key, label: generalLabel(def.label) })),
  };
}

function namedBy(keys: string[], all: MergedField[]): MergedField[] {
  const listed = new Set(keys);
  const byKey = new Map(all.map((field) => [field.def.key, field]));

  return [...listed].flatMap((key) => {
    const field = byKey.get(key);
    if (!field) {
      throw fieldProblem(
        "broken_rule",
        "fields",
        `No version of this template has the field "${key}".`,
      );
    }
    if (field.def.type !== "section") return [field];

    // A list that picks among a section's fields must not give away the others.
    const inside = all.filter(({ section }) => section?.key === key);
    return inside.some(({ def }) => listed.has(def.key)) ? [] : inside;
  });
}
