import { MAX_GOOD_ACCURACY_METRES } from "@fieldwork/core/limits";
import type { Device } from "../../../device/device";
import type { Fix } from "../../../device/place";
import type { Unsubscribe } from "../../../device/system";

const MAX_FIX_AGE_MS = 30_000;
const DEADLINE_MS = 30_000;

/** `rough` is the best fix so far that was not accurate enough to accept unasked. */
export type Search = {
  status: "searching" | "timed_out" | "turned_off" | "denied";
  rough?: Fix;
};

type Listeners = {
  onFound: (fix: Fix) => void;
  onProgress: (search: Search) => void;
};

function accuracyOf(fix: Fix | undefined): number {
  return fix?.accuracyMetres ?? Infinity;
}

/** Waits for a fresh and accurate fix, until the deadline or until it is stopped. */
export function watchPosition(
  { location, clock }: Device,
  { onFound, onProgress }: Listeners,
): Unsubscribe {
  let rough: Fix | undefined;
  let stopped = false;
  let stopWatching: Unsubscribe | undefined;
  const deadline = setTimeout(() => giveUp("timed_out"), DEADLINE_MS);

  function stop(): void {
    stopped = true;
    clearTimeout(deadline);
    stopWatching?.();
    stopWatching = undefined;
  }

  function giveUp(status: Search["status"]): void {
    if (stopped) return;
    stop();
    onProgress({ status, rough });
  }

  function consider(fix: Fix): void {
    const ageMs = clock.now().getTime() - fix.takenAt.getTime();
    if (stopped || ageMs > MAX_FIX_AGE_MS) return;

    if (accuracyOf(fix) <= MAX_GOOD_ACCURACY_METRES) {
      stop();
      onFound(fix);
    } else if (accuracyOf(fix) <= accuracyOf(rough)) {
      rough = fix;
      onProgress({ status: "searching", rough });
    }
  }

  location.watch(consider).then(
    (watch) => {
      if (watch === "turned_off") giveUp("turned_off");
      else if (stopped) watch();
      else stopWatching = watch;
    },
    () => giveUp("turned_off"),
  );
  return stop;
}
