import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table reports (
      id uuid primary key,
      org_id uuid not null,
      template_id uuid not null,
      created_by uuid not null,
      created_at timestamptz(3) not null,
      template_name text not null,
      title text not null,
      format text not null,
      filter jsonb not null,
      filter_text text not null,
      fields text[] not null,
      submission_count integer not null,
      file_key text not null,
      state text not null default 'pending',
      progress real not null default 0,
      attempts integer not null default 0,
      failure text,
      bytes bigint,
      foreign key (org_id, template_id) references templates (org_id, id),
      foreign key (org_id, created_by) references members (org_id, id)
    );
    create index on reports (org_id, created_at, id);

    create table report_layouts (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      template_id uuid not null,
      title text not null,
      fields text[] not null,
      foreign key (org_id, template_id) references templates (org_id, id)
    );
    create index on report_layouts (org_id, id);
  `.execute(db);
}
