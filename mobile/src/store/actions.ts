import {
  actionOutline,
  actionSummary,
  type ActionOutline,
  type ActionSummary,
} from "@fieldwork/core/api/actions";
import { hasRole } from "@fieldwork/core/workflow/roles";
import type { Sql } from "../device/storage";
import type { Mirror } from "./mirror";
import type { Table } from "./schema";
import { listWithUnsent } from "./unsent-actions";

/** `isQueued` while its completion waits in the outbox. */
export type OwnAction = ActionSummary & { isQueued: boolean };

/** What an action's state on this phone is read from. */
export const ACTION_TABLES: Table[] = ["actions", "site_actions", "outbox"];

/** The ids of the photos that show what the member has to put right. */
export const FINDING_PHOTOS = `
  select photo.value from mirrored, json_each(mirrored.json, '$.photo_ids') as photo
  where list = 'actions'`;

export const actionsMirror: Mirror<ActionSummary> = {
  name: "actions",
  entities: ["action", "site", "member"],
  path: (member) => `/actions?only=current&owner_id=${member.id}`,
  item: actionSummary,
};

export const siteActionsMirror: Mirror<ActionOutline> = {
  name: "site_actions",
  entities: ["action", "member"],
  path: (member) =>
    hasRole(member, "operator") || hasRole(member, "supervisor")
      ? "/site-actions"
      : null,
  item: actionOutline,
};

/** The member's own actions, in no particular order. */
export async function listOwnActions(sql: Sql): Promise<OwnAction[]> {
  return withQueued(sql, await listWithUnsent(sql, actionsMirror));
}

export async function getOwnAction(
  sql: Sql,
  id: string,
): Promise<OwnAction | null> {
  return (await listOwnActions(sql)).find((own) => own.id === id) ?? null;
}

/** Everyone's open actions at a site, soonest due first. */
export async function listActionsAtSite(
  sql: Sql,
  siteId: string,
): Promise<ActionOutline[]> {
  const all = await withQueued(
    sql,
    await listWithUnsent(sql, siteActionsMirror),
  );
  return all
    .filter(({ site_id, state }) => site_id === siteId && state === "open")
    .sort((a, b) => Date.parse(a.due_on) - Date.parse(b.due_on));
}

/** A completion in the outbox is applied on reading, so that no pull can undo it. */
async function withQueued<Action extends ActionOutline>(
  sql: Sql,
  actions: Action[],
): Promise<(Action & { isQueued: boolean })[]> {
  const rows = await sql.all<{ action_id: string }>(
    `select action_id from completions cross join outbox on owner_id = completions.id
     where kind <> 'media' and refusal is null`,
  );
  const queued = new Set(rows.map((row) => row.action_id));
  return actions.map((action) =>
    queued.has(action.id)
      ? { ...action, state: "completed", isQueued: true }
      : { ...action, isQueued: false },
  );
}
