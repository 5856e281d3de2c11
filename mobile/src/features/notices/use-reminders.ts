import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "../../account/session-context";
import { setPreference } from "../../store/preferences";
import { usePreferences } from "../../store/use-preferences";
import { useAction, type Action } from "../../ui/use-action";

type ReminderSwitch = {
  /** Unless it is "off", the member wants reminders and this is the system's say. */
  status: "off" | "granted" | "denied" | "not_asked" | undefined;
  /** Turning them on asks the system for permission. */
  turning: Action<[on: boolean]>;
};

export function useReminders(): ReminderSwitch {
  const session = useSession();
  const { reminders, lifecycle } = session.device;
  const preferences = usePreferences();
  const { data: permission, refetch } = useQuery({
    queryKey: ["reminder-permission"],
    queryFn: () => reminders.permission(),
  });
  // The member may come back from the system's settings.
  useEffect(
    () => lifecycle.onChange(() => void refetch()),
    [lifecycle, refetch],
  );

  const turning = useAction(async (on: boolean) => {
    const isGranted = on && (await reminders.requestPermission()) === "granted";
    // Android lets an app ask twice. After a first no, Home must not ask again.
    const isBlocked = on && (await refetch()).data === "denied";
    await setPreference(session, "reminders", isGranted || isBlocked);
  });

  if (!preferences) return { status: undefined, turning };
  return { status: preferences.reminders ? permission : "off", turning };
}
