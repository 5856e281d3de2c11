import type { FormContext } from "../formula/context";
import { MAX_FIELDS, MAX_GOOD_ACCURACY_METRES } from "../limits";
import {
  isBlank,
  isGps,
  isRecord,
  itemsOf,
  type GpsAnswer,
  type Values,
} from "./answer";
import { NOT_AN_OPTION } from "./answer-schema";
import type { Form } from "./compile";
import { isMediaKind, type MediaKind } from "./field";
import type { Path } from "./path";
import type { Remarks } from "./remarks";
import { addScore, type Score } from "./scoring";
import { allCells, pathOfCell, type Cell } from "./sheet/cells";
import { judge, type Verdict } from "./sheet/judge";
import { openSheet } from "./sheet/open-sheet";
import { whatCounts } from "./sheet/save";

/** `path` is given only inside a repeat. */
export type Finding = { key: string; path?: Path };

/** A file that an answer uses. A remark's photo has the key of the field it is on. */
export type UsedMedia = {
  id: string;
  field_key: string;
  kind: MediaKind;
  path: Path;
};

type LocationFlag = "manual" | "low_accuracy" | "mocked_location";

export type CheckedSubmission = {
  ok: true;
  /** Without hidden and blank answers, and with the calculated ones. */
  values: Values;
  remarks: Remarks;
  media: UsedMedia[];
  findings: Finding[];
  /** Null if no question is counted. */
  score: Score | null;
  /** By section key, for the sections in which a question is counted. */
  sectionScores: Record<string, Score>;
  /** The first GPS answer. A typed address has no coordinates. */
  position: GpsAnswer | null;
  flags: LocationFlag[];
};

export type SubmissionCheck =
  CheckedSubmission | { ok: false; errors: Record<Path, string> };

/** Keeps a refusal small, whatever was sent. */
const MAX_ERRORS = MAX_FIELDS;

/** The phone leaves out a choice that is filtered away, so one that arrives is wrong. */
function filterError({
  field,
  visible,
  given,
  answer,
}: Cell): string | undefined {
  const wasCut =
    field.formulas.choice_filter &&
    visible &&
    !isBlank(given) &&
    answer !== given;
  return wasCut ? NOT_AN_OPTION : undefined;
}

function recordVerdict(
  checked: CheckedSubmission,
  cell: Cell,
  { finding, score }: Verdict,
): void {
  const { def, repeat, page } = cell.field;
  if (finding)
    checked.findings.push(
      repeat ? { key: def.key, path: pathOfCell(cell) } : { key: def.key },
    );
  if (!score) return;
  checked.score = addScore(checked.score, score);
  if (page.section) {
    const { key } = page.section.def;
    checked.sectionScores[key] = addScore(
      checked.sectionScores[key] ?? null,
      score,
    );
  }
}

function usedMedia(cell: Cell, ids: string[], kind: MediaKind): UsedMedia[] {
  const path = pathOfCell(cell);
  return ids.map((id) => ({ id, field_key: cell.field.def.key, kind, path }));
}

function recordMedia({ media }: CheckedSubmission, cell: Cell): void {
  const { type } = cell.field.def;
  if (isMediaKind(type))
    media.push(...usedMedia(cell, itemsOf(cell.answer), type));
  if (cell.remark?.photos)
    media.push(...usedMedia(cell, cell.remark.photos, "photo"));
}

function recordPosition(checked: CheckedSubmission, position: GpsAnswer): void {
  checked.position ??= position;
  const flags = new Set(checked.flags);
  if (position.source === "manual") flags.add("manual");
  if ((position.accuracy_m ?? 0) > MAX_GOOD_ACCURACY_METRES)
    flags.add("low_accuracy");
  if (position.mocked) flags.add("mocked_location");
  checked.flags = [...flags];
}

/**
 * Judges a submission, whose `values` may be any JSON at all. Gives either its
 * errors by path, or what to store.
 */
export function checkSubmission(
  form: Form,
  { values, remarks = {} }: { values: unknown; remarks?: Remarks },
  context: FormContext,
): SubmissionCheck {
  if (!isRecord(values))
    return { ok: false, errors: { values: "The answers must be an object." } };

  const { sheet, strays } = openSheet(
    form,
    { kind: "submission", values, remarks },
    context,
  );
  const errors = strays
    .slice(0, MAX_ERRORS)
    .map((path): [Path, string] => [path, "The form has no such question."]);
  const checked: CheckedSubmission = {
    ok: true,
    media: [],
    findings: [],
    score: null,
    sectionScores: {},
    position: null,
    flags: [],
    ...whatCounts(sheet),
  };

  for (const cell of allCells(sheet)) {
    if (errors.length === MAX_ERRORS) break;
    if (!cell.visible) continue;
    const verdict = judge(sheet, cell);
    const error =
      cell.formulaError ??
      cell.givenError ??
      filterError(cell) ??
      verdict.problem?.message;
    if (error) errors.push([pathOfCell(cell), error]);
    recordVerdict(checked, cell, verdict);
    recordMedia(checked, cell);
    if (isGps(cell.answer)) recordPosition(checked, cell.answer);
  }
  return errors.length > 0
    ? { ok: false, errors: Object.fromEntries(errors) }
    : checked;
}
