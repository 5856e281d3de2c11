import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sites (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organizations,
      name text not null,
      lat double precision,
      lng double precision,
      archived boolean not null default false,
      unique (org_id, id)
    );
    create unique index one_site_a_name on sites (org_id, lower(name))
      where not archived;
  `.execute(db);
}
