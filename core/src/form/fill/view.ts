import { newBudget } from "../../formula/scope";
import type { Page } from "../compile";
import type { Path } from "../path";
import { same } from "../same";
import {
  allCells,
  cellAt,
  pathOfCell,
  type Cell,
  type Sheet,
} from "../sheet/cells";
import { judge } from "../sheet/judge";
import { fieldStateOf, type FieldState } from "./field-state";
import { isPageVisible, pageStateOf, type PageState } from "./page-state";
import { createTally, type Summary } from "./tally";

/** The states that screens read. Each is the same object until it changes. */
type View = {
  field: (path: Path) => FieldState;
  pages: () => PageState[];
  summary: () => Summary;
  /** Takes the cells of an entry that is about to be removed out of the summary. */
  forget: (cells: Iterable<Cell>) => void;
  /** Catches up with the sheet, and returns the paths whose state changed. */
  refresh: (touched: Set<Cell>) => Path[];
};

export function createView(sheet: Sheet): View {
  const tally = createTally(sheet.form);
  for (const cell of allCells(sheet)) tally.record(cell, judge(sheet, cell));
  let pages = sheet.form.pages.map((page) => pageStateOf(sheet, tally, page));
  /** Only the fields that a screen has asked for. */
  const fields = new Map<Path, FieldState>();

  function field(path: Path): FieldState {
    let state = fields.get(path);
    if (!state) {
      const cell = cellAt(sheet, path);
      if (!cell) throw new Error(`The form has no field at ${path}.`);
      sheet.budget = newBudget();
      state = fieldStateOf(sheet, cell);
      fields.set(path, state);
    }
    return state;
  }

  function refreshField(path: Path): boolean {
    const old = fields.get(path);
    if (!old) return false;
    const cell = cellAt(sheet, path);
    sheet.budget = newBudget();
    // A removed entry's fields are read once more before React unmounts them.
    const state = cell ? fieldStateOf(sheet, cell) : { ...old, visible: false };
    if (same(old, state)) return false;
    fields.set(
      path,
      same(old.options, state.options)
        ? { ...state, options: old.options }
        : state,
    );
    return true;
  }

  function refreshPages(touched: Set<Cell>): void {
    const stale = new Set<Page>();
    for (const {
      field: { def, page },
    } of touched) {
      const wasVisible = pages[page.index]?.visible;
      if (
        def.type === "section" ||
        wasVisible !== isPageVisible(sheet, tally, page)
      )
        stale.add(page);
    }
    const changed = [...stale]
      .map((page) => pageStateOf(sheet, tally, page))
      .filter((state) => !same(state, pages[state.index]));
    if (changed.length > 0) pages = pages.slice();
    for (const state of changed) pages[state.index] = state;
  }

  return {
    field,
    pages: () => pages,
    summary: tally.summary,
    forget(cells) {
      for (const cell of cells) tally.forget(cell);
    },
    refresh(touched) {
      for (const cell of touched) tally.record(cell, judge(sheet, cell));
      refreshPages(touched);
      return [...touched].map(pathOfCell).filter(refreshField);
    },
  };
}
