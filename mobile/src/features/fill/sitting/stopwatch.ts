import type { Device } from "../../../device/device";
import type { Unsubscribe } from "../../../device/system";

type Stopwatch = {
  elapsedMs: () => number;
  /** Counts while the app is in front, until the result is called. */
  run: () => Unsubscribe;
  /** Counts on through a visit to the gallery or a dialog, which Android reports as the background. */
  through: <Result>(visit: () => Promise<Result>) => Promise<Result>;
};

export function createStopwatch(
  { clock, lifecycle }: Pick<Device, "clock" | "lifecycle">,
  earlierMs: number,
): Stopwatch {
  let countedMs = earlierMs;
  let countingSince: number | undefined;
  let running = false;
  let visits = 0;

  function catchUp(): number {
    const now = clock.monotonicMs();
    if (countingSince !== undefined) countedMs += now - countingSince;
    const counts = running && (visits > 0 || lifecycle.isForeground());
    countingSince = counts ? now : undefined;
    return countedMs;
  }

  return {
    elapsedMs: catchUp,
    run() {
      running = true;
      catchUp();
      const stopListening = lifecycle.onChange(catchUp);
      return () => {
        stopListening();
        running = false;
        catchUp();
      };
    },
    async through(visit) {
      visits += 1;
      try {
        return await visit();
      } finally {
        visits -= 1;
        catchUp();
      }
    },
  };
}
