import { getLocales } from "expo-localization";
import { Alert, AppState, BackHandler } from "react-native";
import type { Clock, Dialogs, Lifecycle, Locale, OnBackPress } from "../system";

export const systemClock: Clock = {
  now: () => new Date(),
  offsetMinutes: () => -new Date().getTimezoneOffset(),
  monotonicMs: () => performance.now(),
};

/** iOS has a third state, "inactive", in which the app still shows behind a dialog. */
const isForeground = (): boolean => AppState.currentState !== "background";

export const systemLifecycle: Lifecycle = {
  isForeground,
  onChange(listener) {
    let last = isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      const foreground = state !== "background";
      if (foreground === last) return;
      last = foreground;
      listener(foreground);
    });
    return () => subscription.remove();
  },
};

export function systemLocale(): Locale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  // On iOS, Hermes refuses some zones, India's among them, until it has named them itself.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    tag: languageTag,
    decimalMark: decimalSeparator ?? ".",
    timeZone,
  };
}

export const onBackPress: OnBackPress = (handler) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    handler();
    return true;
  });
  return () => subscription.remove();
};

export const systemDialogs: Dialogs = {
  confirm: ({
    title,
    message,
    confirmLabel,
    declineLabel = "Cancel",
    destructive,
  }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          {
            text: declineLabel,
            style: "cancel",
            onPress: () => resolve(false),
          },
          {
            text: confirmLabel,
            style: destructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
