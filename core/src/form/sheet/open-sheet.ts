import type { FormContext } from "../../formula/context";
import { DRAWS } from "../../formula/inspect";
import { patternOf } from "../../formula/pattern";
import { newBudget } from "../../formula/scope";
import { isBlank, isRecord } from "../answer";
import { answerError } from "../answer-schema";
import { entriesText } from "../answer-text";
import type { Form } from "../compile";
import { isMediaKind, isRepeat } from "../field";
import { pathOf, type Path } from "../path";
import type { Remarks } from "../remarks";
import {
  appendEntry,
  cellAt,
  cellsOf,
  entryLimits,
  give,
  newEntry,
  placeOf,
  type Cell,
  type Entry,
  type Sheet,
} from "./cells";
import { calculatesWith, settle } from "./settle";

/** A saved result stands if its formula calls one of these. Others are computed afresh. */
const KEPT_RESULTS = {
  draft: [...DRAWS, "once"],
  submission: [...DRAWS, "once", "now"],
};

type Saved = {
  kind: keyof typeof KEPT_RESULTS;
  values: Record<string, unknown>;
  remarks: Remarks;
};

type Loading = {
  form: Form;
  kind: Saved["kind"];
  strays: Path[];
  matchingSteps: number;
};

/** Matching is linear, but megabytes of text against a large pattern would still take a minute. */
const MAX_MATCHING_STEPS = 200_000_000;

function loadText(loading: Loading, cell: Cell, text: unknown): void {
  const { regex } = cell.field.def;
  if (regex && typeof text === "string" && loading.kind === "submission") {
    loading.matchingSteps += text.length * patternOf(regex).size;
    if (loading.matchingSteps > MAX_MATCHING_STEPS) {
      cell.givenError =
        "There is too much text to check against this form's patterns.";
      return;
    }
  }
  give(cell, text);
}

function loadEntries(loading: Loading, section: Cell, list: unknown): void {
  if (isBlank(list)) return;
  const { max } = entryLimits(loading.form, section.field.def);
  if (!Array.isArray(list) || !list.every(isRecord)) {
    section.givenError = "The answer must be a list of entries.";
  } else if (list.length > max) {
    section.givenError = `Add at most ${entriesText(max)}.`;
  } else {
    for (const values of list)
      loadValues(loading, appendEntry(section), values);
  }
}

function loadResult({ kind }: Loading, cell: Cell, result: unknown): void {
  if (!calculatesWith(cell.field, KEPT_RESULTS[kind])) return;
  if (result === undefined || answerError(cell.field.def, result)) return;
  give(cell, result);
  cell.keepsResult = true;
}

/** Ids are compared as text, and the API lower-cases those of the declared files. */
function lowerCased(ids: unknown): unknown {
  if (!Array.isArray(ids)) return ids;
  return ids.map((id: unknown) =>
    typeof id === "string" ? id.toLowerCase() : id,
  );
}

function loadValues(
  loading: Loading,
  entry: Entry,
  values: Record<string, unknown>,
): void {
  for (const key of Object.keys(values)) {
    const value = values[key];
    const field = loading.form.byKey.get(key);
    const cell = field && entry.cells.get(field);
    if (!cell) loading.strays.push(pathOf(key, placeOf(entry)));
    else if (isRepeat(field.def)) loadEntries(loading, cell, value);
    else if (field.def.type === "calculated") loadResult(loading, cell, value);
    else if (field.def.type === "text") loadText(loading, cell, value);
    else give(cell, isMediaKind(field.def.type) ? lowerCased(value) : value);
  }
}

/** Evaluates a whole form. `strays` are the saved paths that it has no place for. */
export function openSheet(
  form: Form,
  saved: Saved,
  context: FormContext,
): { sheet: Sheet; strays: Path[] } {
  const root = newEntry(form.fields.filter((field) => !field.repeat));
  const sheet: Sheet = {
    form,
    context,
    root,
    budget: newBudget(),
    awaitingDefault: [],
  };
  const strays: Path[] = [];

  loadValues(
    { form, kind: saved.kind, strays, matchingSteps: 0 },
    root,
    saved.values,
  );
  for (const field of form.order) {
    for (const cell of cellsOf(sheet, field)) settle(sheet, cell);
  }
  for (const [path, remark] of Object.entries(saved.remarks)) {
    const cell = cellAt(sheet, path);
    if (cell && cell.field.def.type !== "section") cell.remark = remark;
    else strays.push(path);
  }
  return { sheet, strays };
}
