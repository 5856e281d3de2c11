import { FormulaLimit } from "../../formula/scope";
import { isBlank } from "../answer";
import { answerError } from "../answer-schema";
import type { Field } from "../compile";
import {
  cellsOf,
  cellsSeenFrom,
  give,
  type Cell,
  type Sheet,
} from "../sheet/cells";
import { resultAsAnswer } from "../sheet/result-answer";
import { run } from "../sheet/run-formula";
import { settle } from "../sheet/settle";
import { placeIn } from "./sorted-list";

function lastRankFirst(a: Field, b: Field): number {
  return b.rank - a.rank;
}

/** The cells of `reader` that can see `source`: within one repeat, only its neighbour. */
function readersOf(sheet: Sheet, source: Cell, reader: Field): Cell[] {
  return reader.readsOtherEntries
    ? cellsOf(sheet, reader)
    : cellsSeenFrom(sheet, source.entry, reader);
}

/** The cells that a section has just shown or hidden. */
function cellsToggled(
  sheet: Sheet,
  section: Cell,
  shownBefore: number,
): Cell[] {
  if (section.entries.length === 0) {
    return section.field.page.fields.flatMap((field) => cellsOf(sheet, field));
  }
  const from = Math.min(shownBefore, section.shownEntries);
  const to = Math.max(shownBefore, section.shownEntries);
  return section.entries
    .slice(from, to)
    .flatMap((entry) => [...entry.cells.values()]);
}

/** Settles the edited cells, then what depends on them, each once and in order of rank. */
function ripple(sheet: Sheet, edited: Cell[], touched: Set<Cell>): void {
  const queue: Field[] = [];
  const waiting = new Map<Field, Set<Cell>>();

  function enqueue(cell: Cell): void {
    const { field } = cell;
    if (!waiting.has(field)) {
      waiting.set(field, new Set());
      queue.splice(placeIn(queue, field, lastRankFirst), 0, field);
    }
    waiting.get(field)?.add(cell);
  }

  function visit(cell: Cell): void {
    touched.add(cell);
    const shownBefore = cell.shownEntries;
    if (!settle(sheet, cell)) return;

    const { def, dependants, watchers } = cell.field;
    if (def.type === "section")
      cellsToggled(sheet, cell, shownBefore).forEach(enqueue);
    for (const reader of dependants.flatMap((field) =>
      readersOf(sheet, cell, field),
    )) {
      reader.keepsResult = false;
      enqueue(reader);
    }
    for (const reader of watchers.flatMap((field) =>
      readersOf(sheet, cell, field),
    )) {
      touched.add(reader);
    }
  }

  edited.forEach(enqueue);
  // A field is queued at most once, so even a previewed draft with a cycle ends.
  for (let field = queue.pop(); field; field = queue.pop()) {
    waiting.get(field)?.forEach(visit);
  }
}

/** A default that cannot be worked out, or that the field would refuse, is no default. */
function giveDefault(sheet: Sheet, cell: Cell): void {
  const { def, formulas } = cell.field;
  if (!formulas.default) return;
  try {
    const answer = resultAsAnswer(run(sheet, cell, formulas.default), def.type);
    if (!isBlank(answer) && !answerError(def, answer)) give(cell, answer);
  } catch (error) {
    if (!(error instanceof FormulaLimit)) throw error;
  }
}

/**
 * Brings the sheet up to date after some cells were edited, and gives new cells
 * their defaults. Returns every cell that may now look different.
 */
export function propagate(sheet: Sheet, edited: Cell[]): Set<Cell> {
  const touched = new Set<Cell>();
  ripple(sheet, edited, touched);
  // A default can raise a repeat's count, which adds to the list being walked.
  for (const cell of sheet.awaitingDefault) {
    giveDefault(sheet, cell);
    ripple(sheet, [cell], touched);
  }
  sheet.awaitingDefault = [];
  return touched;
}
