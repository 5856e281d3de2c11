import {
  explain,
  keep,
  openAccount,
  skippedRow,
  type Account,
} from "../account";
import { Refused } from "../refusal";
import { rowText } from "../workbook/sheet";
import { isBlock, newItem, type Item } from "./item";
import { plainText } from "./plain-text";
import { rowTypeOf } from "./row-type";
import { flagOf, type Table } from "./table";

const MAX_GROUP_DEPTH = 40;

type Outline = {
  items: Item[];
  accounts: Account[];
  title: string | undefined;
};

/** Nests the survey's rows by their begin and end markers, and opens an account for each. */
export function readOutline({ sheet, header, lines }: Table): Outline {
  const accounts = sheet.rows
    .filter(({ number }) => number <= header.number)
    .map((row) =>
      skippedRow(
        row,
        row === header
          ? "Column headings."
          : "It stands above the column headings.",
      ),
    );
  const outline: Outline = { items: [], accounts, title: undefined };
  const open: Item[] = [];

  for (const { row, cells } of lines) {
    const account = openAccount(
      row,
      plainText(cells.get("label")) || cells.get("name"),
    );
    accounts.push(account);
    const type = rowTypeOf(cells.get("type") ?? "");
    const parent = open.at(-1);

    if (flagOf(cells.get("disabled"))) {
      explain(account, "It is marked as disabled.");
    } else if (type.name === "") {
      explain(account, "It has no type.");
    } else if (rowText(row) === rowText(header)) {
      explain(account, "Column headings.");
    } else if (/^(set_)?form_(title|id)$/.test(type.name)) {
      if (type.name.endsWith("title"))
        outline.title = cells.get("name") ?? cells.get("label");
      explain(account, "It names the form.");
    } else if (type.name.startsWith("end_")) {
      if (open.pop()) keep(account);
      else explain(account, "No group or repeat is open for it to end.");
    } else {
      const item = newItem(type, cells, account, parent);
      (parent?.children ?? outline.items).push(item);
      if (isBlock(item)) open.push(item);
      if (open.length > MAX_GROUP_DEPTH)
        throw new Refused(
          "too_large",
          `Row ${row.number} lies over ${MAX_GROUP_DEPTH} groups deep. Look for groups that never end.`,
        );
    }
  }
  for (const { account } of open)
    explain(account, "It has no end row, so it runs to the end of the form.");
  return outline;
}
