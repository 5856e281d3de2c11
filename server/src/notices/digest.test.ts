import { expect, test } from "vitest";
import { safetyTeam } from "../../../core/test/actions";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, serverForFile } from "../../test/harness";
import { subjectsTo, toldTo } from "../../test/notices";
import { sendDigestsJob } from "./digest-job";

// The organizations are in Rome, and their work is due on 1 March 2099.
const server = await serverForFile();

function runAt(instant) {
  return sendDigestsJob.run({ ...server.parts, now: () => new Date(instant) });
}

async function operatorWithTask() {
  const { operator, assign } = await fieldTeam(server);
  await assign();
  return operator;
}

test("owners hear of their own overdue actions, and supervisors of the team's", async () => {
  const { supervisor, inspector, owner, raise } = await safetyTeam(server);
  await raise();
  await raise({ owner_id: supervisor.id });
  await raise({ owner_id: inspector.id, due_on: "2099-03-02" });

  await runAt("2099-03-02T07:00:00+01:00");

  expect(await subjectsTo(server, owner)).toEqual(["Overdue: 1 action"]);
  expect(await subjectsTo(server, supervisor)).toEqual(["Overdue: 2 actions"]);
  expect(await subjectsTo(server, inspector)).toEqual([]);
});

test.each([
  ["before seven in winter", "2099-03-28T05:55:00Z", []],
  [
    "at seven on the first day of summer time",
    "2099-03-29T05:00:00Z",
    ["Overdue: 1 task"],
  ],
])(
  "the digest goes by the organization's clocks %s",
  async (_, instant, subjects) => {
    const operator = await operatorWithTask();

    await runAt(instant);

    expect(await subjectsTo(server, operator)).toEqual(subjects);
  },
);

test("a day has one digest, however many processes look and however often", async () => {
  const operator = await operatorWithTask();

  await Promise.all([
    runAt("2099-03-02T06:00:00Z"),
    runAt("2099-03-02T06:00:00Z"),
  ]);
  await runAt("2099-03-02T22:55:00Z");

  expect(await toldTo(server, operator)).toHaveLength(1);
});

test("after days of downtime one digest goes, also in the afternoon", async () => {
  const operator = await operatorWithTask();
  await runAt("2099-03-02T06:00:00Z");

  await runAt("2099-03-06T15:00:00Z");
  await runAt("2099-03-06T15:05:00Z");

  expect(await toldTo(server, operator)).toHaveLength(2);
});

test("a member who turned the digest off gets none", async () => {
  const operator = await operatorWithTask();
  await ok(operator.patch("/notice-settings", { overdue: false }));

  await runAt("2099-03-02T06:00:00Z");

  expect(await toldTo(server, operator)).toEqual([]);
});
