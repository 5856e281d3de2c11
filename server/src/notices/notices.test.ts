import { expect, test } from "vitest";
import { handOver, reopen, safetyTeam } from "../../../core/test/actions";
import { sendBack, submit } from "../../../core/test/submissions";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, serverForFile } from "../../test/harness";
import { subjectsTo, toldTo } from "../../test/notices";
import { sendNoticesJob } from "./send-job";

// The tests say when it runs. On its own it could come between two steps of one.
delete sendNoticesJob.cron;

const server = await serverForFile();
const sendNotices = () => sendNoticesJob.run(server.parts);

async function newsOf(member) {
  await sendNotices();
  return subjectsTo(server, member);
}

test("an assignee is told of a new task once, though two processes look at once", async () => {
  const { operator, assign } = await fieldTeam(server);
  await assign();

  await Promise.all([sendNotices(), sendNotices()]);

  expect(await newsOf(operator)).toEqual([
    "New task: Scaffold check at North yard",
  ]);
});

test("a mail's link leads to a page that opens the app there", async () => {
  const { operator, assign } = await fieldTeam(server);
  const task = await assign();
  await sendNotices();
  const [mail] = await toldTo(server, operator);

  const page = await fetch(mail.text.match(/http\S+/)[0]);

  expect(mail.text).toContain("due 1 March 2099, 17:00");
  expect(await page.text()).toContain(`href="fieldwork://tasks/${task.id}"`);
});

test("whoever a task is handed to is told", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const task = await assign({ assignee_id: supervisor.id });

  await ok(supervisor.patch(`/tasks/${task.id}`, { assignee_id: operator.id }));

  expect(await newsOf(operator)).toHaveLength(1);
});

test("a daily schedule tells of its first task only", async () => {
  const { inspector, schedule } = await safetyTeam(server);

  await schedule({ kind: "daily", every: 1 });

  expect(await newsOf(inspector)).toEqual([
    "New task: Scaffold inspection at North yard",
  ]);
});

test("whoever covers two days of a daily schedule is told of both", async () => {
  const { supervisor, schedule } = await safetyTeam(server);
  const cover = await server.colleague(supervisor, ["operator"]);
  await schedule({ kind: "daily", every: 1 });
  const [first, second] = (await ok(supervisor.get("/tasks"))).items;

  await ok(supervisor.patch(`/tasks/${first.id}`, { assignee_id: cover.id }));
  await ok(supervisor.patch(`/tasks/${second.id}`, { assignee_id: cover.id }));

  expect(await newsOf(cover)).toEqual(["2 new tasks"]);
});

test("a finding reaches the supervisor, and its action the owner", async () => {
  const { supervisor, inspector, owner, raise } = await safetyTeam(server);

  await raise();

  expect(await newsOf(supervisor)).toEqual([
    "Findings: Scaffold inspection at North yard",
  ]);
  expect(await newsOf(owner)).toEqual([
    "Action for you: Refit the rail at North yard",
  ]);
  expect(await newsOf(inspector)).toEqual([]);
});

test("a submission without findings tells nobody", async () => {
  const { supervisor, inspector, version } = await safetyTeam(server);

  await submit(inspector, version, { rails: "pass" });

  expect(await newsOf(supervisor)).toEqual([]);
});

test("nobody is told of their own doing", async () => {
  const { supervisor, version, newAction } = await safetyTeam(server);
  const remarks = { rails: { action: newAction({ owner_id: supervisor.id }) } };

  await submit(supervisor, version, { rails: "fail" }, { remarks });

  expect(await newsOf(supervisor)).toEqual([]);
});

test("actions that come together make one mail", async () => {
  const { inspector, owner, version, newAction } = await safetyTeam(server);
  const remarks = {
    tag: { action: newAction() },
    rails: { action: newAction() },
  };

  await submit(inspector, version, { rails: "fail" }, { remarks });

  expect(await newsOf(owner)).toEqual(["2 actions for you"]);
});

test("whoever an action is handed to is told", async () => {
  const { supervisor, inspector, raise } = await safetyTeam(server);

  await ok(handOver(supervisor, await raise(), inspector));

  expect(await newsOf(inspector)).toHaveLength(1);
});

test("an owner is told why an action was reopened", async () => {
  const { supervisor, owner, raiseAndComplete } = await safetyTeam(server);

  await ok(reopen(supervisor, await raiseAndComplete()));
  await sendNotices();

  expect((await toldTo(server, owner)).at(-1).text).toContain(
    "Reopened: Still loose",
  );
});

test("an author is told of a return, with the comment", async () => {
  const { supervisor, operator, version } = await fieldTeam(server);

  await ok(
    sendBack(supervisor, await submit(operator, version, {}), "Which rail?"),
  );
  await sendNotices();

  expect(await toldTo(server, operator)).toMatchObject([
    {
      subject: "Returned to you: Scaffold check",
      text: expect.stringContaining("Which rail?"),
    },
  ]);
});

test("a member who turns one kind off still gets the others", async () => {
  const { supervisor, raise } = await safetyTeam(server);
  await ok(supervisor.patch("/notice-settings", { findings: false }));

  await raise({ owner_id: supervisor.id });

  expect(await newsOf(supervisor)).toEqual([
    "Action for you: Refit the rail at North yard",
  ]);
});

test("a kind can be turned on again", async () => {
  const member = await server.founder();
  await ok(member.patch("/notice-settings", { task: false, overdue: false }));

  await ok(member.patch("/notice-settings", { task: true }));

  expect(await ok(member.get("/notice-settings"))).toMatchObject({
    task: true,
    overdue: false,
  });
});

test("a deactivated member is told nothing", async () => {
  const { supervisor, owner, raise } = await safetyTeam(server);
  await ok(supervisor.patch(`/members/${owner.id}`, { active: false }));

  await raise();

  expect(await newsOf(owner)).toEqual([]);
});
