import { describe, expect, test } from "vitest";
import { newEmail, ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

const invite = (admin, email = newEmail()) =>
  ok(admin.post("/invitations", { email, roles: ["operator"] }));
const deactivate = (admin, member) =>
  ok(admin.patch(`/members/${member.id}`, { active: false }));

describe("an invitation", () => {
  test("is mailed with its join link", async () => {
    const invitation = await invite(await server.founder());

    await expect
      .poll(() => server.mailsTo(invitation.email)[0]?.text)
      .toContain(invitation.join_url);
  });

  test("has a join page that opens the app", async () => {
    const invitation = await invite(await server.founder());

    const page = await fetch(invitation.join_url);

    expect(await page.text()).toContain(
      `href="fieldwork://join/${invitation.id}"`,
    );
  });

  test("can be sent again", async () => {
    const admin = await server.founder();
    const invitation = await invite(admin);

    await ok(admin.post(`/invitations/${invitation.id}/resend`));

    await expect.poll(() => server.mailsTo(invitation.email)).toHaveLength(2);
  });

  test("is no longer offered once withdrawn", async () => {
    const admin = await server.founder();
    const invitation = await invite(admin);

    await ok(admin.delete(`/invitations/${invitation.id}`));

    expect((await server.verify(invitation.email)).body.invitations).toEqual(
      [],
    );
  });

  test("cannot be accepted from another address", async () => {
    const invitation = await invite(await server.founder());
    const { signup_token } = await ok(server.verify(newEmail()));

    const reply = await server
      .client()
      .post(`/invitations/${invitation.id}/accept`, {
        signup_token,
        display_name: "Eve",
      });

    expect(refusalOf(reply)).toBe("404 not_found");
  });

  test("explains itself to someone who is active elsewhere", async () => {
    const elsewhere = await server.founder();

    await invite(await server.founder(), elsewhere.email);

    await expect
      .poll(() => server.mailsTo(elsewhere.email).at(-1).text)
      .toContain("already belongs to another organization");
  });

  test("gives a former member the same record back", async () => {
    const admin = await server.founder();
    const former = await server.colleague(admin, ["operator"]);
    await deactivate(admin, former);

    const returned = await server.colleague(admin, ["designer"], {
      email: former.email,
    });

    expect(returned).toMatchObject({ id: former.id, roles: ["designer"] });
  });
});

describe("members", () => {
  test("a deactivation holds on the very next request", async () => {
    const admin = await server.founder();
    const operator = await server.colleague(admin, ["operator"]);

    await deactivate(admin, operator);

    expect(refusalOf(await operator.get("/members"))).toBe(
      "403 account_inactive",
    );
  });

  test("a deactivated member cannot sign in", async () => {
    const admin = await server.founder();
    const operator = await server.colleague(admin, ["operator"]);
    await deactivate(admin, operator);

    expect(refusalOf(await server.verify(operator.email))).toBe(
      "403 account_inactive",
    );
  });

  test("a new role holds without a new token", async () => {
    const admin = await server.founder();
    const operator = await server.colleague(admin, ["operator"]);

    await ok(admin.patch(`/members/${operator.id}`, { roles: ["admin"] }));

    expect((await operator.get("/invitations")).status).toBe(200);
  });

  test.each([{ active: false }, { roles: ["operator"] }])(
    "the last admin cannot become %o",
    async (change) => {
      const admin = await server.founder();

      expect(refusalOf(await admin.patch(`/members/${admin.id}`, change))).toBe(
        "409 last_admin",
      );
    },
  );

  test("only admins are told colleagues' addresses", async () => {
    const operator = await server.colleague(await server.founder(), [
      "operator",
    ]);

    const { items } = await ok(operator.get("/members"));

    expect(items.map((member) => member.email)).toEqual([undefined, undefined]);
  });

  test("the list continues from its cursor", async () => {
    const admin = await server.founder();
    const operator = await server.colleague(admin, ["operator"]);

    const first = await ok(admin.get("/members?limit=1"));
    const second = await ok(
      admin.get(`/members?limit=1&cursor=${first.next_cursor}`),
    );

    expect([first.items[0].id, second.items[0].id]).toEqual(
      [admin.id, operator.id].sort(),
    );
    expect(second.next_cursor).toBeNull();
  });
});

describe("leaving an organization", () => {
  test("makes its only member a newcomer again", async () => {
    const founder = await server.founder();

    await ok(founder.post("/organization/leave"));

    expect((await server.verify(founder.email)).body.status).toBe("new");
  });

  test("is refused when it has other members", async () => {
    const founder = await server.founder();
    await server.colleague(founder, ["admin"]);

    expect(refusalOf(await founder.post("/organization/leave"))).toBe(
      "409 conflict",
    );
  });
});
