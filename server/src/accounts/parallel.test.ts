// Requests that come at the same moment, to two servers that share only a database.
import { afterAll, describe, expect, test } from "vitest";
import { makeReport } from "../../../core/test/reports";
import { peopleOf } from "../../../core/test/people";
import {
  newEmail,
  ok,
  publish,
  refusalOf,
  serverForFile,
} from "../../test/harness";
import { spend } from "../rate-limit";
import { startServer } from "../start-server";
import { INVITATIONS_PER_ORGANIZATION } from "./invitations";

const server = await serverForFile();
const secondServer = await startServer(server.parts);
afterAll(() => secondServer.stop());
const second = peopleOf({
  ...server,
  url: `http://127.0.0.1:${secondServer.port}`,
});

/** Sends `count` requests at once, half to each server. Counts the replies by status. */
async function atOnce(count, request) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, i) =>
      request([server, second][i % 2], i),
    ),
  );
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Asks for a new code, and guesses it wrongly. */
async function guessWrongly(email, count) {
  const code = await server.askForCode(email);
  const wrong = code === "000000" ? "111111" : "000000";
  return atOnce(count, (at) => at.redeem(email, wrong));
}

describe("a sign-in code", () => {
  test("is judged for five of many guesses", async () => {
    const email = newEmail();

    await guessWrongly(email, 18);

    const { rows } = await server.parts.pool.query(
      "select tries from sign_in_codes where email = $1",
      [email],
    );
    expect(rows).toEqual([{ tries: 5 }]);
    expect(refusalOf(await server.redeem(email, server.lastCode(email)))).toBe(
      "401 invalid_code",
    );
  });

  test("lets in one of several who enter it", async () => {
    const email = newEmail();
    const code = await server.askForCode(email);

    expect(await atOnce(4, (at) => at.redeem(email, code))).toEqual({
      200: 1,
      401: 3,
    });
  });

  test("is mailed ten times an hour to one address", async () => {
    const email = newEmail();

    const replies = await atOnce(14, (at) =>
      at.client().post("/auth/code", { email }),
    );

    expect(replies).toEqual({ 202: 10, 429: 4 });
    expect(server.mailsTo(email)).toHaveLength(10);
  });
});

describe("an address", () => {
  test("gets twenty wrong tries", async () => {
    expect(await guessWrongly(newEmail(), 50)).toEqual({ 401: 20, 429: 30 });
  });

  test.each([
    [9, 200],
    [10, 429],
  ])(
    "with 10 wrong tries at one code and %i at the next gets %i for a third",
    async (tries, status) => {
      const email = newEmail();
      await guessWrongly(email, 10);
      await guessWrongly(email, tries);

      expect((await server.verify(email)).status).toBe(status);
    },
  );

  test("that has used up its tries stays signed in on its phone", async () => {
    const founder = await server.founder();
    await guessWrongly(founder.email, 21);

    expect((await server.refresh(founder.signIn)).status).toBe(200);
  });

  test("founds one organization with one sign-up token", async () => {
    const { signup_token } = await ok(server.verify(newEmail()));
    const founding = {
      signup_token,
      name: "Acme",
      display_name: "Ana",
      time_zone: "UTC",
    };

    const replies = await atOnce(4, (at) =>
      at.client().post("/organizations", founding),
    );

    expect(replies).toEqual({ 200: 1, 409: 3 });
  });
});

test.each([{ roles: ["operator"] }, { active: false }])(
  "of two admins who give each other %o, one stays an active admin",
  async (change) => {
    const ana = await server.founder();
    const ben = await server.colleague(ana, ["admin"]);
    const witness = await server.colleague(ana, ["operator"]);

    await Promise.all([
      ana.patch(`/members/${ben.id}`, change),
      second.person(ben.signIn).patch(`/members/${ana.id}`, change),
    ]);

    const { items } = await ok(witness.get("/members"));
    expect(
      items.filter(({ active, roles }) => active && roles.includes("admin")),
    ).toHaveLength(1);
  },
);

test("no renewal outlives being signed out of every phone", async () => {
  const admin = await server.founder();
  const { id, signIn } = await server.colleague(admin, ["operator"]);

  await Promise.all([
    atOnce(20, () => second.refresh(signIn)),
    server
      .refresh(signIn)
      .then(() => ok(admin.post(`/members/${id}/sign-out`))),
  ]);

  const left = await server.parts.pool.query(
    "select from refresh_tokens where member_id = $1",
    [id],
  );
  expect(left.rowCount).toBe(0);
});

describe("in a day", () => {
  const invite = (at, admin, email) =>
    at
      .person(admin.signIn)
      .post("/invitations", { email, roles: ["operator"] });

  test("an organization invites one address ten times", async () => {
    const admin = await server.founder();
    const email = newEmail();

    expect(await atOnce(12, (at) => invite(at, admin, email))).toEqual({
      200: 10,
      429: 2,
    });
  });

  test("a member e-mails reports to 200 addresses", async () => {
    const founder = await server.founder();
    const version = await publish(founder, [
      { key: "note", label: "Note", type: "text" },
    ]);
    const { id } = await makeReport(founder, version, "csv");
    const to = Array.from({ length: 20 }, () => newEmail());

    const replies = await atOnce(12, (at) =>
      at.person(founder.signIn).post(`/reports/${id}/email`, { to }),
    );

    expect(replies).toEqual({ 202: 10, 429: 2 });
  });

  test("an organization sends 500 invitations", async () => {
    const admin = await server.founder();
    await spend(server.parts, INVITATIONS_PER_ORGANIZATION, admin.org_id, 490);

    expect(await atOnce(12, (at) => invite(at, admin, newEmail()))).toEqual({
      200: 10,
      429: 2,
    });
  });
});
