import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../runtime-context";

/** Ends a recording in good order when the app leaves the screen, before the system cuts it off. */
export function useStopInBackground(stop: () => void): void {
  const { lifecycle } = useDevice();
  const onLeaving = useEffectEvent(stop);
  useEffect(
    () =>
      lifecycle.onChange((foreground) => {
        if (!foreground) onLeaving();
      }),
    [lifecycle],
  );
}
