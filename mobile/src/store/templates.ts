import {
  templateSummary,
  type TemplateSummary,
  type TemplateVersion,
} from "@fieldwork/core/api/templates";
import type { Sql } from "../device/storage";
import { getMirrored, listMirrored, type Mirror } from "./mirror";
import { sortedByName } from "./sorted-by-name";

export const templatesMirror: Mirror<TemplateSummary> = {
  name: "templates",
  entities: ["template"],
  path: () => "/templates",
  item: templateSummary,
};

/** Each published template's current version, and any that work on this phone uses. */
const NEEDED_VERSIONS = `
  select json ->> 'current_version_id' as id from mirrored
    where list = 'templates' and json ->> 'state' = 'published'
  union select summary ->> 'versionId' from drafts
  union select version_id from submissions`;

/** Archived ones too. A published one's current version is always on the phone. */
export async function listTemplates(sql: Sql): Promise<TemplateSummary[]> {
  const templates = await listMirrored(sql, templatesMirror);
  return sortedByName(templates, (template) => template.name);
}

export function getTemplate(
  sql: Sql,
  id: string,
): Promise<TemplateSummary | null> {
  return getMirrored(sql, templatesMirror, id);
}

export async function getVersion(
  sql: Sql,
  id: string,
): Promise<TemplateVersion | null> {
  const [row] = await sql.all<{ json: string }>(
    "select json from versions where id = ?",
    [id],
  );
  return row ? (JSON.parse(row.json) as TemplateVersion) : null;
}

export async function saveVersion(
  sql: Sql,
  version: TemplateVersion,
): Promise<void> {
  await sql.run("replace into versions values (?, ?)", [
    version.id,
    JSON.stringify(version),
  ]);
}

export async function listVersionIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>("select id from versions");
  return rows.map((row) => row.id);
}

/** Only while no form is open: an untouched one has no draft to hold its version. */
export async function dropUnneededVersions(sql: Sql): Promise<void> {
  await sql.run(`delete from versions where id not in (${NEEDED_VERSIONS})`);
}
