// Each move gets `{ world, phone, pick }`, and answers false if there was nothing to do it to.
import { randomUUID } from "node:crypto";
import { isToDo } from "@fieldwork/core/workflow/task-states";
import { listOwnActions } from "../../../../mobile/src/store/actions";
import { trimCache } from "../../../../mobile/src/store/cache";
import {
  openCompletion,
  removeDraftPhoto,
  submitCompletion,
} from "../../../../mobile/src/store/completions";
import {
  discardDraft,
  getDraft,
  listDrafts,
  saveDraft,
} from "../../../../mobile/src/store/drafts";
import { listMedia } from "../../../../mobile/src/store/media";
import { setPreference } from "../../../../mobile/src/store/preferences";
import { listReturned } from "../../../../mobile/src/store/submissions";
import { listOwnTasks, startTask } from "../../../../mobile/src/store/tasks";
import { listTemplates } from "../../../../mobile/src/store/templates";
import {
  answered,
  begin,
  reopen,
  stored,
  submitOn,
  sync,
} from "../../../../mobile/test/steps/fieldwork";
import { takePhoto, TWO_CHUNKS_BYTES } from "../photos";
import { handTo, inOrderOf } from "./world";

async function saveNewDraft({ world, phone, pick }) {
  if ((await stored(phone, listTemplates)).length === 0) return false;
  const tasks = await tasksOn(world, phone);
  const task = pick([null, ...tasks.filter(({ state }) => isToDo(state))]);
  const draft = await begin(phone, {}, { taskId: task?.id ?? null });
  const action = {
    id: randomUUID(),
    title: "Refit the rail",
    owner_id: pick(world.operators).id,
    due_on: "2099-03-01",
    priority: "high",
  };
  draft.content.remarks = pick([
    {},
    { note: { action } },
    { note: { action } },
  ]);
  world.submissionIds.push(draft.submissionId);
  world.actionIds.push(action.id);

  const photos = [
    await takePhoto(phone, draft.submissionId),
    await takePhoto(phone, draft.submissionId, pick([2_000, TWO_CHUNKS_BYTES])),
  ];
  return saveWith(world, phone, draft, photos);
}

/** The note is the draft's own id, by which the checks find this work again. */
async function saveWith(world, phone, draft, photos) {
  const note = draft.id;
  const filled = answered(draft, { note, photos: photos.map(({ id }) => id) });
  world.photosOf.set(
    note,
    photos.map(({ hash }) => hash),
  );
  await saveDraft(phone.session, filled);
  world.saved.add(note);
  return filled;
}

async function submitNew(turn) {
  const draft = await saveNewDraft(turn);
  return draft && submitOn(turn.phone, draft);
}

/** A correction that a fault cut short before its first edit is discarded. */
export async function submitDrafts({ phone }) {
  const drafts = await stored(phone, listDrafts);
  for (const { id } of drafts) {
    const draft = await stored(phone, getDraft, id);
    if (draft.content.values.note === id) await submitOn(phone, draft);
    else await discardDraft(phone.session, draft);
  }
  return drafts.length > 0;
}

/** Keeps the first photo and replaces the second. */
async function correct({ world, phone, pick }) {
  await phone.session.sync.catchUp(["submission"]);
  const returned = pick(
    inOrderOf(world.submissionIds, await stored(phone, listReturned)),
  );
  if (!returned) return false;

  const draft = await reopen(phone, returned);
  const { note, photos } = draft.content.values;
  if (note === draft.id) return submitOn(phone, draft);
  const kept = { id: photos[0], hash: world.photosOf.get(note)[0] };
  const added = await takePhoto(phone, draft.submissionId);
  return submitOn(phone, await saveWith(world, phone, draft, [kept, added]));
}

async function start({ world, phone, pick }) {
  const task = pick(
    (await tasksOn(world, phone)).filter(({ state }) => state === "open"),
  );
  if (!task) return false;
  await startTask(phone.session, task);
  world.startedTaskIds.add(task.id);
}

async function tasksOn(world, phone) {
  return inOrderOf(world.taskIds, await stored(phone, listOwnTasks));
}

async function completeAction({ world, phone, pick }) {
  const actions = inOrderOf(
    world.actionIds,
    await stored(phone, listOwnActions),
  );
  const action = pick(actions.filter(({ state }) => state === "open"));
  if (!action) return false;

  const { id } = await openCompletion(phone.session, action.id);
  for (const earlier of await stored(phone, listMedia, id))
    await removeDraftPhoto(phone.session, earlier.id);
  world.photosOf.set(id, [(await takePhoto(phone, id)).hash]);
  await submitCompletion(phone.session, id, id);
  world.saved.add(id);
}

export const OPERATOR_MOVES = {
  "saves a draft": saveNewDraft,
  "submits a form": submitNew,
  "submits the saved drafts": submitDrafts,
  "corrects a returned submission": correct,
  "starts a task": start,
  "completes an action": completeAction,
  "pulls to refresh": ({ phone }) => sync(phone),
  "clears the cache": ({ phone }) => trimCache(phone.session, 0),
  "switches Wi-Fi-only": ({ phone, pick }) =>
    setPreference(phone.session, "wifiOnlyMedia", pick([true, false])),
  "signs out, and someone signs in": ({ world, phone, pick }) =>
    handTo(world, phone, pick(world.operators)),
};
