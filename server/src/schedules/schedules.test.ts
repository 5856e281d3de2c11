import { expect, test } from "vitest";
import { submit } from "../../../core/test/submissions";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, refusalOf, serverForFile } from "../../test/harness";
import { planSchedulesJob } from "./plan-job";

// The tests say when it runs. On its own it could come between two steps of one.
delete planSchedulesJob.cron;

const server = await serverForFile();

const weekly = (...weekdays) => ({ kind: "weekly", every: 1, weekdays });
const plan = () => planSchedulesJob.run(server.parts);

function setClock(instant) {
  server.clock.aheadMs = Date.parse(instant) - Date.now();
}

/** Made on Monday 20 March 2028. Rome's clocks go forward on the Sunday after. */
async function scheduled(details = {}) {
  setClock("2028-03-20T09:00:00Z");
  const team = await fieldTeam(server);
  const request = {
    ...team.assignment,
    repeat: weekly("FR"),
    starts_on: "2028-03-01",
    due_time: "17:00",
    ...details,
  };
  const { id } = await ok(team.supervisor.post("/schedules", request));
  const path = `/schedules/${id}`;

  const scene = {
    ...team,
    path,
    read: () => ok(scene.supervisor.get(path)),
    edit: (change) => ok(scene.supervisor.put(path, { ...request, ...change })),
    tasks: async () =>
      (await ok(scene.supervisor.get("/tasks?only=to_do"))).items,
    dueTimes: async () =>
      (await scene.tasks()).map((task) => task.due_at.slice(0, 16)),
    async timePassesUntil(instant) {
      setClock(instant);
      const { refresh_token } = scene.supervisor.signIn;
      scene.supervisor = server.person(
        await ok(server.client().post("/auth/refresh", { refresh_token })),
      );
    },
  };
  return scene;
}

test("a new schedule makes the coming week's tasks at once, and none in the past", async () => {
  const schedule = await scheduled();

  expect(await schedule.tasks()).toMatchObject([
    {
      due_at: "2028-03-24T16:00:00.000Z",
      assignee_name: "Olga Operator",
      site_label: "North yard",
    },
  ]);
});

test("today gets no task once its due time has passed", async () => {
  const schedule = await scheduled({ repeat: weekly("MO"), due_time: "08:00" });

  expect(await schedule.dueTimes()).toEqual(["2028-03-27T06:00"]);
});

test("the due time stays the same on the organization's clocks when they change", async () => {
  const schedule = await scheduled({ repeat: weekly("SA", "SU") });

  expect(await schedule.dueTimes()).toEqual([
    "2028-03-25T16:00",
    "2028-03-26T15:00",
  ]);
});

test("a due time that the clocks skip still gets its task", async () => {
  const schedule = await scheduled({ repeat: weekly("SU"), due_time: "02:30" });

  expect(await schedule.dueTimes()).toEqual(["2028-03-26T01:30"]);
});

test("each occurrence missed in downtime gets one task, however many plan at once", async () => {
  const schedule = await scheduled();
  await schedule.timePassesUntil("2028-04-03T09:00:00Z");

  await Promise.all([plan(), plan(), plan()]);

  expect(await schedule.dueTimes()).toEqual([
    "2028-03-24T16:00",
    "2028-03-31T15:00",
    "2028-04-07T15:00",
  ]);
});

test("a schedule tells its next due time before that task is made", async () => {
  const schedule = await scheduled({
    repeat: { kind: "monthly", every: 1, day: 31 },
  });

  expect(await schedule.tasks()).toEqual([]);
  expect((await schedule.read()).next_due_at).toBe("2028-03-31T15:00:00.000Z");
});

test("an occurrence that a supervisor cancelled is not made again", async () => {
  const schedule = await scheduled();
  const [task] = await schedule.tasks();
  await ok(schedule.supervisor.post(`/tasks/${task.id}/cancel`));

  await schedule.edit({ due_time: "12:00" });

  expect(await schedule.tasks()).toEqual([]);
});

test("an edit changes the upcoming task in place", async () => {
  const schedule = await scheduled();
  const [{ id }] = await schedule.tasks();

  await schedule.edit({
    assignee_id: schedule.supervisor.id,
    due_time: "12:00",
    site_label: "Dock",
  });

  expect(await schedule.tasks()).toMatchObject([
    {
      id,
      assignee_name: "Fran Founder",
      due_at: "2028-03-24T11:00:00.000Z",
      site_label: "Dock",
    },
  ]);
});

test("an edit does not undo the reassignment of one task", async () => {
  const schedule = await scheduled();
  const [task] = await schedule.tasks();
  await ok(
    schedule.supervisor.patch(`/tasks/${task.id}`, {
      assignee_id: schedule.supervisor.id,
    }),
  );

  await schedule.edit({ due_time: "12:00" });

  expect(await schedule.tasks()).toMatchObject([
    { assignee_name: "Fran Founder" },
  ]);
});

test("another weekday replaces the upcoming task", async () => {
  const schedule = await scheduled();

  await schedule.edit({ repeat: weekly("WE") });

  expect(await schedule.dueTimes()).toEqual(["2028-03-22T16:00"]);
});

test("pausing cancels upcoming tasks but not one that was started", async () => {
  const schedule = await scheduled({ repeat: weekly("WE", "FR") });
  const [wednesday] = await schedule.tasks();
  await ok(schedule.operator.post(`/tasks/${wednesday.id}/start`));

  await ok(schedule.supervisor.post(`${schedule.path}/pause`));

  expect(await schedule.dueTimes()).toEqual(["2028-03-22T16:00"]);
});

test("resuming at once brings the upcoming task back", async () => {
  const schedule = await scheduled();
  await ok(schedule.supervisor.post(`${schedule.path}/pause`));

  await ok(schedule.supervisor.post(`${schedule.path}/resume`));

  expect(await schedule.dueTimes()).toEqual(["2028-03-24T16:00"]);
});

test("resuming does not make up for the paused weeks", async () => {
  const schedule = await scheduled();
  await ok(schedule.supervisor.post(`${schedule.path}/pause`));
  await schedule.timePassesUntil("2028-04-10T09:00:00Z");

  await ok(schedule.supervisor.post(`${schedule.path}/resume`));

  expect(await schedule.dueTimes()).toEqual(["2028-04-14T15:00"]);
});

test("deleting a schedule cancels upcoming tasks and keeps an overdue one", async () => {
  const schedule = await scheduled({ repeat: weekly("WE", "FR") });
  await schedule.timePassesUntil("2028-03-23T09:00:00Z");

  await ok(schedule.supervisor.delete(schedule.path));

  expect(await schedule.dueTimes()).toEqual(["2028-03-22T16:00"]);
});

test("a deactivated assignee is shown, and the tasks keep coming", async () => {
  const schedule = await scheduled();
  await ok(
    schedule.supervisor.patch(`/members/${schedule.operator.id}`, {
      active: false,
    }),
  );
  await schedule.timePassesUntil("2028-03-27T09:00:00Z");

  await plan();

  expect((await schedule.read()).problem).toBe("assignee_unavailable");
  expect(await schedule.dueTimes()).toEqual([
    "2028-03-24T16:00",
    "2028-03-31T15:00",
  ]);
});

test("an archived template is shown, and stops the tasks", async () => {
  const schedule = await scheduled();
  await ok(
    schedule.supervisor.post(
      `/templates/${schedule.version.template_id}/archive`,
    ),
  );
  await schedule.timePassesUntil("2028-03-27T09:00:00Z");

  await plan();

  expect(await schedule.read()).toMatchObject({
    problem: "template_archived",
    next_due_at: null,
  });
  expect(await schedule.dueTimes()).toEqual(["2028-03-24T16:00"]);
});

test("days after the last one: no second task comes while the first is undone", async () => {
  const schedule = await scheduled({
    repeat: { kind: "after_done", every: 2 },
  });
  await schedule.timePassesUntil("2028-04-10T09:00:00Z");

  await plan();

  expect(await schedule.dueTimes()).toEqual(["2028-03-20T16:00"]);
});

test("days after the last one: one next task counts from the day it was done", async () => {
  const schedule = await scheduled({
    repeat: { kind: "after_done", every: 2 },
    starts_on: "2028-03-25",
  });
  const [first] = await schedule.tasks();
  const doneEarly = { task_id: first.id, submitted_at: "2028-03-20T09:00:00Z" };
  await submit(schedule.operator, schedule.version, {}, doneEarly);

  await Promise.all([plan(), plan()]);

  expect(await schedule.dueTimes()).toEqual(["2028-03-22T16:00"]);
});

test("only its own organization's supervisors reach a schedule", async () => {
  const { operator, path } = await scheduled();
  const stranger = await server.founder();

  expect(refusalOf(await operator.get(path))).toBe("403 forbidden");
  expect(refusalOf(await stranger.delete(path))).toBe("404 not_found");
});
