import type { Reading } from "../account";
import { Refused } from "../refusal";
import { checkSheetSize, MAX_QUESTION_ROWS } from "../sheet-limit";
import type { Sheet } from "../workbook/sheet";
import { itemCandidates, listsIn, nameOf, samplesOf } from "./columns";
import { newDraft } from "./draft";
import { takeFooter } from "./footer";
import { isGrid, takeGrid } from "./grid";
import { takeList } from "./list";
import { takeTitleBlock } from "./margins";
import { readTable, type Column, type Table } from "./table";
import { describesRecord, isSideSheet } from "./vocabulary";
import { isAsked } from "./words";

/** Those of the things that pass a test, or all of them if none does. */
function preferring<Thing>(
  things: Thing[],
  test: (thing: Thing) => boolean,
): Thing[] {
  const passing = things.filter(test);
  return passing.length > 0 ? passing : things;
}

function hasPlaceForAnswers(table: Table): boolean {
  const [items] = itemCandidates(table);
  const isForAnswers = ({ role, number }: Column): boolean =>
    number > (items?.number ?? Infinity) &&
    (role === "tick" || role === "answer" || role === "period");
  return isGrid(table) || table.columns.some(isForAnswers);
}

/** Such as an address book or a price list, whose names would otherwise become checks. */
function holdsRecords(table: Table): boolean {
  const top = table.header[0] ?? table.sheet.rows[0];
  const headings = top?.cells.map(({ text }) => text) ?? [];
  const asksSomething = table.columns.some(
    ({ role, texts }) => role === "item" || texts.some(isAsked),
  );
  return (
    headings.length > 1 &&
    headings.some(describesRecord) &&
    !asksSomething &&
    !hasPlaceForAnswers(table)
  );
}

function noItems(): Refused {
  return new Refused(
    "not_a_form",
    "This file has no questions or items to check: no column in it holds their wording.",
  );
}

function chooseTable(sheets: Sheet[]): Table {
  let likely = sheets.filter(({ rows }) => rows.length > 0);
  if (likely.length === 0)
    throw new Refused("not_a_form", "There is nothing in this spreadsheet.");
  likely = preferring(likely, ({ hidden }) => !hidden);
  likely = preferring(likely, ({ name }) => !isSideSheet(name));
  likely = preferring(likely, ({ rows }) => rows.length <= MAX_QUESTION_ROWS);
  likely.forEach(checkSheetSize);

  const withItems = likely
    .map(readTable)
    .filter((table) => isGrid(table) || itemCandidates(table).length > 0);
  const tables = preferring(withItems, hasPlaceForAnswers);
  const [only, second] = tables;
  if (!only) throw noItems();
  if (!second) return only;
  throw new Refused(
    "ambiguous_import",
    "Several sheets look like a checklist. Which one should be imported?",
    tables.map((table) => ({
      sheet: table.sheet.number,
      name: table.sheet.name,
      samples: samplesOf(
        itemCandidates(table)[0]?.texts ??
          table.columns.map(({ heading }) => heading),
      ),
    })),
  );
}

function chooseColumn(table: Table, chosen: number | undefined): Column {
  if (chosen !== undefined) {
    const column = table.columns.find(
      ({ number, texts }) => number === chosen && texts.length > 0,
    );
    if (!column)
      throw new Refused(
        "not_a_form",
        `Column ${chosen} of “${table.sheet.name}” has no items.`,
      );
    return column;
  }
  if (holdsRecords(table))
    throw new Refused(
      "not_a_form",
      "This file holds records, such as people or prices, and no questions or items to check.",
    );
  const columns = itemCandidates(table);
  const [only, second] = columns;
  if (!only) throw noItems();
  if (!second) return only;
  throw new Refused(
    "ambiguous_import",
    "Several columns could hold the items to check. Which one does?",
    columns.map((column) => ({
      sheet: table.sheet.number,
      column: column.number,
      name: nameOf(column),
      samples: samplesOf(column.texts),
    })),
  );
}

/** Reads a plain checklist. `sheet` and `column` are the author's word on where its items are. */
export function readChecklist(
  sheets: Sheet[],
  sheet: Sheet | undefined,
  column: number | undefined,
): Reading {
  const table = chooseTable(sheet ? [sheet] : sheets);
  const draft = newDraft();

  const title = takeTitleBlock(table.above, draft);
  if (column === undefined && isGrid(table)) takeGrid(table, title, draft);
  else
    for (const list of listsIn(table, chooseColumn(table, column)))
      takeList(list, draft);
  for (const row of table.actions)
    draft.skip(
      row,
      "It is part of a table for actions, which are raised from any answer instead.",
    );
  takeFooter(table.footer, draft);

  const { fields, accounts, notes } = draft;
  if (
    fields.some(({ options }) =>
      options?.some(({ value, finding }) => finding && /^no?$/.test(value)),
    )
  )
    notes.push(
      "“No” counts as a finding. Change that on any check where “Yes” is the bad answer.",
    );
  const others = sheets.filter(
    (other) => other !== table.sheet && !other.hidden && other.rows.length > 0,
  );
  if (others.length > 0)
    notes.push(
      `The sheet “${table.sheet.name}” was imported. Left out: ${others.map(({ name }) => `“${name}”`).join(", ")}.`,
    );
  return {
    sheet: table.sheet,
    title,
    fields,
    accounts: [...accounts.values()],
    notes: [...new Set(notes)],
  };
}
