import { ENTITIES, type Entity } from "@fieldwork/core/api/events";
import type { Mirror } from "../store/mirror";
import { standingsMirror } from "../store/standings";
import { templatesMirror } from "../store/templates";
import { isServerUp } from "./is-server-up";
import { PLAIN_MIRRORS } from "./mirrors";
import type { SyncParts } from "./parts";
import {
  actionStandingsMirror,
  pullActionStandings,
} from "./pull-action-standings";
import { pullMirror } from "./pull-mirror";
import { pullStandings } from "./pull-standings";
import { pullTemplates } from "./pull-templates";

/** While files wait, they get this many times the link time that a pull took. */
const UPLOAD_SHARE = 10;
const RETRY_MS = 30_000;

type Pull = { mirror: Mirror; run: (parts: SyncParts) => Promise<void> };

const PULLS: Pull[] = [
  { mirror: templatesMirror, run: pullTemplates },
  { mirror: standingsMirror, run: pullStandings },
  { mirror: actionStandingsMirror, run: pullActionStandings },
  ...PLAIN_MIRRORS.map((mirror): Pull => ({
    mirror,
    run: (parts) => pullMirror(parts, mirror),
  })),
];

/** Knows which mirrors may be out of date. */
type Puller = {
  markStale: (entities?: readonly Entity[]) => void;
  /** Pulls one stale mirror. False if there was none. */
  pullNext: () => Promise<boolean>;
  isOwedATurn: () => boolean;
  hasFailures: () => boolean;
};

function takeAll(pulls: Set<Pull>): Pull[] {
  const taken = [...pulls];
  pulls.clear();
  return taken;
}

export function createPuller(parts: SyncParts): Puller {
  const { monotonicMs } = parts.device.clock;
  const stale = new Set<Pull>();
  const failed = new Set<Pull>();
  let nextTurnMs = 0;
  let retryAtMs = 0;

  async function pullNext(): Promise<boolean> {
    if (monotonicMs() >= retryAtMs)
      takeAll(failed).forEach((pull) => stale.add(pull));
    const [pull] = stale;
    if (!pull) return false;
    stale.delete(pull);
    failed.delete(pull);

    const startedMs = monotonicMs();
    try {
      await pull.run(parts);
    } catch {
      failed.add(pull);
      // Taken out first, so that whatever goes stale during the check is still tried.
      const others = takeAll(stale);
      const next = (await isServerUp(parts.api)) ? stale : failed;
      others.forEach((other) => next.add(other));
      retryAtMs = monotonicMs() + RETRY_MS;
    }
    nextTurnMs = monotonicMs() + (monotonicMs() - startedMs) * UPLOAD_SHARE;
    return true;
  }

  return {
    markStale(entities = ENTITIES) {
      for (const pull of PULLS)
        if (pull.mirror.entities.some((entity) => entities.includes(entity)))
          stale.add(pull);
    },
    pullNext,
    isOwedATurn: () => monotonicMs() >= nextTurnMs,
    hasFailures: () => failed.size > 0,
  };
}
