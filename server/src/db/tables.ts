import type { AccountTables } from "../accounts/tables";
import type { TemplateTables } from "../templates/tables";

export type Tables = AccountTables & TemplateTables;
