import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table organizations (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      time_zone text not null,
      created_at timestamptz not null default now()
    );

    create table members (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organizations,
      auth_subject text not null default gen_random_uuid(),
      email text not null,
      display_name text not null,
      roles text[] not null,
      active boolean not null default true,
      left_at timestamptz,
      unique (org_id, id),
      unique (email, org_id)
    );
    create unique index one_active_membership on members (email) where active;

    create table invitations (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organizations,
      email text not null,
      roles text[] not null,
      sent_at timestamptz not null default now(),
      unique (email, org_id)
    );
    create index on invitations (org_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      tries integer not null,
      expires_at timestamptz not null
    );

    create table refresh_tokens (
      token_hash text primary key,
      org_id uuid not null,
      member_id uuid not null,
      chain_id uuid not null,
      generation integer not null,
      expires_at timestamptz not null,
      foreign key (org_id, member_id) references members (org_id, id)
    );
    create index on refresh_tokens (chain_id);
    create index on refresh_tokens (member_id);

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
