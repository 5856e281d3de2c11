import { afterAll, afterEach, expect, test, vi } from "vitest";
import { submit } from "../../../core/test/submissions";
import {
  MINUTE_MS,
  ok,
  publish,
  refusalOf,
  serverForFile,
} from "../../test/harness";
import { listenAt } from "../../test/live-stream";
import { startServer } from "../start-server";
import { openEventStream } from "./event-stream";

const server = await serverForFile();
const secondProcess = await startServer(server.parts);
afterAll(() => secondProcess.stop());
afterEach(() => vi.useRealTimers());

const listen = (member, url = server.url) => listenAt(url, member);

async function team() {
  const admin = await server.founder();
  const version = await publish(admin, [
    { key: "n", label: "N", type: "text" },
  ]);
  return {
    admin,
    join: (...roles) => server.colleague(admin, roles),
    submitAs: (author) => submit(author, version, {}),
  };
}

test("the stream needs a token", async () => {
  expect(refusalOf(await server.client().get("/events"))).toBe(
    "401 unauthorized",
  );
});

test("an event names the entity and its id, and nothing else", async () => {
  const { admin, submitAs } = await team();
  const stream = await listen(admin);

  const { id } = await submitAs(admin);

  await expect
    .poll(() => stream.text)
    .toContain(`data: {"entity":"submission","id":"${id}"}\n\n`);
});

test("a change made through one process is heard on another", async () => {
  const { admin, join, submitAs } = await team();
  const stream = await listen(
    await join("supervisor"),
    `http://127.0.0.1:${secondProcess.port}`,
  );

  const { id } = await submitAs(admin);

  await expect.poll(() => stream.idsOf("submission")).toEqual([id]);
});

test("an operator hears of their own submissions, and not of a colleague's", async () => {
  const { admin, join, submitAs } = await team();
  const operator = await join("operator");
  const stream = await listen(operator);

  await submitAs(admin);
  const own = await submitAs(operator);

  await expect.poll(() => stream.idsOf("submission")).toEqual([own.id]);
});

test("nobody hears of another organization", async () => {
  const [ours, theirs] = [await team(), await team()];
  const stream = await listen(ours.admin);

  await theirs.submitAs(theirs.admin);
  const own = await ours.submitAs(ours.admin);

  await expect.poll(() => stream.idsOf("submission")).toEqual([own.id]);
});

test("a role taken away holds at once on a stream open on another process", async () => {
  const { admin, join, submitAs } = await team();
  const member = await join("supervisor", "operator");
  const stream = await listen(member, `http://127.0.0.1:${secondProcess.port}`);

  await ok(admin.patch(`/members/${member.id}`, { roles: ["operator"] }));
  await submitAs(admin);
  const own = await submitAs(member);

  await expect.poll(() => stream.idsOf("submission")).toEqual([own.id]);
});

test("a role that is given holds at once on an open stream", async () => {
  const { admin, join, submitAs } = await team();
  const member = await join("operator");
  const stream = await listen(member);

  await ok(admin.patch(`/members/${member.id}`, { roles: ["supervisor"] }));
  const { id } = await submitAs(admin);

  await expect.poll(() => stream.idsOf("submission")).toEqual([id]);
});

test("deactivating a member ends their stream", async () => {
  const { admin, join } = await team();
  const member = await join("supervisor");
  const stream = await listen(member);

  await ok(admin.patch(`/members/${member.id}`, { active: false }));

  await expect.poll(() => stream.isOpen).toBe(false);
});

test("a stream whose token has expired ends without another word", async () => {
  const { admin } = await team();
  const stream = await listen(admin);

  server.clock.aheadMs = 16 * MINUTE_MS;
  server.parts.live.announce(admin.org_id, {
    entity: "task",
    id: "late",
    roles: ["admin"],
  });

  await expect.poll(() => stream.isOpen).toBe(false);
  expect(stream.idsOf("task")).toEqual([]);
});

test("streams end when changes may have been missed, so that phones fetch again", async () => {
  const stream = await listen(await server.founder());

  await server.parts.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen changes'",
  );

  await expect.poll(() => stream.isOpen).toBe(false);
});

test("a quiet stream has a heartbeat until its token expires", async () => {
  const admin = await server.founder();
  vi.useFakeTimers({ toFake: ["setTimeout", "setInterval"] });
  const stream = openEventStream(
    server.parts,
    admin,
    new Date(Date.now() + 50_000),
  );

  vi.advanceTimersByTime(50_000);

  expect(await new Response(stream).text()).toBe(
    ": subscribed\n\n: heartbeat\n\n: heartbeat\n\n",
  );
});

test("a reader who does not keep up is cut off", async () => {
  const admin = await server.founder();
  const unread = openEventStream(
    server.parts,
    admin,
    new Date(Date.now() + 15 * MINUTE_MS),
  );
  const witness = await listen(await server.colleague(admin, ["designer"]));
  const announce = (role) =>
    server.parts.live.announce(admin.org_id, {
      entity: "task",
      id: crypto.randomUUID(),
      roles: [role],
    });

  Array.from({ length: 6_000 }, () => announce("admin"));
  announce("designer");
  await expect.poll(() => witness.idsOf("task")).toHaveLength(1);

  expect((await new Response(unread).text()).match(/\n\n/g)).toHaveLength(
    5_000,
  );
});
