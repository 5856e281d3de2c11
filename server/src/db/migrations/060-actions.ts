import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table actions (
      org_id uuid not null,
      id uuid not null,
      submission_id uuid not null,
      site_id uuid,
      owner_id uuid not null,
      former_owner_ids uuid[] not null default '{}',
      raised_by uuid not null,
      raised_at timestamptz not null,
      changed_at timestamptz not null,
      due_on date not null,
      revision integer not null,
      state text not null,
      priority text not null,
      title text not null,
      reopen_comment text,
      submitted_terms jsonb,
      path text not null,
      question text not null,
      answer text not null,
      note text,
      photo_ids uuid[] not null,
      primary key (org_id, id),
      foreign key (org_id, submission_id) references submissions,
      foreign key (org_id, site_id) references sites (org_id, id),
      foreign key (org_id, owner_id) references members (org_id, id),
      foreign key (org_id, raised_by) references members (org_id, id)
    );
    create index on actions (org_id, submission_id);
    create index on actions (org_id, state, due_on, id);
    create index on actions (owner_id, state, due_on, id);
    create index on actions (org_id, changed_at);

    create table action_events (
      org_id uuid not null,
      action_id uuid not null,
      revision integer not null,
      id uuid not null default gen_random_uuid(),
      actor_id uuid not null,
      at timestamptz not null,
      step text not null,
      comment text,
      photo_ids uuid[] not null default '{}',
      changes jsonb not null default '[]',
      primary key (org_id, action_id, revision),
      foreign key (org_id, action_id) references actions,
      foreign key (org_id, actor_id) references members (org_id, id)
    );
    create trigger append_only before update or delete on action_events
      execute function refuse_change();
  `.execute(db);
}
