import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table templates (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organizations,
      -- As last published, or the draft's until then.
      name text not null,
      kind text not null,
      state text not null default 'draft',
      current_version integer not null default 0,
      current_version_id uuid,
      draft_name text not null,
      draft_kind text not null,
      draft_fields jsonb not null,
      draft_differs boolean not null default true,
      -- Gathered from every version, so that publishing need not read them all.
      published_keys jsonb not null default '[]',
      -- Milliseconds, so that it compares equal after a trip through JSON.
      updated_at timestamptz(3) not null default now(),
      unique (org_id, id)
    );

    create table template_versions (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      template_id uuid not null,
      version integer not null,
      fields jsonb not null,
      published_at timestamptz not null default now(),
      unique (org_id, id),
      unique (template_id, version),
      foreign key (org_id, template_id) references templates (org_id, id)
    );

    alter table templates add foreign key (org_id, current_version_id)
      references template_versions (org_id, id);
  `.execute(db);
}
