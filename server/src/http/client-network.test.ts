import { afterAll, beforeAll, expect, test } from "vitest";
import { peopleOf } from "../../../core/test/people";
import { newEmail, serverForFile } from "../../test/harness";
import { startServer } from "../start-server";

const behindOne = await serverForFile({ TRUSTED_PROXIES: "1" });
const behindTwo = await anotherServer({ TRUSTED_PROXIES: 2 });
const direct = await anotherServer({ TRUSTED_PROXIES: 0 });

/** On the same database. */
async function anotherServer(changes) {
  const { parts } = behindOne;
  const running = await startServer({
    ...parts,
    settings: { ...parts.settings, ...changes },
  });
  afterAll(() => running.stop());
  return peopleOf({ ...behindOne, url: `http://127.0.0.1:${running.port}` });
}

async function askForCode(server, forwardedFor, email = newEmail()) {
  const headers = { "x-forwarded-for": forwardedFor };
  return (await server.client().post("/auth/code", { email }, headers)).status;
}

/** All for one address, so that few are mailed. The network is charged for each. */
async function askManyTimes(count, server, forwardedFor) {
  const email = newEmail();
  for (let i = 0; i < count; i++) await askForCode(server, forwardedFor, email);
}

beforeAll(async () => {
  await askManyTimes(300, behindOne, "203.0.113.7");
  await askManyTimes(300, behindOne, "2001:db8:0:1::7");
});

test("a network gets 300 codes an hour", async () => {
  await askManyTimes(299, behindOne, "192.0.2.1");

  expect(await askForCode(behindOne, "192.0.2.1")).toBe(202);
  expect(await askForCode(behindOne, "192.0.2.1")).toBe(429);
});

test.each([
  ["with a port", "203.0.113.7:5120"],
  ["written as IPv6", "::ffff:203.0.113.7"],
  ["after an address that the client made up", "198.51.100.1, 203.0.113.7"],
  ["elsewhere in its IPv6 subnet", "2001:DB8:0:1:a:b:c:d"],
  ["in brackets", "[2001:db8:0:1::7]:5120"],
])("a network that has had its codes is known %s", async (_, forwardedFor) => {
  expect(await askForCode(behindOne, forwardedFor)).toBe(429);
});

test.each([
  "203.0.113.8",
  "::ffff:203.0.113.9",
  "2001:db8:0:2::7",
  "203.0.113.7, 198.51.100.1",
])("%s is another network", async (forwardedFor) => {
  expect(await askForCode(behindOne, forwardedFor)).toBe(202);
});

test("another server, behind two proxies, goes by what the outer one saw", async () => {
  expect(await askForCode(behindTwo, "203.0.113.7, 198.51.100.1")).toBe(429);
});

test("with no trusted proxy, X-Forwarded-For counts for nothing", async () => {
  await askManyTimes(300, direct, "198.51.100.2");

  expect(await askForCode(direct, "198.51.100.3")).toBe(429);
});
