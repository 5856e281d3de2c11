import { router } from "expo-router";
import { useEffect } from "react";
import { useDevice } from "../../runtime-context";

const open = (path: string): void => router.navigate(path);

/**
 * Follows taps on quick actions and reminders. A pinned shortcut needs no
 * help: it is a link, which the router follows by itself.
 */
export function OpenOnTap(): null {
  const { shortcuts, reminders } = useDevice();
  useEffect(() => reminders.onOpen(open), [reminders]);
  useEffect(() => {
    if (shortcuts.kind === "quick_actions") return shortcuts.onOpen(open);
  }, [shortcuts]);
  return null;
}
