// Each operator here worked without signal, while a supervisor changed the task.

import { expect, test } from "vitest";
import { read, sendBack, submit } from "../../../core/test/submissions";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

async function assignedTask() {
  const team = await fieldTeam(server);
  const { id } = await team.assign();
  const path = `/tasks/${id}`;
  return {
    ...team,
    read: () => ok(team.supervisor.get(path)),
    cancel: () => team.supervisor.post(`${path}/cancel`),
    reassignTo: (member) =>
      ok(team.supervisor.patch(path, { assignee_id: member.id })),
    start: () => ok(team.operator.post(`${path}/start`)),
    submitAs: (member) => submit(member, team.version, {}, { task_id: id }),
  };
}

test("a Start that arrives after the task was cancelled changes nothing", async () => {
  const task = await assignedTask();
  await ok(task.cancel());

  await task.start();

  expect((await task.read()).state).toBe("cancelled");
});

test("a Start that arrives after the task was reassigned changes nothing", async () => {
  const task = await assignedTask();
  await task.reassignTo(task.supervisor);

  await task.start();

  expect((await task.read()).state).toBe("open");
});

test("a Start that arrives after its own submission changes nothing", async () => {
  const task = await assignedTask();
  await task.submitAs(task.operator);

  await task.start();

  expect((await task.read()).state).toBe("submitted");
});

test("a late Start tells nothing of the new assignee's submission", async () => {
  const task = await assignedTask();
  await task.reassignTo(task.supervisor);
  await ok(sendBack(task.supervisor, await task.submitAs(task.supervisor)));

  expect(await task.start()).toMatchObject({
    submission_id: null,
    review_comment: null,
  });
});

test("work for a cancelled task is stored with a flag, and the task stays cancelled", async () => {
  const task = await assignedTask();
  await ok(task.cancel());

  const receipt = await task.submitAs(task.operator);

  expect((await read(task.supervisor, receipt)).flags).toEqual([
    "task_changed",
  ]);
  expect((await task.read()).state).toBe("cancelled");
});

test("work for a reassigned task is stored with a flag, and the task stays open", async () => {
  const task = await assignedTask();
  await task.reassignTo(task.supervisor);

  const receipt = await task.submitAs(task.operator);

  expect((await read(task.supervisor, receipt)).flags).toEqual([
    "task_changed",
  ]);
  expect(await task.read()).toMatchObject({
    state: "open",
    submission_id: null,
  });
});

test("a task whose submission arrived first can no longer be cancelled", async () => {
  const task = await assignedTask();
  await task.submitAs(task.operator);

  expect(refusalOf(await task.cancel())).toBe("409 conflict");
});

test("a returned task that is reassigned follows the new assignee's submission", async () => {
  const task = await assignedTask();
  await ok(sendBack(task.supervisor, await task.submitAs(task.operator)));
  await task.reassignTo(task.supervisor);

  const { id } = await task.submitAs(task.supervisor);

  expect(await task.read()).toMatchObject({
    state: "submitted",
    submission_id: id,
  });
});
