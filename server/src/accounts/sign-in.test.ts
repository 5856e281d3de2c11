import { describe, expect, test } from "vitest";
import {
  DAY_MS,
  MINUTE_MS,
  newEmail,
  ok,
  refusalOf,
  serverForFile,
} from "../../test/harness";

const server = await serverForFile();
const anyone = server.client();

const otherThan = (code) => (code === "000000" ? "111111" : "000000");
const repeat = (times, request) =>
  Promise.all(Array.from({ length: times }, request));

describe("a sign-in code", () => {
  test("makes a stranger a newcomer", async () => {
    const { body } = await server.verify(newEmail());

    expect(body).toMatchObject({ status: "new", invitations: [] });
  });

  test("signs a member in, however the address is typed", async () => {
    const founder = await server.founder();
    const code = await server.askForCode(founder.email);

    const { body } = await server.redeem(
      ` ${founder.email.toUpperCase()} `,
      code,
    );

    expect(body).toMatchObject({
      status: "signed_in",
      member: { id: founder.id },
    });
  });

  test("works once", async () => {
    const email = newEmail();
    const code = await server.askForCode(email);
    await ok(server.redeem(email, code));

    expect(refusalOf(await server.redeem(email, code))).toBe(
      "401 invalid_code",
    );
  });

  test("expires after ten minutes", async () => {
    const email = newEmail();
    const code = await server.askForCode(email);
    server.clock.aheadMs = 10 * MINUTE_MS;

    expect(refusalOf(await server.redeem(email, code))).toBe(
      "401 invalid_code",
    );
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("after %i wrong tries answers %i", async (tries, status) => {
    const email = newEmail();
    const code = await server.askForCode(email);
    await repeat(tries, () => server.redeem(email, otherThan(code)));

    expect((await server.redeem(email, code)).status).toBe(status);
  });

  test("is sent at most ten times an hour to one address", async () => {
    const email = newEmail();
    await repeat(10, () => server.askForCode(email));

    expect(refusalOf(await anyone.post("/auth/code", { email }))).toBe(
      "429 too_many_requests",
    );
  });
});

describe("founding an organization", () => {
  test("gives the founder every role", async () => {
    const founder = await server.founder();

    expect(founder.roles).toEqual([
      "admin",
      "designer",
      "supervisor",
      "operator",
    ]);
  });

  test("refuses an unknown time zone", async () => {
    await expect(server.founder({ time_zone: "Mars/Olympus" })).rejects.toThrow(
      "Name a time zone",
    );
  });

  test("cannot be done twice with one sign-up token", async () => {
    const { signup_token } = await ok(server.verify(newEmail()));
    const founding = {
      signup_token,
      name: "Acme",
      display_name: "Ana",
      time_zone: "UTC",
    };
    await ok(anyone.post("/organizations", founding));

    expect(refusalOf(await anyone.post("/organizations", founding))).toBe(
      "409 already_member",
    );
  });
});

describe("tokens", () => {
  test("an access token lasts fifteen minutes", async () => {
    const founder = await server.founder();
    server.clock.aheadMs = 15 * MINUTE_MS;

    expect(refusalOf(await founder.get("/members"))).toBe("401 unauthorized");
  });

  test("a refresh token still works when the reply to its first use was lost", async () => {
    const { signIn } = await server.founder();
    await server.refresh(signIn);

    expect((await server.refresh(signIn)).body.status).toBe("signed_in");
  });

  test("a refresh token ends when its successor is used", async () => {
    const { signIn } = await server.founder();
    await ok(server.refresh(await ok(server.refresh(signIn))));

    expect(refusalOf(await server.refresh(signIn))).toBe(
      "401 invalid_refresh_token",
    );
  });

  test("a refresh token ends after 90 days unused", async () => {
    const { signIn } = await server.founder();
    server.clock.aheadMs = 90 * DAY_MS;

    expect(refusalOf(await server.refresh(signIn))).toBe(
      "401 invalid_refresh_token",
    );
  });

  test("signing out ends the refresh token and the one before it", async () => {
    const { signIn } = await server.founder();
    const { refresh_token } = await ok(server.refresh(signIn));
    await ok(anyone.post("/auth/sign-out", { refresh_token }));

    expect(refusalOf(await server.refresh(signIn))).toBe(
      "401 invalid_refresh_token",
    );
  });
});
