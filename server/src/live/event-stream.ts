import type { Member } from "@fieldwork/core/api/accounts";
import { HEARTBEAT_MS } from "@fieldwork/core/api/events";
import type { Parts } from "../parts";
import { subscribeMember } from "./member-subscription";

/** A reader this far behind is cut off. It reconnects, and fetches everything again. */
const MAX_UNREAD_EVENTS = 5_000;

/** The body of one member's `GET /events`. */
export function openEventStream(
  parts: Parts,
  member: Member,
  expiresAt: Date,
): ReadableStream<Uint8Array> {
  const msLeft = (): number => expiresAt.getTime() - parts.now().getTime();
  let release: (() => void) | undefined;

  function stop(): void {
    release?.();
    release = undefined;
  }

  function start(stream: ReadableStreamDefaultController<Uint8Array>): void {
    function end(): void {
      if (release) stream.close();
      stop();
    }

    function write(message: string): void {
      if (msLeft() <= 0 || stream.desiredSize === 0) end();
      if (release) stream.enqueue(Buffer.from(`${message}\n\n`));
    }

    const unsubscribe = subscribeMember(parts, member, {
      hear: ({ entity, id }) =>
        write(`data: ${JSON.stringify({ entity, id })}`),
      end,
    });
    const heartbeat = setInterval(() => write(": heartbeat"), HEARTBEAT_MS);
    const expiry = setTimeout(end, msLeft());
    release = () => {
      unsubscribe();
      clearInterval(heartbeat);
      clearTimeout(expiry);
    };
    write(": subscribed");
  }

  return new ReadableStream(
    { start, cancel: stop },
    { highWaterMark: MAX_UNREAD_EVENTS },
  );
}
