import {
  completionReceipt,
  completionRequest,
  type CompletionReceipt,
  type CompletionRequest,
} from "@fieldwork/core/api/actions";
import type { Sql } from "../device/storage";
import { actionsMirror, getOwnAction } from "./actions";
import { listMedia, markUploaded } from "./media";
import { getMirrored, putMirrored } from "./mirror";
import { enqueue, withdrawFailed, type OutboxKind } from "./outbox";
import type { Local } from "./store";
import { releaseMediaOf, writeAndSweep } from "./sweep";
import { itemRaising } from "./unsent-actions";

/** What a member says they did about an action. Its photos are the media that it owns. */
export type Completion = {
  id: string;
  actionId: string;
  /** The action's title and revision, kept in case the action leaves the phone. */
  title: string;
  revision: number;
  note: string;
  state: "draft" | "queued" | "sent";
  savedAt: string;
};

type Outgoing = { actionId: string; request: CompletionRequest };

const SELECT = `
  select id, action_id as actionId, title, revision, note, state, saved_at as savedAt
  from completions`;

const IS_BEGUN =
  "(note <> '' or exists (select 1 from media where owner_id = completions.id))";

export const completionKind: OutboxKind<Outgoing, CompletionReceipt> = {
  name: "completion",
  label: "Action completed",
  send: (api, { actionId, request }) =>
    api.post(
      `/actions/${actionId}/complete`,
      request,
      completionReceipt.refine((answer) => answer.id === request.id),
    ),
  async keepReceipt(sql, { id, action_id, state }) {
    await sql.run("update completions set state = 'sent' where id = ?", [id]);
    const action = await getMirrored(sql, actionsMirror, action_id);
    if (action) await putMirrored(sql, actionsMirror, { ...action, state });
  },
  tables: ["completions", "actions"],
};

export async function getCompletion(
  sql: Sql,
  id: string,
): Promise<Completion | null> {
  const [found] = await sql.all<Completion>(`${SELECT} where id = ?`, [id]);
  return found ?? null;
}

/** The drafts that hold a note or a photo. */
export function listBegunCompletions(sql: Sql): Promise<Completion[]> {
  return sql.all(`${SELECT} where state = 'draft' and ${IS_BEGUN}`);
}

/** Only while no form is open. */
export async function dropUntouchedCompletions(sql: Sql): Promise<void> {
  await sql.run(`delete from completions where not ${IS_BEGUN}`);
}

export function listSentCompletions(sql: Sql): Promise<Completion[]> {
  return sql.all(`${SELECT} where state = 'sent' order by rowid`);
}

/** How a restored server refuses a completion, if it has lost the action or its hand-over. */
export const LOST_ACTION_CODES = ["not_found", "not_assignee"];

export function listAwaitingTheirAction(
  sql: Sql,
): Promise<{ itemId: number; actionId: string }[]> {
  return sql.all(
    `select outbox.id as itemId, action_id as actionId
     from completions join outbox on kind = ? and ref_id = completions.id
     where refusal ->> 'code' in (select value from json_each(?))`,
    [completionKind.name, JSON.stringify(LOST_ACTION_CODES)],
  );
}

/**
 * The action's draft: one that was begun, one that the server refused, or a
 * new one. Null if there is none and the action is not the member's to do.
 */
export function openCompletion(
  { device, store }: Local,
  actionId: string,
): Promise<Completion | null> {
  return store.write(["completions", "outbox"], async (sql) => {
    await takeBackRefused(sql, actionId);
    const action = await getOwnAction(sql, actionId);
    if (action?.state === "open") {
      const now = device.clock.now().toISOString();
      await sql.run(
        `insert into completions (id, action_id, title, revision, saved_at) values (?, ?, ?, ?, ?)
         on conflict do update set title = excluded.title, revision = excluded.revision`,
        [device.newId(), actionId, action.title, action.revision, now],
      );
    }
    const [draft] = await sql.all<Completion>(
      `${SELECT} where action_id = ? and state = 'draft'`,
      [actionId],
    );
    return draft ?? null;
  });
}

async function takeBackRefused(sql: Sql, actionId: string): Promise<void> {
  const [refused] = await sql.all<{ itemId: number; id: string }>(
    `select outbox.id as itemId, completions.id
     from completions join outbox on kind = ?1 and ref_id = completions.id
     where action_id = ?2 and refusal is not null
       and not exists (select 1 from completions where action_id = ?2 and state = 'draft')`,
    [completionKind.name, actionId],
  );
  if (!refused) return;
  await withdrawFailed(sql, refused.itemId);
  await sql.run("update completions set state = 'draft' where id = ?", [
    refused.id,
  ]);
}

/** A save that comes after Submit or Discard changes nothing. */
export async function saveNote(
  { device, store }: Local,
  id: string,
  note: string,
): Promise<void> {
  await store.write(["completions"], (sql) =>
    sql.run(
      "update completions set note = ?, saved_at = ? where id = ? and state = 'draft'",
      [note, device.clock.now().toISOString(), id],
    ),
  );
}

export function removeDraftPhoto(local: Local, mediaId: string): Promise<void> {
  return writeAndSweep(local, [], (sql) =>
    sql.all(
      `delete from media
       where id = ? and owner_id in (select id from completions where state = 'draft')
       returning path`,
      [mediaId],
    ),
  );
}

export function discardCompletion(local: Local, id: string): Promise<void> {
  return writeAndSweep(local, ["completions"], async (sql) => {
    await sql.run(
      "delete from completions where id = ? and state <> 'queued'",
      [id],
    );
    return releaseMediaOf(sql, id);
  });
}

/** Queues a draft and its photos in one transaction. Doing so again changes nothing. */
export function submitCompletion(
  { device, store }: Local,
  id: string,
  note: string,
): Promise<void> {
  return store.write(["completions", "outbox"], async (sql) => {
    const draft = await getCompletion(sql, id);
    const savedAt = device.clock.now().toISOString();
    if (draft?.state === "draft")
      await queueCompletion(sql, { ...draft, note, savedAt });
  });
}

export async function outgoingOf(
  sql: Sql,
  { id, actionId, revision, note }: Completion,
): Promise<Outgoing> {
  const photos = await listMedia(sql, id);
  return {
    actionId,
    request: completionRequest.parse({ id, revision, note, photos }),
  };
}

/** Also for one that was sent before, and that the server has lost. */
export async function queueCompletion(
  sql: Sql,
  completion: Completion,
): Promise<void> {
  const { id, title, note, savedAt } = completion;
  const payload = await outgoingOf(sql, completion);
  const mediaIds = payload.request.photos.map((photo) => photo.id);

  await sql.run(
    "update completions set state = 'queued', note = ?, saved_at = ? where id = ?",
    [note, savedAt, id],
  );
  await markUploaded(sql, mediaIds, false);
  await enqueue(sql, completionKind, {
    refId: id,
    title,
    payload,
    afterId: await itemRaising(sql, completion.actionId),
    mediaIds,
  });
}
