import type { FieldDef } from "@fieldwork/core/form/field";
import { explain, keep, type Reading } from "../account";
import { Refused } from "../refusal";
import { checkSheetSize } from "../sheet-limit";
import type { Sheet } from "../workbook/sheet";
import { readLists } from "./choices";
import { startConversion } from "./conversion";
import { makeFields } from "./fields";
import { flatten, hasContent, isBlock, repeats, type Item } from "./item";
import { layOut } from "./layout";
import { breakCircles, settleLogic } from "./logic";
import { readOutline } from "./outline";
import { isKnownType, rowTypeOf } from "./row-type";
import { expandShorthand } from "./shorthand";
import { keepStops } from "./stops";
import { readTable, sheetsNamed, type Table } from "./table";

/** The share of a sheet's types that are XLSForm's. A checklist may have a Type column too. */
function knownShare({ lines }: Table): number {
  const types = lines.flatMap(({ cells }) => cells.get("type") ?? []);
  return (
    types.filter((type) => isKnownType(rowTypeOf(type))).length /
    Math.max(types.length, 1)
  );
}

/** The sheet of questions, if the workbook is an XLSForm. */
export function findSurvey(sheets: Sheet[]): Table | undefined {
  const [named] = sheetsNamed(sheets, "survey");
  const survey = named && readTable(named, ["type"]);
  if (survey && (knownShare(survey) > 0 || readTable(named, ["type", "name"])))
    return survey;
  if (named && sheetsNamed(sheets, "choices").length > 0)
    throw new Refused(
      "not_a_form",
      `The sheet “${named.name}” needs the columns type, name and label.`,
    );

  return sheets
    .flatMap(
      (sheet) =>
        readTable(sheet, ["type", "label"]) ??
        readTable(sheet, ["type", "name"]) ??
        [],
    )
    .find((table) => knownShare(table) > 0.5);
}

function readSetting(sheets: Sheet[], name: string): string | undefined {
  const [settings] = sheetsNamed(sheets, "settings", "setting");
  return settings && readTable(settings, [name])?.lines[0]?.cells.get(name);
}

function closeAccounts(items: Item[], fields: FieldDef[]): void {
  const typeOf = new Map(fields.map(({ key, type }) => [key, type]));
  for (const item of items) {
    const { account, key, parent } = item;
    if (hasContent(item)) keep(account, typeOf.has(key) ? key : undefined);
    if (!isBlock(item)) continue;

    const isInnerGroup = parent && parent.account !== account && !repeats(item);
    if (!hasContent(item)) explain(account, "It has no questions in it.");
    else if (isInnerGroup && typeOf.get(key) !== "section")
      explain(
        account,
        "Sections do not nest, so its questions join the outer section and carry any condition with them.",
      );
  }
}

function languageNotes([used, ...others]: string[]): string[] {
  if (others.length === 0) return [];
  const named = (language = ""): string => language || "the unnamed language";
  return [
    `The form is imported in ${named(used)}. Left out: ${others.map(named).join(", ")}.`,
  ];
}

export function readXlsForm(found: Table, sheets: Sheet[]): Reading {
  const { sheet } = found;
  checkSheetSize(sheet);
  const wanted = readSetting(sheets, "default_language") ?? found.languages[0];
  const survey = readTable(sheet, ["type"], wanted) ?? found;
  const lists = readLists(sheets, survey.languages[0] || wanted);

  const outline = readOutline(survey);
  expandShorthand(outline.items, lists);
  const items = flatten(outline.items);
  const form = startConversion(items, lists);
  for (const item of items) makeFields(item, form);
  settleLogic(items, form);
  // A circle shows only once groups have handed their conditions down.
  breakCircles(items, layOut(outline.items, form.names));
  keepStops(items);
  const fields = layOut(outline.items, form.names);
  closeAccounts(items, fields);

  const notes = languageNotes(survey.languages);
  if (sheetsNamed(sheets, "entities").some(({ rows }) => rows.length > 1))
    notes.push(
      "The entities sheet is left out: submissions do not create or update entities.",
    );
  const title = readSetting(sheets, "form_title") ?? outline.title;
  return { sheet, title, fields, accounts: outline.accounts, notes };
}
