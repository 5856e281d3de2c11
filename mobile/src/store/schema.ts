/** The server's lists that the phone holds a copy of. They share the table `mirrored`. */
export type MirrorName =
  | "templates"
  | "colleagues"
  | "standings"
  | "tasks"
  | "sites"
  | "actions"
  | "site_actions"
  | "action_standings";

/** What a screen can watch. */
export type Table =
  | MirrorName
  | "versions"
  | "drafts"
  | "submissions"
  | "completions"
  | "media"
  | "outbox"
  | "preferences"
  | "template_edits";

/** They run in order, once each. One that was released never changes. */
export const MIGRATIONS = [
  `
  create table mirrored (
    list text not null,
    id text not null,
    json text not null,
    primary key (list, id)
  );
  create table mirrored_pages (list text primary key, json text not null);
  create table versions (id text primary key, json text not null);
  create table preferences (name text primary key, json text not null);

  create table template_edits (
    id text primary key,
    name text not null,
    kind text not null,
    fields text not null,
    base text
  );

  create table drafts (
    id text primary key,
    submission_id text not null,
    saved_at text not null,
    summary text not null,
    content text not null
  );
  create index drafts_by_submission on drafts (submission_id);
  -- Submitted or discarded, so that a late autosave cannot bring them back.
  create table closed_drafts (id text primary key) without rowid;

  create table submissions (
    id text primary key,
    revision integer not null,
    state text not null,
    review_comment text,
    template_id text not null,
    template_name text not null,
    version_id text not null,
    task_id text,
    first_submitted_on text not null,
    submitted_at text not null,
    request text not null
  );

  create table completions (
    id text primary key,
    action_id text not null,
    title text not null,
    revision integer not null,
    state text not null default 'draft',
    saved_at text not null,
    note text not null default ''
  );
  create unique index one_draft_an_action on completions (action_id) where state = 'draft';

  create table media (
    id text primary key,
    owner_id text not null,
    kind text not null,
    mime text not null,
    bytes integer not null,
    sha256 text not null,
    uploaded integer not null default 0,
    -- Null while the file is only on the server.
    path text
  );
  create index media_by_owner on media (owner_id);
  create index media_by_path on media (path);

  create table outbox (
    id integer primary key autoincrement,
    kind text not null,
    ref_id text not null,
    owner_id text not null,
    title text not null,
    -- The item whose receipt must come first.
    after_id integer references outbox on delete set null,
    attempts integer not null default 0,
    last_error text,
    -- Set once the server has said no for good.
    refusal text,
    tried_at integer,
    next_try_at integer,
    payload text not null,
    unique (kind, ref_id)
  );
  create index outbox_by_owner on outbox (owner_id);
  create index outbox_by_after on outbox (after_id) where after_id is not null;
  create index outbox_resting on outbox (next_try_at) where next_try_at is not null;
  create index outbox_due on outbox (kind = 'media', id)
    where after_id is null and refusal is null and next_try_at is null;

  -- What a submission in the outbox will add to the mirrored lists of actions.
  create table unsent_actions (
    list text not null,
    id text not null,
    json text not null,
    item_id integer not null references outbox on delete cascade,
    primary key (list, id)
  );
  create index unsent_actions_by_item on unsent_actions (item_id);
  `,
];
