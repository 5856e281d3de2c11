import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useDevice } from "../../runtime-context";

/**
 * Follows taps on quick actions and reminders. A pinned shortcut needs no
 * help: it is a link, which the router follows by itself.
 */
export function OpenOnTap(): null {
  const { shortcuts, reminders } = useDevice();
  // The global `router` would throw on the tap that launched the app: it is not ready yet.
  const { navigate } = useRouter();

  useEffect(() => reminders.onOpen(navigate), [reminders, navigate]);
  useEffect(() => {
    if (shortcuts.kind === "quick_actions") return shortcuts.onOpen(navigate);
  }, [shortcuts, navigate]);
  return null;
}
