import { once } from "node:events";
import { createServer } from "node:net";

const DEFAULT_PORT = 3000;
/** Metro takes the port after the server's. */
const HIGHEST_PORT = 65_534;

export function serverPort(setting: string | undefined): number {
  const port = setting ? Number(setting) : DEFAULT_PORT;
  if (Number.isInteger(port) && port >= 1 && port <= HIGHEST_PORT) return port;
  throw new Error(`PORT must be a whole number from 1 to ${HIGHEST_PORT}.`);
}

export async function isPortFree(host: string, port: number): Promise<boolean> {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), "listening");
  } catch {
    return false;
  }
  await once(probe.close(), "close");
  return true;
}

export async function requireFreePort(
  host: string,
  port: number,
): Promise<void> {
  if (await isPortFree(host, port)) return;
  throw new Error(
    `Port ${port} is not free: stop what uses it, or set PORT to the first of two free ports.`,
  );
}
