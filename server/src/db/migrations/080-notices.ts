import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row lives for about a minute, and is written on the way of a
    -- submission with findings. So it has no key or index to keep up.
    create table notices (
      org_id uuid not null,
      subject_id uuid not null,
      member_id uuid,
      actor_id uuid,
      kind text not null
    );

    create table muted_notices (
      org_id uuid not null,
      member_id uuid not null,
      kind text not null,
      primary key (org_id, member_id, kind),
      foreign key (org_id, member_id) references members (org_id, id)
    );

    create table digests (
      org_id uuid primary key references organizations,
      sent_on date not null
    );
  `.execute(db);
}
