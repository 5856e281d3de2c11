import { expect, test } from "vitest";
import { fieldTeam } from "../../../core/test/tasks";
import { cutOff } from "../../test/device/network";
import { ok, server } from "../../test/server";
import {
  begin,
  outboxOf,
  reconnect,
  stored,
  submitOn,
  sync,
  syncedPhoneOf,
} from "../../test/steps/fieldwork";
import { getOwnTask, startTask } from "./tasks";

async function phoneWithTask() {
  const team = await fieldTeam(server);
  const task = await team.assign();
  const phone = await syncedPhoneOf(team.operator);
  return {
    ...team,
    task,
    phone,
    stateOnPhone: async () => (await stored(phone, getOwnTask, task.id))?.state,
    stateOnServer: async () =>
      (await ok(team.supervisor.get(`/tasks/${task.id}`))).state,
  };
}

async function startedOffline() {
  const scene = await phoneWithTask();
  scene.phone.network.become("offline");
  await startTask(scene.phone.session, scene.task);
  return scene;
}

test("a Start without signal shows at once", async () => {
  const { stateOnPhone, stateOnServer } = await startedOffline();

  expect(await stateOnPhone()).toBe("in_progress");
  expect(await stateOnServer()).toBe("open");
});

test("a Start reaches the server on reconnecting", async () => {
  const { phone, stateOnServer } = await startedOffline();

  await reconnect(phone);

  expect(await stateOnServer()).toBe("in_progress");
});

test("a pull does not undo a Start that is still waiting", async () => {
  const { supervisor, phone, task } = await startedOffline();
  await ok(
    supervisor.patch(`/tasks/${task.id}`, { due_at: "2099-05-01T08:00:00Z" }),
  );
  phone.network.interceptOnly("POST /tasks", cutOff);
  phone.network.become("wifi");

  await sync(phone);

  expect(await stored(phone, getOwnTask, task.id)).toMatchObject({
    state: "in_progress",
    due_at: "2099-05-01T08:00:00.000Z",
  });
});

test("a task that was cancelled meanwhile reads cancelled, and its Start does not fail", async () => {
  const { supervisor, phone, task, stateOnPhone } = await startedOffline();
  await ok(supervisor.post(`/tasks/${task.id}/cancel`));

  await reconnect(phone);

  expect(await stateOnPhone()).toBe("cancelled");
  expect(await outboxOf(phone)).toEqual([]);
});

test("a task that was reassigned meanwhile leaves the phone, and its Start does not fail", async () => {
  const { supervisor, phone, task, stateOnPhone } = await startedOffline();
  await ok(
    supervisor.patch(`/tasks/${task.id}`, { assignee_id: supervisor.id }),
  );

  await reconnect(phone);

  expect(await stateOnPhone()).toBeUndefined();
  expect(await outboxOf(phone)).toEqual([]);
});

test("a task whose submission is queued reads submitted", async () => {
  const { phone, task, stateOnPhone } = await phoneWithTask();
  phone.network.become("offline");

  await submitOn(phone, await begin(phone, {}, { taskId: task.id }));

  expect(await stateOnPhone()).toBe("submitted");
});

test("a task stays submitted when the signal ends right after the receipt", async () => {
  const { phone, task, stateOnPhone } = await phoneWithTask();
  phone.network.interceptOnly("GET /tasks", cutOff);

  await submitOn(phone, await begin(phone, {}, { taskId: task.id }));
  await sync(phone);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await stateOnPhone()).toBe("submitted");
});
