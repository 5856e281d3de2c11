import type { Draft as Content } from "@fieldwork/core/form/fill/draft";
import type { Device } from "../device/device";
import type { Sql } from "../device/storage";
import { localInstant } from "./local-instant";
import type { StoredRefusal } from "./outbox";
import type { Local } from "./store";
import {
  releaseIfNeverSubmitted,
  releaseMediaOf,
  writeAndSweep,
} from "./sweep";

export type Draft = {
  id: string;
  /** The submission that it becomes, or corrects. Its media belongs to this id. */
  submissionId: string;
  /** Above 1, it corrects a returned submission. */
  revision: number;
  templateId: string;
  templateName: string;
  versionId: string;
  taskId: string | null;
  siteId: string | null;
  startedAt: string;
  /** Over all sittings, and all revisions. */
  durationMs: number;
  /** These two are set in a correction. */
  firstSubmittedOn: string | null;
  reviewComment: string | null;
  /** Set if the server refused these answers, and they were reopened to be fixed. */
  refusal: StoredRefusal | null;
  /** Where the form was left. */
  step?: { page: number; entry?: number; part: number };
  content: Content;
};

export type DraftSummary = Omit<Draft, "content"> & { savedAt: string };

type Beginning = Pick<Draft, "templateId" | "templateName" | "versionId"> & {
  taskId?: string | null;
  siteId?: string | null;
};

/** Nothing is stored until `saveDraft`, so an untouched form leaves no draft. */
export function newDraft(device: Device, beginning: Beginning): Draft {
  const id = device.newId();
  return {
    ...beginning,
    id,
    submissionId: id,
    revision: 1,
    taskId: beginning.taskId ?? null,
    siteId: beginning.siteId ?? null,
    startedAt: localInstant(device),
    durationMs: 0,
    firstSubmittedOn: null,
    reviewComment: null,
    refusal: null,
    content: { values: {} },
  };
}

/** Last saved first. */
export async function listDrafts(sql: Sql): Promise<DraftSummary[]> {
  const rows = await sql.all<{ json: string }>(
    `select json_set(summary, '$.savedAt', saved_at) as json
     from drafts order by saved_at desc`,
  );
  return rows.map((row) => JSON.parse(row.json) as DraftSummary);
}

export async function getDraft(sql: Sql, id: string): Promise<Draft | null> {
  const [row] = await sql.all<{ json: string }>(
    "select json_set(summary, '$.content', json(content)) as json from drafts where id = ?",
    [id],
  );
  return row ? (JSON.parse(row.json) as Draft) : null;
}

export async function getDraftOfTask(
  sql: Sql,
  taskId: string,
): Promise<Draft | null> {
  const found = (await listDrafts(sql)).find(
    (draft) => draft.taskId === taskId,
  );
  return found ? getDraft(sql, found.id) : null;
}

/** Does nothing once the draft was submitted or discarded. */
export function saveDraft(
  { device, store }: Local,
  draft: Draft,
): Promise<void> {
  return store.write(["drafts"], (sql) => writeDraft(sql, device, draft));
}

export async function writeDraft(
  sql: Sql,
  device: Device,
  { content, ...summary }: Draft,
): Promise<void> {
  await sql.run(
    `replace into drafts select ?1, ?2, ?3, ?4, ?5
     where not exists (select 1 from closed_drafts where id = ?1)`,
    [
      summary.id,
      summary.submissionId,
      device.clock.now().toISOString(),
      JSON.stringify(summary),
      JSON.stringify(content),
    ],
  );
}

/** False if it was closed already. */
export async function closeDraft(sql: Sql, id: string): Promise<boolean> {
  await sql.run("delete from drafts where id = ?", [id]);
  const { changes } = await sql.run(
    "insert into closed_drafts values (?) on conflict do nothing",
    [id],
  );
  return changes > 0;
}

/** Deletes its files too. A discarded correction leaves the submission returned. */
export function discardDraft(
  local: Local,
  draft: Pick<Draft, "id" | "submissionId">,
): Promise<void> {
  return writeAndSweep(local, ["drafts"], async (sql) => {
    await closeDraft(sql, draft.id);
    return releaseMediaOf(sql, draft.submissionId);
  });
}

/**
 * Saves a draft from whose answers this file was just taken, and frees the
 * file's room, unless an earlier revision has it too.
 */
export function removeDraftMedia(
  local: Local,
  draft: Draft,
  mediaId: string,
): Promise<void> {
  return writeAndSweep(local, ["drafts"], async (sql) => {
    await writeDraft(sql, local.device, draft);
    return releaseIfNeverSubmitted(sql, mediaId);
  });
}
