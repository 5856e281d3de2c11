import { PLAIN_MIRRORS } from "./mirrors";
import type { SyncParts } from "./parts";
import { pullMirror } from "./pull-mirror";
import { pullTemplates } from "./pull-templates";

export type Sync = {
  /** Never rejects: what could not be done is tried again later. */
  run: () => Promise<void>;
  /** Settles once the mirrors are up to date, without waiting for uploads. */
  pull: () => Promise<void>;
  stop: () => Promise<void>;
};

export function createSync(parts: SyncParts): Sync {
  let last: Promise<unknown> = Promise.resolve();

  function pullAll(): Promise<unknown> {
    return Promise.allSettled([
      pullTemplates(parts),
      ...PLAIN_MIRRORS.map((mirror) => pullMirror(parts, mirror)),
    ]);
  }

  async function run(): Promise<void> {
    last = last.then(pullAll);
    await last;
  }

  return {
    run,
    pull: run,
    async stop() {
      await last;
    },
  };
}
