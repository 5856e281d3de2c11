import type { Page } from "../compile";
import { isRepeat } from "../field";
import type { Path } from "../path";
import { entryLimits, pathOfCell, type Cell, type Sheet } from "../sheet/cells";
import { fillIn } from "../sheet/fill-in";
import type { Tally } from "./tally";

export type EntryState = {
  /** Stays with the entry when an earlier one is removed: use it as React's key. */
  id: number;
  paths: Path[];
};

export type RepeatState = {
  entries: EntryState[];
  canAdd: boolean;
  canRemove: boolean;
};

export type PageState = {
  index: number;
  /** The section's key, which is also the path of its own error, such as too few entries. */
  key: string | undefined;
  /** Empty for the fields before the first section. */
  title: string;
  hint: string | undefined;
  /** False if the section is hidden, or has nothing to show. */
  visible: boolean;
  /** Hidden fields are listed too, so that showing one redraws only itself. Empty on a repeat. */
  paths: Path[];
  repeat: RepeatState | undefined;
};

function repeatStateOf(
  { form }: Sheet,
  { field, entries, shownEntries }: Cell,
): RepeatState {
  const { min, max } = entryLimits(form, field.def);
  const isByHand = !field.formulas.count;
  return {
    entries: entries.slice(0, shownEntries).map(({ id, cells }) => ({
      id,
      paths: [...cells.values()].map(pathOfCell),
    })),
    canAdd: isByHand && entries.length < max,
    canRemove: isByHand && entries.length > min,
  };
}

export function isPageVisible(sheet: Sheet, tally: Tally, page: Page): boolean {
  if (page.section && isRepeat(page.section.def)) {
    const section = sheet.root.cells.get(page.section);
    if (!section?.visible) return false;
    return (
      !page.section.formulas.count ||
      section.shownEntries > 0 ||
      section.formulaError !== undefined
    );
  }
  return tally.showsAnyField(page.index);
}

export function pageStateOf(sheet: Sheet, tally: Tally, page: Page): PageState {
  const section = page.section && sheet.root.cells.get(page.section);
  const def = section?.field.def;
  const repeat =
    section && isRepeat(section.field.def)
      ? repeatStateOf(sheet, section)
      : undefined;
  return {
    index: page.index,
    key: def?.key,
    title: fillIn(sheet, sheet.root, def?.label ?? ""),
    hint: def?.hint && fillIn(sheet, sheet.root, def.hint),
    visible: isPageVisible(sheet, tally, page),
    paths: repeat ? [] : page.fields.map((field) => field.def.key),
    repeat,
  };
}
