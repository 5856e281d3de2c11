import { Refusal } from "../api/http";
import { messageOf } from "../message-of";
import { markUploaded } from "../store/media";
import {
  fail,
  nextDue,
  removeSent,
  rest,
  type DueItem,
} from "../store/outbox-turns";
import { isServerUp } from "./is-server-up";
import { mayMoveMedia } from "./may-move-media";
import { outboxKindNamed } from "./outbox-kinds";
import type { SyncParts } from "./parts";
import { BrokenFile, type Uploader } from "./uploader";

// Each of these takes one step, and answers false if nothing was due.

/** A record is any outbox item but a file. */
export function sendNextRecord(parts: SyncParts): Promise<boolean> {
  return tryNext(parts, "record", async (item) => {
    const kind = outboxKindNamed(item.kind);
    const receipt = await kind.send(parts.api, JSON.parse(item.payload));
    await parts.store.write(["outbox", ...kind.tables], async (sql) => {
      await kind.keepReceipt(sql, receipt);
      await removeSent(sql, item.id);
    });
  });
}

export async function sendNextChunk(
  parts: SyncParts,
  uploader: Uploader,
): Promise<boolean> {
  if (!(await mayMoveMedia(parts))) return false;
  return tryNext(parts, "file", async (item) => {
    if (!(await uploader.sendChunk(item.refId))) return;
    await parts.store.write(["outbox", "media"], async (sql) => {
      await markUploaded(sql, [item.refId], true);
      await removeSent(sql, item.id);
    });
  });
}

async function tryNext(
  parts: SyncParts,
  which: "record" | "file",
  send: (item: DueItem) => Promise<void>,
): Promise<boolean> {
  const item = await parts.store.read((sql) => nextDue(sql, which));
  if (!item) return false;
  await send(item).catch((error: unknown) => recordFailure(parts, item, error));
  return true;
}

function isFinal(error: unknown): error is Refusal | BrokenFile {
  // A deactivated member's work is sound, and goes if they are let back in.
  if (error instanceof Refusal)
    return error.isFinal && error.code !== "account_inactive";
  return error instanceof BrokenFile;
}

async function recordFailure(
  { api, device, store }: SyncParts,
  item: DueItem,
  error: unknown,
): Promise<void> {
  if (isFinal(error))
    return store.write(["outbox"], (sql) => fail(sql, item.id, error));

  const which = (await isServerUp(api)) ? item.id : "all due";
  const message = messageOf(error);
  await store.write(["outbox"], (sql) =>
    rest(sql, which, { error: message, now: device.clock.now() }),
  );
}
