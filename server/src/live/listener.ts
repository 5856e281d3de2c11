import pg from "pg";
import type { Logger } from "pino";
import { loggable } from "../loggable";

const RECONNECT_MS = 1_000;

type Listening = {
  databaseUrl: string;
  channel: string;
  log: Logger;
  onPayload: (payload: string) => void;
  /** Whatever was sent while the connection was down is gone. */
  onReconnect: () => void;
};

/** Holds a LISTEN connection, and opens a new one whenever it is cut. */
export async function keepListening(
  listening: Listening,
): Promise<{ stop: () => Promise<void> }> {
  const { databaseUrl, channel, log, onPayload, onReconnect } = listening;
  let client: pg.Client;
  let retryTimer: NodeJS.Timeout | undefined;

  function logCut(error: unknown): void {
    log.warn(loggable(error), "live connection lost");
  }

  function retryLater(): void {
    retryTimer = setTimeout(
      () => void open().then(onReconnect, logCut),
      RECONNECT_MS,
    );
  }

  async function open(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on("notification", ({ payload }) => onPayload(payload ?? ""));
    client.on("error", logCut);
    // "end" follows a failed attempt to connect, too.
    client.on("end", retryLater);
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  await open();
  return {
    async stop() {
      clearTimeout(retryTimer);
      await client.off("end", retryLater).end();
    },
  };
}
