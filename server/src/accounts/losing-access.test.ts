import { expect, onTestFinished, test } from "vitest";
import { newEmail, ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

const setActive = (admin, member, active) =>
  ok(admin.patch(`/members/${member.id}`, { active }));

/** Demotes `admin` after their request has been let in, and before it acts. */
async function demotedDuring(admin, request) {
  const { pool } = server.parts;
  const colleague = await pool.connect();
  onTestFinished(() => colleague.release(true));
  await colleague.query("begin");
  await colleague.query("select from organizations where id = $1 for update", [
    admin.org_id,
  ]);

  const reply = request();
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'";
  await expect.poll(async () => (await pool.query(waiting)).rowCount).toBe(1);

  await colleague.query(
    "update members set roles = '{operator}' where id = $1",
    [admin.id],
  );
  await colleague.query("commit");
  return reply;
}

test("a deactivated member's refresh token is told why it no longer works", async () => {
  const admin = await server.founder();
  const operator = await server.colleague(admin, ["operator"]);

  await setActive(admin, operator, false);

  expect(refusalOf(await server.refresh(operator.signIn))).toBe(
    "403 account_inactive",
  );
});

test("an invitation from before a deactivation does not let the member back in", async () => {
  const admin = await server.founder();
  const member = await server.colleague(admin, ["operator"]);
  await setActive(admin, member, false);
  await ok(
    admin.post("/invitations", { email: member.email, roles: ["admin"] }),
  );
  await setActive(admin, member, true);

  await setActive(admin, member, false);

  expect(refusalOf(await server.verify(member.email))).toBe(
    "403 account_inactive",
  );
});

test("a request under way cannot give a demoted admin the role back", async () => {
  const admin = await server.colleague(await server.founder(), ["admin"]);

  const reply = await demotedDuring(admin, () =>
    admin.patch(`/members/${admin.id}`, { roles: ["admin"] }),
  );

  expect(refusalOf(reply)).toBe("403 forbidden");
});

test("a request under way cannot invite anyone for a demoted admin", async () => {
  const admin = await server.colleague(await server.founder(), ["admin"]);

  const reply = await demotedDuring(admin, () =>
    admin.post("/invitations", { email: newEmail(), roles: ["admin"] }),
  );

  expect(refusalOf(reply)).toBe("403 forbidden");
});

test("an admin can sign a member out of every phone, and nobody else with them", async () => {
  const admin = await server.founder();
  const operator = await server.colleague(admin, ["operator"]);
  const secondPhone = await ok(server.verify(operator.email));

  await ok(admin.post(`/members/${operator.id}/sign-out`));

  expect(refusalOf(await server.refresh(operator.signIn))).toBe(
    "401 invalid_refresh_token",
  );
  expect(refusalOf(await server.refresh(secondPhone))).toBe(
    "401 invalid_refresh_token",
  );
  expect((await server.refresh(admin.signIn)).status).toBe(200);
});
