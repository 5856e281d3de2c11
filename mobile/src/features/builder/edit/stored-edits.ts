import type {
  Template,
  TemplateKind,
  TemplateRequest,
} from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import type { Sql } from "../../../device/storage";

/** A draft that the server does not have yet. */
export type Edit = {
  id: string;
  draft: TemplateRequest;
  /** The server's copy that the draft builds on. Null for a new template. */
  base: Template | null;
};

export type EditSummary = { id: string; name: string; kind: TemplateKind };

const UNTOUCHED = "base is null and name = '' and fields = '[]'";

export function listEdits(sql: Sql): Promise<EditSummary[]> {
  return sql.all(
    `select id, name, kind from template_edits where not (${UNTOUCHED})`,
  );
}

export async function readEdit(
  sql: Sql,
  id: string,
): Promise<Edit | undefined> {
  const [row] = await sql.all<
    EditSummary & { fields: string; base: string | null }
  >("select name, kind, fields, base from template_edits where id = ?", [id]);
  if (!row) return undefined;
  return {
    id,
    draft: {
      name: row.name,
      kind: row.kind,
      fields: JSON.parse(row.fields) as FieldDef[],
    },
    base: row.base === null ? null : (JSON.parse(row.base) as Template),
  };
}

export async function writeEdit(
  sql: Sql,
  { id, draft, base }: Edit,
): Promise<void> {
  const values = [draft.name, draft.kind, JSON.stringify(draft.fields), id];
  // This runs as the designer types, so a base that is there already is not sent again.
  const { changes } = await sql.run(
    "update template_edits set name = ?, kind = ?, fields = ? where id = ? and base ->> 'updated_at' is ?",
    [...values, base?.updated_at ?? null],
  );
  if (changes > 0) return;
  await sql.run(
    "replace into template_edits (name, kind, fields, id, base) values (?, ?, ?, ?, ?)",
    [...values, base && JSON.stringify(base)],
  );
}

/** Starts a new template on this phone, which needs no connection. */
export async function startEdit(
  sql: Sql,
  id: string,
  draft: TemplateRequest,
): Promise<void> {
  await sql.run(`delete from template_edits where ${UNTOUCHED}`);
  await writeEdit(sql, { id, draft, base: null });
}

export async function removeEdit(sql: Sql, id: string): Promise<void> {
  await sql.run("delete from template_edits where id = ?", [id]);
}
