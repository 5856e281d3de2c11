// SheetJS reads neither fonts nor drop-down lists, so these come straight from
// the XML inside an .xlsx file.

import { posix } from "node:path";
import { utils, type Range } from "@e965/xlsx";
import { strFromU8, unzipSync } from "fflate";
import { Parser } from "htmlparser2";
import { cleanText, type Formatting, type Sheet } from "./sheet";

type Book = {
  bytes: Uint8Array;
  sheets: Sheet[];
  namedRanges: Map<string, string>;
};

/** `name` and `parent` are without their namespace. */
type Element = {
  name: string;
  parent?: string;
  attributes: Record<string, string>;
  text: string;
};

type DropDown = { ranges: Range[]; source: string };

/** Visits each element of one of the archive's files, as it closes. */
function eachElement(
  { bytes }: Book,
  path: string,
  visit: (element: Element) => void,
): void {
  const file = unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  if (!file) return;
  const open: Element[] = [];
  new Parser(
    {
      onopentag(name, attributes) {
        open.push({
          name: name.replace(/^.*:/, ""),
          parent: open.at(-1)?.name,
          attributes,
          text: "",
        });
      },
      ontext(text) {
        const element = open.at(-1);
        if (element) element.text += text;
      },
      onclosetag() {
        const element = open.pop();
        if (element) visit(element);
      },
    },
    { xmlMode: true },
  ).end(strFromU8(file));
}

function sheetPath(book: Book, sheetName: string): string {
  let id: string | undefined;
  eachElement(book, "xl/workbook.xml", ({ name, attributes }) => {
    if (name === "sheet" && attributes.name === sheetName)
      id = attributes["r:id"];
  });
  let target = "";
  eachElement(book, "xl/_rels/workbook.xml.rels", ({ attributes }) => {
    if (attributes.Id === id) target = attributes.Target ?? "";
  });
  return posix.resolve("/xl", target).slice(1);
}

/** For each cell style, by its number, whether its font is bold. */
function boldStyles(book: Book): boolean[] {
  const fonts: boolean[] = [];
  const styles: boolean[] = [];
  let isBold = false;
  eachElement(book, "xl/styles.xml", ({ name, parent, attributes }) => {
    if (name === "b") isBold = !["0", "false"].includes(attributes.val ?? "");
    if (parent === "cellXfs")
      styles.push(fonts[Number(attributes.fontId)] ?? false);
    if (parent === "fonts") {
      fonts.push(isBold);
      isBold = false;
    }
  });
  return styles;
}

function covers(
  { s: first, e: last }: Range,
  row: number,
  column: number,
): boolean {
  return (
    row > first.r &&
    row <= last.r + 1 &&
    column > first.c &&
    column <= last.c + 1
  );
}

/** A list is written out, as in `"Yes,No"`, or is a range, by its name or its address. */
function entriesOf(book: Book, ownSheet: string, source: string): string[] {
  if (source.startsWith('"'))
    return source.slice(1, -1).split(",").map(cleanText).filter(Boolean);

  const reference = book.namedRanges.get(source) ?? source;
  const [address = "", quotedName = ownSheet] = reference.split("!").reverse();
  if (!/^[$A-Z]+[$\d]+(:[$A-Z]+[$\d]+)?$/.test(address)) return [];
  const range = utils.decode_range(address.replaceAll("$", ""));
  const sheet = book.sheets.find(
    ({ name }) => name === quotedName.replace(/^'|'$/g, ""),
  );
  return (sheet?.rows ?? []).flatMap(({ number, cells }) =>
    cells
      .filter(({ column }) => covers(range, number, column))
      .map(({ text }) => text),
  );
}

export function readFormatting(book: Book, sheetName: string): Formatting {
  const styles = boldStyles(book);
  const boldCells = new Set<string | undefined>();
  const dropDowns: DropDown[] = [];
  // A list on another sheet has its source and its ranges in elements of their own.
  let source = "";
  let ranges = "";
  eachElement(
    book,
    sheetPath(book, sheetName),
    ({ name, parent, attributes, text }) => {
      if (name === "c" && styles[Number(attributes.s)])
        boldCells.add(attributes.r);
      if (name === "formula1" || parent === "formula1")
        source = text.trim() || source;
      if (name === "sqref") ranges = text;
      if (name === "dataValidation" && attributes.type === "list") {
        const addresses = (attributes.sqref ?? ranges).split(" ");
        dropDowns.push({
          source,
          ranges: addresses.map((address) => utils.decode_range(address)),
        });
      }
    },
  );

  return {
    isBold: (row, column) =>
      boldCells.has(utils.encode_cell({ r: row - 1, c: column - 1 })),
    dropDown(row, column) {
      const found = dropDowns.find(({ ranges }) =>
        ranges.some((range) => covers(range, row, column)),
      );
      const entries = found ? entriesOf(book, sheetName, found.source) : [];
      return entries.length > 1 ? entries : undefined;
    },
  };
}
