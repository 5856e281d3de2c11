import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { takeTurns } from "../../in-turn";
import type { Reminder, Reminders } from "../launchers";
import { requestUnlessGranted } from "./permission";

const CHANNEL = "reminders";

// Without a handler, a reminder that falls due while the app is open never shows.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android wants a channel before it asks for permission or shows anything. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Work that is due",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceAll(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body, path } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

const inTurn = takeTurns();

export const expoReminders: Reminders = {
  async permission() {
    // Android's `status` reads "denied" before it was ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "not_asked" : "denied";
  },
  async requestPermission() {
    await createChannel();
    return requestUnlessGranted(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    );
  },
  replaceAll: (reminders) => inTurn(() => replaceAll(reminders)),
  onOpen(listener) {
    function report(tap: Notifications.NotificationResponse | null): void {
      const path = tap?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
