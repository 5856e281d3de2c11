import { ok, serverForFile } from "@fieldwork/server/test/harness";
import { beforeAll, expect, test } from "vitest";
import { hasDemo, seedDemo } from "./seed";

const SEED_TIMEOUT_MS = 180_000;

const server = await serverForFile();
const unseeded = await serverForFile();

beforeAll(() => seedDemo(server.parts), SEED_TIMEOUT_MS);

async function supervisorReads(path) {
  const supervisor = server.person(
    await ok(server.verify("supervisor@example.com")),
  );
  const { items } = await ok(supervisor.get(path));
  return items;
}

test.each(["admin", "designer", "supervisor", "operator"])(
  "the demo's %s signs in with that role alone",
  async (role) => {
    const { member } = await ok(server.verify(`${role}@example.com`));

    expect(member.roles).toEqual([role]);
  },
);

test("the demo has tasks in every state", async () => {
  const tasks = await supervisorReads("/tasks?limit=200");

  expect(new Set(tasks.map(({ state }) => state))).toEqual(
    new Set([
      "open",
      "in_progress",
      "submitted",
      "returned",
      "approved",
      "cancelled",
    ]),
  );
});

test("the demo has overdue tasks", async () => {
  expect(await supervisorReads("/tasks?only=overdue&state=open")).toHaveLength(
    2,
  );
});

test("the demo has a corrective action at each step", async () => {
  const actions = await supervisorReads("/actions");

  expect(new Set(actions.map(({ state }) => state))).toEqual(
    new Set(["open", "completed", "verified"]),
  );
  expect(actions.filter((action) => action.reopen_comment)).toHaveLength(1);
});

test("every photo of the demo has arrived", async () => {
  const submissions = await supervisorReads("/submissions?limit=200");

  expect(submissions.length).toBeGreaterThan(100);
  expect(
    submissions.filter((one) => one.media_received < one.media_declared),
  ).toEqual([]);
});

test("a finished demo is not seeded again", async () => {
  expect(await hasDemo(server.parts)).toBe(true);
});

test("a demo that was cut short does not count as seeded", async () => {
  const noStorage = { ...unseeded.parts, mediaStore: undefined };

  await expect(seedDemo(noStorage)).rejects.toThrow("PUT /media/");

  expect(await hasDemo(unseeded.parts)).toBe(false);
});
