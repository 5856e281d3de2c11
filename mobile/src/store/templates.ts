import type { TemplateSummary } from "@fieldwork/core/api/templates";
import type { Sql } from "../device/storage";

export async function listTemplates(sql: Sql): Promise<TemplateSummary[]> {
  const rows = await sql.all<{ json: string }>(
    "select json from templates order by json ->> 'name' collate nocase",
  );
  return rows.map((row) => JSON.parse(row.json) as TemplateSummary);
}

export async function replaceTemplates(
  sql: Sql,
  templates: TemplateSummary[],
): Promise<void> {
  await sql.run("delete from templates");
  await sql.run(
    "insert into templates select value ->> 'id', value from json_each(?)",
    [JSON.stringify(templates)],
  );
}
