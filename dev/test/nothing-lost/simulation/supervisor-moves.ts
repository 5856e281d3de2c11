// Each move gets `{ world, pick }`, and answers false if there was nothing to do it to.
import { isToDo } from "@fieldwork/core/workflow/task-states";
import { ok } from "../../../../core/test/people";
import { approve, sendBack } from "../../../../core/test/submissions";
import { assignTask, inOrderOf, listed } from "./world";

async function pickSubmission({ world, pick }, state) {
  const found = await listed(world.supervisor, `/submissions?state=${state}`);
  return pick(inOrderOf(world.submissionIds, found));
}

async function returnOne(turn) {
  const submission = await pickSubmission(turn, "synced");
  if (!submission) return false;
  await ok(sendBack(turn.world.supervisor, submission));
}

async function approveOne(turn) {
  const submission = await pickSubmission(
    turn,
    turn.pick(["synced", "returned"]),
  );
  if (!submission) return false;
  await ok(
    approve(turn.world.supervisor, submission, { accept_missing_media: true }),
  );
}

async function pickTask({ world, pick }) {
  const tasks = inOrderOf(
    world.taskIds,
    await listed(world.supervisor, "/tasks"),
  );
  return pick(tasks.filter(({ state }) => isToDo(state)));
}

async function reassign({ world, pick }) {
  const task = await pickTask({ world, pick });
  if (!task) return false;
  const other = world.operators.find(({ id }) => id !== task.assignee_id);
  await ok(
    world.supervisor.patch(`/tasks/${task.id}`, { assignee_id: other.id }),
  );
  world.reassignedTaskIds.add(task.id);
}

async function cancel(turn) {
  const task = await pickTask(turn);
  if (!task) return false;
  await ok(turn.world.supervisor.post(`/tasks/${task.id}/cancel`));
}

async function republish({ world: { supervisor, templateId } }) {
  const path = `/templates/${templateId}`;
  const { name, kind, fields, updated_at } = await ok(supervisor.get(path));
  const added = { key: `extra_${fields.length}`, label: "Extra", type: "text" };
  await ok(
    supervisor.put(`${path}/draft`, {
      name,
      kind,
      updated_at,
      fields: [...fields, added],
    }),
  );
  await ok(supervisor.post(`${path}/publish`));
}

async function judgeAction({ world, pick }, verdict, details = {}) {
  const completed = await listed(world.supervisor, "/actions?state=completed");
  const action = pick(inOrderOf(world.actionIds, completed));
  if (!action) return false;
  const request = { revision: action.revision, ...details };
  await ok(world.supervisor.post(`/actions/${action.id}/${verdict}`, request));
}

export const SUPERVISOR_MOVES = {
  "returns a submission": returnOne,
  "approves a submission": approveOne,
  "assigns a task": ({ world, pick }) =>
    assignTask(world, pick(world.operators)),
  "reassigns a task": reassign,
  "cancels a task": cancel,
  "publishes a new version": republish,
  "verifies an action": (turn) => judgeAction(turn, "verify"),
  "reopens an action": (turn) =>
    judgeAction(turn, "reopen", { comment: "Still loose" }),
};
