import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table schedules (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      template_id uuid not null,
      assignee_id uuid not null,
      created_by uuid not null,
      site_id uuid,
      site_label text not null,
      site_lat double precision,
      site_lng double precision,
      repeat jsonb not null,
      starts_on date not null,
      due_time text not null,
      paused boolean not null default false,
      planned_through date not null,
      unique (org_id, id),
      foreign key (org_id, template_id) references templates (org_id, id),
      foreign key (org_id, assignee_id) references members (org_id, id),
      foreign key (org_id, created_by) references members (org_id, id),
      foreign key (org_id, site_id) references sites (org_id, id)
    );

    create table tasks (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null,
      template_id uuid not null,
      assignee_id uuid not null,
      former_assignee_ids uuid[] not null default '{}',
      created_by uuid not null,
      site_id uuid,
      site_label text not null,
      site_lat double precision,
      site_lng double precision,
      -- Milliseconds, so that it compares equal after a trip through a cursor.
      due_at timestamptz(3) not null,
      state text not null default 'open',
      submission_id uuid,
      submitted_at timestamptz,
      schedule_id uuid,
      occurrence text,
      created_at timestamptz not null default clock_timestamp(),
      unique (org_id, id),
      unique (schedule_id, occurrence),
      foreign key (org_id, template_id) references templates (org_id, id),
      foreign key (org_id, assignee_id) references members (org_id, id),
      foreign key (org_id, created_by) references members (org_id, id),
      foreign key (org_id, site_id) references sites (org_id, id),
      foreign key (org_id, schedule_id) references schedules (org_id, id)
    );
    create index on tasks (org_id, due_at, id);
    create index on tasks (org_id, state, due_at, id);
    create index on tasks (assignee_id, due_at, id);
    create index on tasks (site_id, due_at, id);
    create index on tasks (schedule_id, created_at);
    -- Ended tasks pile up, and these two pass over them.
    create index on tasks (org_id, due_at, id)
      where state in ('open', 'in_progress', 'returned');
    create index on tasks (schedule_id, due_at)
      where state in ('open', 'in_progress');
  `.execute(db);
}
