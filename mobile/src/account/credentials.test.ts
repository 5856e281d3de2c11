import { expect, test } from "vitest";
import { phoneOf } from "../../test/phone";
import { server } from "../../test/server";
import { nothing } from "@fieldwork/core/api/common";

test("a member stays signed in when the reply to a refresh is lost", async () => {
  const phone = await phoneOf(await server.founder());
  phone.network.intercept(async (_request, pass) => {
    await pass();
    throw new TypeError("Network request failed");
  });
  await phone.start();
  await phone.session.credentials.refresh().catch(() => {});
  phone.network.intercept(null);

  await phone.start();

  await expect(phone.session.credentials.refresh()).resolves.toBeUndefined();
});

test("a locked phone signs nobody out", async () => {
  const founder = await server.founder();
  const phone = await phoneOf(founder);
  phone.storage.locked = true;
  await phone.start();
  phone.storage.locked = false;

  await phone.runtime.syncInBackground();

  expect(phone.session.member.id).toBe(founder.id);
});

test("a request with a stale access token is sent again with a fresh one", async () => {
  const founder = await server.founder();
  const phone = await phoneOf({
    signIn: { ...founder.signIn, access_token: "stale" },
  });
  await phone.start();

  await expect(phone.session.api.get("/members", nothing)).resolves.toEqual({});
});

test("being refused for a missing role signs nobody out", async () => {
  const operator = await server.colleague(await server.founder(), ["operator"]);
  const phone = await phoneOf(operator);
  await phone.start();

  await expect(phone.session.api.get("/invitations", nothing)).rejects.toThrow(
    "This needs the admin role.",
  );
  expect(phone.session.member.id).toBe(operator.id);
});
