import { useEffect, useState } from "react";
import { useDevice } from "../runtime-context";

const TICK_MS = 60_000;

/** Moves on each minute, so that a task on an open screen becomes overdue. */
export function useNow(): Date {
  const { clock, lifecycle } = useDevice();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = lifecycle.onChange(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return now;
}
