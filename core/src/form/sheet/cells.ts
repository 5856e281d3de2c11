import type { FormContext } from "../../formula/context";
import type { Budget } from "../../formula/scope";
import type { Group } from "../../formula/value";
import { isBlank, type Answer } from "../answer";
import { answerError } from "../answer-schema";
import type { Field, Form } from "../compile";
import type { FieldDef } from "../field";
import { pathOf, splitPath, type EntryPlace, type Path } from "../path";
import type { Remark } from "../remarks";

/**
 * A form with one set of answers. As in a spreadsheet, each place for an answer
 * is a cell, and a cell is worked out from the cells that it reads.
 */
export type Sheet = {
  form: Form;
  context: FormContext;
  budget: Budget;
  /** Holds every cell that is not inside a repeat. */
  root: Entry;
  /** New cells whose default has yet to be worked out. */
  awaitingDefault: Cell[];
};

export type Entry = {
  /** The repeating section's cell. The root has none. */
  section: Cell | undefined;
  index: number;
  /** Unlike `index`, it never changes, and is never used again in its repeat. */
  id: number;
  cells: Map<Field, Cell>;
  /** How formulas see it, made when the first one looks. */
  group: Group | undefined;
};

export type Cell = {
  field: Field;
  entry: Entry;

  /** What was entered, or last calculated. It stays while the cell is hidden. */
  given: Answer | undefined;
  /** Why `given` breaks the field's own rules. */
  givenError: string | undefined;
  /** Typed text that could not be read as an answer. */
  unreadText: string | undefined;
  remark: Remark | undefined;
  /** Whether a calculated `given` stands until something that it reads changes. */
  keepsResult: boolean;

  visible: boolean;
  /** The answer that counts: `given`, unless it is hidden, blank or invalid. */
  answer: Answer | undefined;
  /** Why a formula that decides `visible` or `answer` could not be run. */
  formulaError: string | undefined;

  /** A repeat's entries. Those from `shownEntries` on are hidden. */
  entries: Entry[];
  shownEntries: number;
  entriesMade: number;
};

export function newEntry(fields: Field[], section?: Cell): Entry {
  const entry: Entry = {
    section,
    index: section?.entries.length ?? 0,
    id: section?.entriesMade ?? 0,
    cells: new Map(),
    group: undefined,
  };
  for (const field of fields) {
    entry.cells.set(field, {
      field,
      entry,
      given: undefined,
      givenError: undefined,
      unreadText: undefined,
      remark: undefined,
      keepsResult: false,
      visible: false,
      answer: undefined,
      formulaError: undefined,
      entries: [],
      shownEntries: 0,
      entriesMade: 0,
    });
  }
  return entry;
}

export function appendEntry(section: Cell): Entry {
  const entry = newEntry(section.field.page.fields, section);
  section.entries.push(entry);
  section.entriesMade += 1;
  return entry;
}

export function awaitDefaults(sheet: Sheet, entry: Entry): void {
  for (const cell of entry.cells.values()) {
    if (cell.field.formulas.default) sheet.awaitingDefault.push(cell);
  }
}

/** Enters a value, which may be anything at all. */
export function give(cell: Cell, value: unknown): void {
  cell.givenError = isBlank(value)
    ? undefined
    : answerError(cell.field.def, value);
  // A value of the wrong shape has a `givenError`, so it never becomes `answer`.
  cell.given = (value ?? undefined) as Answer | undefined;
  cell.unreadText = undefined;
}

export function entryLimits(
  form: Form,
  { repeat, required }: FieldDef,
): {
  min: number;
  max: number;
} {
  const max = Math.min(repeat?.max ?? Infinity, form.maxEntries);
  const min = Math.max(repeat?.min ?? 0, required === true ? 1 : 0);
  return { min: Math.min(min, max), max };
}

/** A field's one cell or, inside a repeat, its cell in each entry. */
export function cellsOf({ root }: Sheet, field: Field): Cell[] {
  const cell = root.cells.get(field.repeat ?? field);
  if (!cell) return [];
  if (!field.repeat) return [cell];
  return cell.entries
    .map((entry) => entry.cells.get(field))
    .filter((inner) => inner !== undefined);
}

/** What a reference to a field means from an entry: its own cell, or else all of them. */
export function cellsSeenFrom(
  sheet: Sheet,
  entry: Entry,
  field: Field,
): Cell[] {
  const ownCell = entry.cells.get(field);
  return ownCell ? [ownCell] : cellsOf(sheet, field);
}

/** Every cell, in the order in which the form is read. */
export function allCells({ root }: Sheet): Cell[] {
  const cells: Cell[] = [];
  for (const cell of root.cells.values()) {
    cells.push(cell);
    for (const entry of cell.entries) cells.push(...entry.cells.values());
  }
  return cells;
}

export function placeOf({ section, index }: Entry): EntryPlace | undefined {
  return section && { section: section.field.def.key, index };
}

export function pathOfCell({ field, entry }: Cell): Path {
  return pathOf(field.def.key, placeOf(entry));
}

export function cellAt({ form, root }: Sheet, path: Path): Cell | undefined {
  const { key, entry } = splitPath(path);
  const field = form.byKey.get(key);
  if (!field) return undefined;
  if (!entry) return root.cells.get(field);
  if (field.repeat?.def.key !== entry.section) return undefined;
  return root.cells.get(field.repeat)?.entries[entry.index]?.cells.get(field);
}
