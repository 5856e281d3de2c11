import { expect, onTestFinished, test } from "vitest";
import {
  approve,
  newPhoto,
  read,
  revisionOf,
  send,
  sendBack,
  submit,
  upload,
} from "../../../core/test/submissions";
import { ok, publish, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const fran = await server.founder();
const sam = await server.colleague(fran, ["operator"]);
const lee = await server.colleague(fran, ["operator"]);
const FIELDS = [{ key: "photos", label: "Photos", type: "photo" }];
const form = await publish(fran, FIELDS);

function samsTask(details = {}) {
  return ok(
    fran.post("/tasks", {
      template_id: form.template_id,
      assignee_id: sam.id,
      due_at: "2030-01-01T12:00:00Z",
      site_label: "North gate",
      ...details,
    }),
  );
}

const doTask = (operator, task, details?) =>
  submit(operator, form, {}, { task_id: task.id, ...details });
const stateOf = async (task) => (await ok(fran.get(`/tasks/${task.id}`))).state;
const flagsOf = async (receipt) => (await read(fran, receipt)).flags;
const giveToLee = (task) =>
  ok(fran.patch(`/tasks/${task.id}`, { assignee_id: lee.id }));

test("a task follows its submission through return, correction and approval", async () => {
  const task = await samsTask();

  const first = await doTask(sam, task);
  expect(await stateOf(task)).toBe("submitted");
  await ok(sendBack(fran, first));
  expect(await stateOf(task)).toBe("returned");
  const second = await doTask(sam, task, { id: first.id, revision: 2 });
  expect(await stateOf(task)).toBe("submitted");
  await ok(approve(fran, second));
  expect(await stateOf(task)).toBe("approved");
});

test("a submission takes its task's site", async () => {
  const site = await ok(fran.post("/sites", { name: "Dock 4" }));

  const receipt = await doTask(sam, await samsTask({ site_id: site.id }));

  expect(await read(fran, receipt)).toMatchObject({
    site_id: site.id,
    site_name: "Dock 4",
    flags: [],
  });
});

test("someone who was never the assignee is refused", async () => {
  const task = await samsTask();

  expect(refusalOf(await send(lee, form, {}, { task_id: task.id }))).toBe(
    "403 not_assignee",
  );
});

test("another form does not do the task", async () => {
  const task = await samsTask();

  const reply = await send(
    sam,
    await publish(fran, FIELDS),
    {},
    { task_id: task.id },
  );

  expect(refusalOf(reply)).toBe("422 broken_rule");
});

test("another organization's task is not found", async () => {
  const task = await samsTask();
  const rival = await server.founder();

  const reply = await send(
    rival,
    await publish(rival, FIELDS),
    {},
    { task_id: task.id },
  );

  expect(refusalOf(reply)).toBe("404 not_found");
});

test("work for a task that was cancelled meanwhile is kept and flagged", async () => {
  const task = await samsTask();
  await ok(fran.post(`/tasks/${task.id}/cancel`));

  expect(await flagsOf(await doTask(sam, task))).toEqual(["task_changed"]);
  expect(await stateOf(task)).toBe("cancelled");
});

test("a former assignee's work is kept and flagged, and its approval leaves the task open", async () => {
  const task = await giveToLee(await samsTask());

  const approved = await ok(approve(fran, await doTask(sam, task)));

  expect(approved.flags).toEqual(["task_changed"]);
  expect(await stateOf(task)).toBe("open");
});

test("a correction for a task that was reassigned meanwhile is kept and flagged", async () => {
  const task = await samsTask();
  const { id } = await ok(sendBack(fran, await doTask(sam, task)));
  await giveToLee(task);

  expect(await flagsOf(await doTask(sam, task, { id, revision: 2 }))).toEqual([
    "task_changed",
  ]);
  expect(await stateOf(task)).toBe("open");
});

test("of two submissions at once, the task takes one", async () => {
  const task = await samsTask();

  const [a, b] = await Promise.all([doTask(sam, task), doTask(sam, task)]);

  expect([...(await flagsOf(a)), ...(await flagsOf(b))]).toEqual([
    "task_changed",
  ]);
});

test("a task does not follow a second submission", async () => {
  const task = await samsTask();
  await doTask(sam, task);

  await ok(sendBack(fran, await doTask(sam, task)));

  expect(await stateOf(task)).toBe("submitted");
});

test("a repeat of a returned submission leaves its task returned", async () => {
  const task = await samsTask();
  const request = revisionOf(form, {});
  const { id } = await ok(sendBack(fran, await doTask(sam, task, request)));

  await doTask(sam, task, { ...request, id });

  expect(await stateOf(task)).toBe("returned");
});

test("supervisors and the author hear of a submission, of its file and of its review", async () => {
  const heard = [];
  onTestFinished(
    server.parts.live.subscribe(fran.org_id, {
      hear: (change) => heard.push(change),
      end() {},
    }),
  );
  const photo = newPhoto("photos");
  const { id } = await ok(
    send(sam, form, { photos: [photo.id] }, { files: [photo] }),
  );
  const change = {
    entity: "submission",
    id,
    roles: ["supervisor"],
    members: [sam.id],
  };
  const heardOfIt = () => heard.filter((change) => change.id === id);

  // Each is awaited, because equal changes in one batch are heard as one.
  await expect.poll(heardOfIt).toEqual([change]);
  await ok(upload(sam, photo));
  await expect.poll(heardOfIt).toEqual([change, change]);
  await ok(approve(fran, { id, revision: 1 }));
  await expect.poll(heardOfIt).toEqual([change, change, change]);
});
