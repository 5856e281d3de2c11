import type { FieldDef } from "@fieldwork/core/form/field";
import { keyFromLabel } from "@fieldwork/core/form/keys";
import {
  explain,
  keep,
  openAccount,
  skippedRow,
  type Account,
} from "../account";
import { fitted } from "../fitted";
import type { Row } from "../workbook/sheet";

export type Unkeyed = Omit<FieldDef, "key">;

/** The form that a checklist is turning into, and the account of its rows. */
export type Draft = {
  fields: FieldDef[];
  /** By row number. */
  accounts: Map<number, Account>;
  notes: string[];
  /** Adds a field that has no row of its own. */
  add: (field: Unkeyed) => void;
  /** Adds a row's fields, if it has any. `change` says how they differ from the row. */
  take: (row: Row, fields: Unkeyed[], change?: string) => void;
  skip: (row: Row, reason: string) => void;
};

export function newDraft(): Draft {
  const fields: FieldDef[] = [];
  const accounts = new Map<number, Account>();
  const taken = new Set<string>();

  function add(field: Unkeyed): string {
    const key = keyFromLabel(field.label, taken);
    taken.add(key);
    fields.push({ key, ...field });
    return key;
  }

  function take(row: Row, added: Unkeyed[], change?: string): void {
    // Lists that stand side by side share their rows.
    const earlier = accounts.get(row.number);
    const text = added.map(({ label }) => label).join(" · ");
    const account = earlier?.kept
      ? earlier
      : openAccount(row, text || undefined);
    accounts.set(row.number, account);
    keep(account);
    if (change) explain(account, change);
    for (const { label, hint, ...rest } of added) {
      const field: Unkeyed = { label: fitted(label, account), ...rest };
      if (hint) field.hint = fitted(hint, account);
      keep(account, add(field));
    }
  }

  function skip(row: Row, reason: string): void {
    if (!accounts.has(row.number))
      accounts.set(row.number, skippedRow(row, reason));
  }

  return { fields, accounts, notes: [], add, take, skip };
}
