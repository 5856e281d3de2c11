import { MEGABYTE } from "@fieldwork/core/limits";
import type { Sql } from "../device/storage";
import type { Local } from "./store";

/** What a member chose on this phone. They outlast signing out. */
export type Preferences = {
  wifiOnlyMedia: boolean;
  cacheLimitBytes: number;
  reminders: boolean;
};

const DEFAULTS: Preferences = {
  wifiOnlyMedia: false,
  cacheLimitBytes: 500 * MEGABYTE,
  reminders: true,
};

export async function getPreferences(sql: Sql): Promise<Preferences> {
  const [chosen] = await sql.all<{ json: string }>(
    "select json_group_object(name, json(json)) as json from preferences",
  );
  return { ...DEFAULTS, ...(JSON.parse(chosen?.json ?? "{}") as object) };
}

export async function setPreference<Name extends keyof Preferences>(
  { store }: Local,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  await store.write(["preferences"], (sql) =>
    sql.run("replace into preferences values (?, ?)", [
      name,
      JSON.stringify(value),
    ]),
  );
}
