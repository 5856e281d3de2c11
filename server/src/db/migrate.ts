import { Migrator } from "kysely";
import type { Db } from "./connection";
import * as accounts from "./migrations/010-accounts";
import * as templates from "./migrations/020-templates";
import * as sites from "./migrations/030-sites";
import * as tasks from "./migrations/040-tasks";
import * as submissions from "./migrations/050-submissions";
import * as actions from "./migrations/060-actions";
import * as reports from "./migrations/070-reports";
import * as notices from "./migrations/080-notices";

/** They run in the order of their names. One that was released never changes. */
const MIGRATIONS = {
  "010-accounts": accounts,
  "020-templates": templates,
  "030-sites": sites,
  "040-tasks": tasks,
  "050-submissions": submissions,
  "060-actions": actions,
  "070-reports": reports,
  "080-notices": notices,
};

/** Safe to run from several processes at once: kysely holds a lock meanwhile. */
export async function migrate(db: Db): Promise<void> {
  const provider = {
    getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS,
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}
