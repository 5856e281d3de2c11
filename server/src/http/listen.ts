import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import type { PublicEnv } from "./env";

const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;
/** With Node's 5 s, a proxy or a busy client can reuse a connection just as it is closed. */
const KEEP_ALIVE_MS = 120_000;

type Listener = { port: number; close: () => Promise<void> };

export async function listen(
  app: Hono<PublicEnv>,
  host: string,
  port: number,
): Promise<Listener> {
  const handle = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    (request, response) => void handle(request, response),
  );
  await once(server.listen(port, host), "listening");

  async function close(): Promise<void> {
    // Node closes the connections that are idle now, but not those that become so.
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      IDLE_SWEEP_MS,
    );
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    );
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
