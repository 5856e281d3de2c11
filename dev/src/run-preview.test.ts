import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { firstOfTwoFreePorts, runDev } from "../test/preview";

/** Takes a port, and hangs up on whoever calls. */
async function occupy(port) {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(port, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

test("a busy port gets one sentence that says what to set", async () => {
  const port = await firstOfTwoFreePorts();
  await occupy(port + 1);

  const dev = runDev({ PORT: port });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toBe(
    `Port ${port + 1} is not free: stop what uses it, or set PORT to the first of two free ports.\n`,
  );
});

test("a database that does not answer gets one sentence that says what to set", async () => {
  const dev = runDev({
    PORT: await firstOfTwoFreePorts(),
    DATABASE_URL: `postgres://postgres@127.0.0.1:${await occupy(0)}/fieldwork`,
  });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toBe(
    "PostgreSQL does not answer: start it, or set DATABASE_URL, as in postgres://USER:PASSWORD@127.0.0.1:5432/fieldwork.\n",
  );
});
