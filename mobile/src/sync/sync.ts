import type { Entity } from "@fieldwork/core/api/events";
import { createStore } from "jotai/vanilla";
import { trimCache } from "../store/cache";
import type { OutboxItem } from "../store/outbox";
import {
  earliestTry,
  isAnyRested,
  reviveFailed,
  wakeRested,
} from "../store/outbox-turns";
import { getPreferences } from "../store/preferences";
import { isSyncingAtom } from "./activity";
import { downloadFindingPhotos } from "./download-finding-photos";
import { downloadReturnedMedia } from "./download-media";
import { oneAtATime } from "./one-at-a-time";
import type { Atoms, SyncParts } from "./parts";
import { createPuller } from "./puller";
import { sendAsNew } from "./send-as-new";
import { sendNextChunk, sendNextRecord } from "./sender";
import { createUploader } from "./uploader";

/** The longest that sync sleeps with work left, so that it notices a change of the clock. */
const LOOK_AGAIN_MS = 60_000;

const CHANGED_BY_SENDING: Entity[] = ["submission", "task", "action"];

/** Only `retry` and `sendAsNew` can reject. What could not be done is tried again later. */
export type Sync = {
  /** Skips the back-off, and settles once all is sent and pulled that can be. */
  run: () => Promise<void>;
  /** The same, but it settles once the mirrors are up to date, while files still upload. */
  pull: () => Promise<void>;
  /** Sends what is due, and pulls the mirrors of these entities. */
  catchUp: (changed?: readonly Entity[]) => Promise<void>;
  /** Starts a `run` that takes in failed items too. */
  retry: () => Promise<void>;
  sendAsNew: (failed: OutboxItem) => Promise<void>;
  stop: () => Promise<void>;
  atoms: Atoms;
};

export function createSync(parts: SyncParts): Sync {
  const { device, store } = parts;
  const atoms = createStore();
  const uploader = createUploader(parts, atoms);
  const puller = createPuller(parts);
  const passes = oneAtATime(runPass);
  // A download cannot pause between chunks, so it runs beside the rest.
  const downloads = oneAtATime(async () => {
    await downloadReturnedMedia(parts);
    await downloadFindingPhotos(parts);
  });

  const awaitingPull: (() => void)[] = [];
  let skipBackOff = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function wake(): Promise<void> {
    const waking = { now: device.clock.now(), skipBackOff };
    skipBackOff = false;
    if (await store.read((sql) => isAnyRested(sql, waking)))
      await store.write(["outbox"], (sql) => wakeRested(sql, waking));
  }

  function endPullWaits(): void {
    awaitingPull.splice(0).forEach((resolve) => resolve());
  }

  /** One request's worth of the most pressing work. False if there is none. */
  async function step(): Promise<boolean> {
    if (isStopped || (await device.network.state()) === "offline") return false;
    await wake();
    if (await sendNextRecord(parts)) {
      puller.markStale(CHANGED_BY_SENDING);
      return true;
    }
    if (awaitingPull.length > 0 || puller.isOwedATurn()) {
      if (await puller.pullNext()) return true;
      endPullWaits();
    }
    return (await sendNextChunk(parts, uploader)) || puller.pullNext();
  }

  async function msUntilNextPass(): Promise<number | null> {
    const earliest = await store.read(earliestTry);
    if ((await device.network.state()) === "offline") return LOOK_AGAIN_MS;
    if (earliest === null) return puller.hasFailures() ? LOOK_AGAIN_MS : null;
    const untilDueMs = Math.max(earliest - device.clock.now().getTime(), 0);
    return Math.min(untilDueMs, LOOK_AGAIN_MS);
  }

  async function runPass(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    atoms.set(isSyncingAtom, true);
    // This stands if the pass throws, as it does when the phone's storage is full.
    let sleepMs: number | null = LOOK_AGAIN_MS;
    try {
      while (await step());
      await trimCache(
        parts,
        (await store.read(getPreferences)).cacheLimitBytes,
      );
      sleepMs = await msUntilNextPass();
      if (!isStopped) void downloads.run();
    } finally {
      if (sleepMs !== null && !isStopped)
        timer = setTimeout(() => void passes.run(), sleepMs);
      endPullWaits();
      uploader.reset();
      atoms.set(isSyncingAtom, false);
    }
  }

  async function run(): Promise<void> {
    skipBackOff = true;
    puller.markStale();
    await passes.run();
    await downloads.idle();
  }

  return {
    atoms,
    run,
    pull: () =>
      Promise.race([
        new Promise<void>((resolve) => awaitingPull.push(resolve)),
        run(),
      ]),
    catchUp(changed = []) {
      puller.markStale(changed);
      return passes.run();
    },
    async retry() {
      await store.write(["outbox"], reviveFailed);
      void run();
    },
    sendAsNew: (failed) => sendAsNew(parts, failed),
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await passes.idle();
    },
  };
}
