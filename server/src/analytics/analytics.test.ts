import { randomUUID } from "node:crypto";
import { addDays, dateIn, instantAt } from "@fieldwork/core/calendar";
import { beforeEach, expect, test } from "vitest";
import { sendBack } from "../../../core/test/submissions";
import { templateWith } from "../../test/analytics";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

const ROME = "Europe/Rome";
const TODAY = dateIn(new Date(), ROME);
const day = (offset) => addDays(TODAY, offset);
const at = (offset, time = "12:00") =>
  instantAt({ date: day(offset), time }, ROME);

function setClock(instant) {
  server.clock.aheadMs = Date.parse(instant) - Date.now();
}

// Or a run that passes midnight would count its days from two todays.
beforeEach(() => setClock(at(0)));

const PASS = { rail: "pass" };
const FAIL = { rail: "fail" };

async function railCheck() {
  const options = [
    { value: "pass", label: "Pass", score: 1 },
    { value: "fail", label: "Fail", score: 0, finding: true },
  ];
  const template = await templateWith(server, [
    { key: "rail", label: "Rail", type: "choice", options },
  ]);
  const { fran, id } = template;
  return {
    ...template,
    newSite: (name) => ok(fran.post("/sites", { name })),
    assign: (due_at) =>
      ok(
        fran.post("/tasks", {
          template_id: id,
          assignee_id: fran.id,
          site_label: "Yard",
          due_at,
        }),
      ),
    async raise(submitted_at, due_on) {
      const action = {
        id: randomUUID(),
        title: "Fix it",
        owner_id: fran.id,
        priority: "high",
        due_on,
      };
      setClock(submitted_at);
      await template.send(FAIL, {
        submitted_at,
        remarks: { rail: { action } },
      });
      setClock(at(0));
      return action;
    },
  };
}

test("a template without submissions has no score and no periods", async () => {
  const template = await railCheck();

  expect(await template.analytics()).toMatchObject({
    total: 0,
    score: null,
    timeline: { periods: [] },
  });
});

test("days begin and end in the organization's time zone", async () => {
  const template = await railCheck();
  await template.send(PASS, { submitted_at: at(-4, "23:59") });
  await template.send(PASS, { submitted_at: at(-3, "00:00") });
  await template.send(FAIL, { submitted_at: at(-3, "23:59") });
  await template.send(PASS, { submitted_at: at(-2, "00:00") });

  const { total, timeline, fields } = await template.analytics(
    `from=${day(-3)}&to=${day(-3)}`,
  );

  expect(total).toBe(2);
  expect(timeline.periods).toEqual([
    { start: day(-3), count: 2, score: { earned: 1, possible: 2 } },
  ]);
  expect(fields[0].answered).toBe(2);
});

test("a submission without a score does not lower the score", async () => {
  const template = await railCheck();
  await template.sendAll([PASS, {}]);

  expect((await template.analytics()).score).toEqual({
    earned: 1,
    possible: 1,
  });
});

test("a corrected submission counts once, as corrected", async () => {
  const template = await railCheck();
  const sent = await template.send(FAIL);
  await ok(sendBack(template.fran, sent));
  await template.send(PASS, { id: sent.id, revision: 2 });

  expect(await template.field("rail")).toMatchObject({
    answered: 1,
    findings: 0,
  });
});

test("each site has its own score", async () => {
  const template = await railCheck();
  await template.send(PASS, { site_id: (await template.newSite("Mill")).id });
  await template.send(FAIL, { site_id: (await template.newSite("Docks")).id });
  await template.send(PASS);

  expect((await template.analytics()).sites).toMatchObject([
    { name: "Docks", count: 1, score: { earned: 0, possible: 1 } },
    { name: "Mill", count: 1, score: { earned: 1, possible: 1 } },
  ]);
});

test("a site filter leaves out the submissions, tasks and actions of other places", async () => {
  const template = await railCheck();
  const mill = await template.newSite("Mill");
  await template.send(PASS, { site_id: mill.id });
  await template.raise(at(-1), day(5));
  await template.assign(at(-1));

  const { total, tasks, open_actions } = await template.analytics(
    `site_id=${mill.id}`,
  );

  expect(total).toBe(1);
  expect(tasks.overdue).toBe(0);
  expect(open_actions[0].count).toBe(0);
});

test.each([
  ["12:00", { on_time: 1, late: 0, overdue: 0 }],
  ["12:01", { on_time: 0, late: 1, overdue: 0 }],
])(
  "a task due at noon and done at %s counts as %o, however late it synced",
  async (time, tasks) => {
    const template = await railCheck();
    const task = await template.assign(at(-2));
    await template.send(PASS, { task_id: task.id, submitted_at: at(-2, time) });

    expect((await template.analytics()).tasks).toEqual(tasks);
  },
);

test("an overdue task counts, unlike a cancelled one and one that is not yet due", async () => {
  const template = await railCheck();
  await template.assign(at(-2));
  await template.assign(at(2));
  const cancelled = await template.assign(at(-2));
  await ok(template.fran.post(`/tasks/${cancelled.id}/cancel`));

  expect((await template.analytics()).tasks).toEqual({
    on_time: 0,
    late: 0,
    overdue: 1,
  });
});

test("the dates choose tasks by when they were due", async () => {
  const template = await railCheck();
  await Promise.all([at(-4), at(-3), at(-2)].map(template.assign));

  const { tasks } = await template.analytics(`from=${day(-3)}&to=${day(-3)}`);

  expect(tasks.overdue).toBe(1);
});

test("open actions are grouped by age, whatever the dates", async () => {
  const template = await railCheck();
  await template.raise(at(-7), day(5));
  await template.raise(at(-8), day(5));
  await template.raise(at(-90), day(-60));

  expect((await template.analytics(`from=${TODAY}`)).open_actions).toEqual([
    { min_days: 0, max_days: 7, count: 1, overdue: 0 },
    { min_days: 8, max_days: 14, count: 1, overdue: 0 },
    { min_days: 15, max_days: 30, count: 0, overdue: 0 },
    { min_days: 31, max_days: 60, count: 0, overdue: 0 },
    { min_days: 61, max_days: null, count: 1, overdue: 1 },
  ]);
});

test("a cancelled action is not open", async () => {
  const template = await railCheck();
  const { id } = await template.raise(at(-1), day(5));
  await ok(template.fran.post(`/actions/${id}/cancel`, { revision: 1 }));

  expect((await template.analytics()).open_actions[0].count).toBe(0);
});

test.each(["analytics", "pins"])("only supervisors read %s", async (route) => {
  const { fran, path } = await railCheck();
  const other = await server.colleague(fran, ["admin", "designer", "operator"]);

  expect(refusalOf(await other.get(`${path}/${route}`))).toBe("403 forbidden");
});

test.each(["analytics", "pins"])(
  "another organization's %s are not found",
  async (route) => {
    const { path } = await railCheck();
    const stranger = await server.founder();

    expect(refusalOf(await stranger.get(`${path}/${route}`))).toBe(
      "404 not_found",
    );
  },
);
