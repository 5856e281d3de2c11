import { entriesOf, isBlank, own, type Answer, type Values } from "./answer";
import { answerText, fillAnswers } from "./answer-text";
import type { Field, Form, Page } from "./compile";
import { hasOptions, isRepeat, type FieldDef } from "./field";
import { pathOf, type EntryPlace, type Path } from "./path";
import type { Remark, Remarks } from "./remarks";
import { addScore, isFinding, scoreOf, type Score } from "./scoring";

/** A field that has an answer, a remark or both. */
export type AnswerRow = {
  path: Path;
  field: FieldDef;
  /** With each `${key}` filled in. */
  label: string;
  answer: Answer | undefined;
  text: string;
  finding: boolean;
  remark: Remark | undefined;
};

export type AnswerSection = {
  /** Undefined for the fields before the first section, whose title is empty. */
  key: string | undefined;
  title: string;
  repeats: boolean;
  /** A section that does not repeat has one entry. */
  entries: { rows: AnswerRow[] }[];
  score: Score | null;
};

export type StoredAnswers = { values: Values; remarks?: Remarks };

function answerIn(
  values: Values,
  key: string,
  place?: EntryPlace,
): Answer | undefined {
  if (!place) return own(values, key);
  const entries = own(values, place.section);
  const entry = Array.isArray(entries) ? entries[place.index] : undefined;
  return typeof entry === "object" ? own(entry, key) : undefined;
}

function answersSeenFrom(
  values: Values,
  { def, repeat }: Field,
  place?: EntryPlace,
): (Answer | undefined)[] {
  if (!repeat) return [own(values, def.key)];
  if (repeat.def.key === place?.section)
    return [answerIn(values, def.key, place)];
  return entriesOf(own(values, repeat.def.key)).map((entry) =>
    own(entry, def.key),
  );
}

function withAnswers(
  form: Form,
  values: Values,
  text: string,
  place?: EntryPlace,
): string {
  return fillAnswers(text, (key) => {
    const field = form.byKey.get(key);
    return (
      field && {
        def: field.def,
        answers: answersSeenFrom(values, field, place),
      }
    );
  });
}

function readRows(
  form: Form,
  { values, remarks = {} }: StoredAnswers,
  page: Page,
  place?: EntryPlace,
): AnswerRow[] {
  const rows: AnswerRow[] = [];
  for (const { def } of page.fields) {
    const path = pathOf(def.key, place);
    const answer = answerIn(values, def.key, place);
    const remark = own(remarks, path);
    if (isBlank(answer) && !remark) continue;
    const text = answerText(def, answer);
    rows.push({
      path,
      field: def,
      label: withAnswers(form, values, def.label, place) || def.key,
      answer,
      text: hasOptions(def) ? withAnswers(form, values, text, place) : text,
      finding: isFinding(def, answer),
      remark,
    });
  }
  return rows;
}

function totalScore(rows: AnswerRow[]): Score | null {
  let total: Score | null = null;
  for (const { field, answer } of rows) {
    const score = scoreOf(field, answer);
    if (score) total = addScore(total, score);
  }
  return total;
}

function readSection(
  form: Form,
  stored: StoredAnswers,
  page: Page,
): AnswerSection {
  const def = page.section?.def;
  const repeats = def !== undefined && isRepeat(def);
  const places = repeats
    ? entriesOf(own(stored.values, def.key)).map((_, index) => ({
        section: def.key,
        index,
      }))
    : [undefined];
  const entries = places.map((place) => ({
    rows: readRows(form, stored, page, place),
  }));
  return {
    key: def?.key,
    title: def ? withAnswers(form, stored.values, def.label) : "",
    repeats,
    entries,
    score: totalScore(entries.flatMap(({ rows }) => rows)),
  };
}

/** A stored submission as sections, entries and rows. Sections with nothing to show are left out. */
export function readSubmission(
  form: Form,
  stored: StoredAnswers,
): AnswerSection[] {
  return form.pages
    .map((page) => readSection(form, stored, page))
    .filter(({ entries }) => entries.some(({ rows }) => rows.length > 0));
}

/** The same rows in one list, in the form's order. */
export function answerRows(form: Form, stored: StoredAnswers): AnswerRow[] {
  return readSubmission(form, stored).flatMap(({ entries }) =>
    entries.flatMap(({ rows }) => rows),
  );
}
