// What must hold once the faults have ended and every phone has synced.
import assert from "node:assert/strict";
import { ok } from "../../../../core/test/people";
import { read } from "../../../../core/test/submissions";
import { listOwnActions } from "../../../../mobile/src/store/actions";
import {
  getOwnSubmission,
  listOwnSubmissions,
} from "../../../../mobile/src/store/submissions";
import { listOwnTasks } from "../../../../mobile/src/store/tasks";
import { outboxOf, stored } from "../../../../mobile/test/steps/fieldwork";
import { servedHashes } from "../photos";
import { listed } from "./world";

const TASK_STATE_OF = {
  synced: "submitted",
  returned: "returned",
  approved: "approved",
};

export async function checkServer(world) {
  assert.deepEqual({ errors: world.server.logLines }, { errors: [] });
  const submissions = await readAll(world, "/submissions");
  const actions = await readAll(world, "/actions");
  const revisions = await revisionsOf(world, submissions);
  const completions = actions.flatMap(completionsOf);

  await checkWork(world, [...revisions, ...completions]);
  submissions.forEach(checkAuditTrail);
  checkRaisedActions(submissions, actions);
  for (const task of await listed(world.supervisor, "/tasks"))
    checkTask(world, task, submissions);

  world.count("Arrived", "submissions", submissions.length);
  world.count("Arrived", "corrections", revisions.length - submissions.length);
  world.count("Arrived", "actions", actions.length);
  world.count("Arrived", "completions", completions.length);
}

async function readAll({ supervisor }, path) {
  const items = await listed(supervisor, `${path}?limit=200`);
  return Promise.all(
    items.map(({ id }) => ok(supervisor.get(`${path}/${id}`))),
  );
}

/** The API shows only what changed in an earlier revision, so those come from the database. */
async function revisionsOf({ server, supervisor }, submissions) {
  const earlier = await server.parts.db
    .selectFrom("earlier_revisions")
    .select("values")
    .where("org_id", "=", supervisor.org_id)
    .execute();
  const files = submissions.flatMap((one) => [
    ...one.media,
    ...one.earlier_media,
  ]);
  return [...submissions, ...earlier].map(({ values }) => ({
    note: values.note,
    photos: values.photos.map((id) => files.find((file) => file.id === id)),
  }));
}

function completionsOf(action) {
  return action.audit
    .filter(({ step }) => step.startsWith("completed"))
    .map(({ comment, photos }) => ({ note: comment, photos }));
}

async function checkWork(world, arrived) {
  const notes = arrived.map(({ note }) => note);
  const lost = [...world.saved].filter((note) => !notes.includes(note));
  const doubled = notes.filter((note, index) => notes.indexOf(note) < index);
  assert.deepEqual({ lost, doubled }, { lost: [], doubled: [] });

  for (const { note, photos } of arrived) {
    assert.deepEqual(
      await servedHashes(world.server, photos),
      world.photosOf.get(note),
      "A photo is missing or has other bytes.",
    );
    world.count("Arrived", "photos compared", photos.length);
  }
}

function checkAuditTrail({ audit, revision }) {
  const arrivals = audit.filter(({ action }) => action.endsWith("submitted"));
  assert.equal(arrivals.length, revision, "Each revision has one audit event.");
}

function checkRaisedActions(submissions, actions) {
  const raised = submissions.flatMap(
    ({ remarks }) => remarks.note?.action.id ?? [],
  );
  assert.deepEqual(
    actions.map(({ id }) => id).sort(),
    [...new Set(raised)].sort(),
  );
}

function checkTask(world, task, submissions) {
  const followed = submissions.find(({ id }) => id === task.submission_id);
  const expected = followed
    ? [TASK_STATE_OF[followed.state]]
    : ["open", "in_progress"];
  assert(
    [...expected, "cancelled"].includes(task.state),
    `A task is ${task.state}, and its submission ${followed?.state}.`,
  );
  if (task.state === "cancelled" || world.reassignedTaskIds.has(task.id))
    return;

  const isDone = submissions.some(({ task_id }) => task_id === task.id);
  assert.equal(followed !== undefined, isDone, "A task missed its submission.");
  if (world.startedTaskIds.has(task.id))
    assert.notEqual(task.state, "open", "A task missed its Start.");
}

export async function checkOutbox(phone) {
  assert.deepEqual({ outbox: await outboxOf(phone) }, { outbox: [] });
}

/** The phone shows its member's tasks, actions and submissions as the server has them. */
export async function checkPhone({ supervisor }, phone) {
  const { id } = phone.session.member;
  assert.deepEqual(
    statesOf(await stored(phone, listOwnTasks)),
    statesOf(await listed(supervisor, `/tasks?only=current&assignee_id=${id}`)),
  );
  assert.deepEqual(
    statesOf(await stored(phone, listOwnActions)),
    statesOf(await listed(supervisor, `/actions?only=current&owner_id=${id}`)),
  );
  for (const own of await stored(phone, listOwnSubmissions)) {
    const { request } = await stored(phone, getOwnSubmission, own.id);
    const { state, revision, values } = await read(supervisor, own);
    assert.deepEqual(
      [own.state, own.revision, request.values],
      [state, revision, values],
    );
  }
}

function statesOf(items) {
  return Object.fromEntries(items.map(({ id, state }) => [id, state]));
}
