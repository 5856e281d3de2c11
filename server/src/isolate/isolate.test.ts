import { fork } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { isolated } from "./isolate";

const SCENE = new URL("../../test/isolate/", import.meta.url);

function runner(caps = {}) {
  return isolated({
    module: new URL("work.ts", SCENE),
    maxSeconds: 50,
    maxMegabytes: 300,
    atOnce: 1,
    ...caps,
  });
}

test("bytes reach the work and come back", async () => {
  const value = { bytes: new Uint8Array([1, 2, 3]) };

  expect(await runner()({ name: "echo", value })).toEqual(value);
});

test("a failure reaches its caller, and the next in the queue still runs", async () => {
  const run = runner();

  const failing = run({ name: "fail" });
  const waiting = run({ name: "echo", value: 7 });

  await expect(failing).rejects.toThrow("No such font");
  expect(await waiting).toBe(7);
});

test("work that never yields is stopped at its time cap", async () => {
  const work = runner({ maxSeconds: 1 })({ name: "spin" });

  await expect(work).rejects.toMatchObject({ cap: "time" });
});

test("memory outside the JavaScript heap counts toward the cap", async () => {
  const work = runner()({ name: "hoard" });

  await expect(work).rejects.toMatchObject({ cap: "memory" });
});

test("busy work ends when the server is killed", async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  const server = fork(new URL("parent.ts", SCENE), [listener.address().port], {
    execArgv: ["--import", "tsx"],
  });
  const [connection] = await once(listener, "connection");

  server.kill("SIGKILL");

  await expect.poll(() => connection.resume().destroyed).toBe(true);
});
