import type { ImportedRow } from "@fieldwork/core/api/import";
import type { FieldDef } from "@fieldwork/core/form/field";
import { shortened } from "./shortened";
import { rowText, type Row, type Sheet } from "./workbook/sheet";

const MAX_TEXT_CHARACTERS = 120;

/** What becomes of one row. A row that is never kept was skipped. */
export type Account = {
  row: number;
  text: string;
  kept: boolean;
  key?: string;
  reasons: Set<string>;
  logicLost: boolean;
};

/** What an importer makes of a workbook. */
export type Reading = {
  sheet: Sheet;
  title: string | undefined;
  fields: FieldDef[];
  /** One for each row of the sheet. */
  accounts: Account[];
  notes: string[];
};

export function openAccount(row: Row, text = rowText(row)): Account {
  return {
    row: row.number,
    text,
    kept: false,
    reasons: new Set(),
    logicLost: false,
  };
}

/** Records that the row is in the form, as the field of this key if it has one. */
export function keep(account: Account, key?: string): void {
  account.kept = true;
  account.key ??= key;
}

/** Says how a kept row was changed, or why another was skipped. */
export function explain(account: Account, reason: string): void {
  account.reasons.add(reason);
}

export function loseLogic(account: Account, reason: string): void {
  account.logicLost = true;
  explain(account, reason);
}

export function skippedRow(row: Row, reason: string): Account {
  const account = openAccount(row);
  explain(account, reason);
  return account;
}

function outcomeOf({ kept, reasons }: Account): ImportedRow["outcome"] {
  if (!kept) return "skipped";
  return reasons.size > 0 ? "changed" : "imported";
}

export function listRows({ sheet, accounts }: Reading): ImportedRow[] {
  return accounts
    .toSorted((one, other) => one.row - other.row)
    .map((account) => ({
      sheet: sheet.number,
      row: account.row,
      outcome: outcomeOf(account),
      text: shortened(account.text.replace(/\s+/g, " "), MAX_TEXT_CHARACTERS),
      key: account.key,
      reason: [...account.reasons].join(" ") || undefined,
      logic_lost: account.logicLost || undefined,
    }));
}
