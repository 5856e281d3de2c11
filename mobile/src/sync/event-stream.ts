import {
  liveEvent,
  type LiveEvent,
  HEARTBEAT_MS,
} from "@fieldwork/core/api/events";
import { createParser } from "eventsource-parser";
import type { Credentials } from "../account/credentials";
import { TIMEOUT_MS } from "../api/http";
import type { Device } from "../device/device";

/** A dead line gives no error, so two missed heartbeats count as one. */
const SILENCE_MS = 2 * HEARTBEAT_MS + TIMEOUT_MS;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

export type StreamListener = {
  /** Whatever changed before this moment was not heard. */
  onOpen: (isReconnect: boolean) => void;
  onEvent: (event: LiveEvent) => void;
};

/** Listens to the server's live stream, reconnecting for as long as it takes. Gives the way to stop. */
export function keepListening(
  device: Device,
  credentials: Credentials,
  listener: StreamListener,
): () => void {
  let line = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function after(ms: number, act: () => void): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(act, ms);
  }

  const parser = createParser({
    onEvent({ data }) {
      // A newer server may name entities that this app has never heard of.
      const event = liveEvent.safeParse(JSON.parse(data));
      if (event.success && !isStopped) listener.onEvent(event.data);
    },
  });

  async function listen(): Promise<void> {
    after(TIMEOUT_MS, () => line.abort());
    const { status, headers, body } = await device.fetch(
      `${device.serverUrl}/events`,
      {
        method: "GET",
        headers: {
          accept: "text/event-stream",
          authorization: `Bearer ${credentials.accessToken()}`,
        },
        signal: line.signal,
      },
    );
    if (status === 401 || status === 403) return credentials.refresh();
    const isStream = headers
      .get("content-type")
      ?.startsWith("text/event-stream");
    if (!body || !isStream || isStopped) return;

    listener.onOpen(failures > 0);
    failures = 0;
    parser.reset();
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (;;) {
      after(SILENCE_MS, () => line.abort());
      const { done, value } = await reader.read();
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    line = new AbortController();
    await Promise.allSettled([listen()]);
    line.abort();
    // Spread out, so that a restarted server is not met by every phone at once.
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    after((waitMs * (1 + Math.random())) / 2, () => void connect());
  }

  void connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    line.abort();
  };
}
