import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Phones choose the ids of submissions and media. Each organization has
    -- its own set of them, so that none can probe or take another's.
    create table submissions (
      org_id uuid not null,
      id uuid not null,
      template_id uuid not null,
      template_version_id uuid not null,
      author_id uuid not null,
      -- Milliseconds, so that it compares equal after a trip through a cursor.
      received_at timestamptz(3) not null,
      filed_at timestamptz(3) not null,
      started_at timestamptz not null,
      submitted_at timestamptz not null,
      today date not null,
      revision integer not null,
      duration_s integer not null,
      state text not null,
      task_id uuid,
      site_id uuid,
      gps_lat double precision,
      gps_lng double precision,
      gps_accuracy_m double precision,
      address text,
      review_comment text,
      flags text[] not null,
      score jsonb,
      findings jsonb not null,
      media_ids uuid[] not null,
      fingerprint text not null,
      remarks jsonb not null,
      "values" jsonb not null,
      foreign key (org_id, template_version_id) references template_versions (org_id, id),
      foreign key (org_id, author_id) references members (org_id, id),
      foreign key (org_id, task_id) references tasks (org_id, id),
      constraint submission_site foreign key (org_id, site_id) references sites (org_id, id)
    );

    -- One index for each filter, in the list's order. With filed_at and state in
    -- them, those filters pass over rows without reading the table.
    create index on submissions (org_id, received_at, filed_at);
    create index on submissions (org_id, state, received_at, filed_at);
    create index on submissions (org_id, template_id, received_at, filed_at, state);
    create index on submissions (org_id, author_id, received_at, filed_at, state);
    create index on submissions (org_id, site_id, received_at, filed_at, state)
      where site_id is not null;
    -- The few that arrived or were corrected long after they were filed.
    create index on submissions (org_id, received_at, filed_at)
      where received_at - filed_at > interval '24 hours';

    -- Last, because while the table is small all indexes look equally good and
    -- PostgreSQL takes the newest. With another, each check of a foreign key
    -- would read all of the organization's submissions.
    alter table submissions add primary key (org_id, id);

    alter table tasks add foreign key (org_id, submission_id) references submissions;

    create table earlier_revisions (
      org_id uuid not null,
      submission_id uuid not null,
      revision integer not null,
      received_at timestamptz not null,
      started_at timestamptz not null,
      submitted_at timestamptz not null,
      duration_s integer not null,
      media_ids uuid[] not null,
      fingerprint text not null,
      remarks jsonb not null,
      "values" jsonb not null,
      primary key (org_id, submission_id, revision),
      foreign key (org_id, submission_id) references submissions
    );

    create table audit_events (
      org_id uuid not null,
      submission_id uuid not null,
      position bigint generated always as identity,
      id uuid not null default gen_random_uuid(),
      actor_id uuid not null,
      at timestamptz not null,
      revision integer not null,
      action text not null,
      comment text,
      changes jsonb not null default '[]',
      primary key (org_id, submission_id, position),
      foreign key (org_id, submission_id) references submissions,
      foreign key (org_id, actor_id) references members (org_id, id)
    );

    create function refuse_change() returns trigger language plpgsql as $$
      begin raise '% is append-only', tg_table_name; end
    $$;
    create trigger append_only before update or delete on earlier_revisions
      execute function refuse_change();
    create trigger append_only before update or delete on audit_events
      execute function refuse_change();

    create table media (
      org_id uuid not null,
      id uuid not null,
      submission_id uuid not null,
      uploader_id uuid not null,
      bytes integer not null,
      received_bytes integer not null,
      last_part_at timestamptz,
      field_key text not null,
      kind text not null,
      mime text not null,
      sha256 text not null,
      constraint media_id primary key (org_id, id),
      foreign key (org_id, submission_id) references submissions,
      foreign key (org_id, uploader_id) references members (org_id, id)
    );
    create index on media (last_part_at) where last_part_at is not null;
  `.execute(db);
}
