import type { Secrets } from "@fieldwork/mobile/src/device/storage";
import type {
  Clock,
  Lifecycle,
  Locale,
  OnBackPress,
} from "@fieldwork/mobile/src/device/system";
import { onConditionChange, readConditions } from "../preview/conditions";

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};

export const clock: Clock = {
  now: () => new Date(),
  offsetMinutes: () => -new Date().getTimezoneOffset(),
  monotonicMs: () => performance.now(),
};

/** Follows the panel, not the tab: a look at the terminal should not pause the app. */
export const lifecycle: Lifecycle = {
  isForeground: () => readConditions().app === "foreground",
  onChange: (listener) =>
    onConditionChange("app", (app) => listener(app === "foreground")),
};

/** The Escape key stands in for the back button. */
export const onBackPress: OnBackPress = (handler) => {
  function onKey({ key }: KeyboardEvent): void {
    if (key === "Escape") handler();
  }
  window.addEventListener("keyup", onKey);
  return () => window.removeEventListener("keyup", onKey);
};

export function browserLocale(): Locale {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    tag: locale,
    decimalMark: (1.5).toLocaleString(locale).charAt(1),
    timeZone,
  };
}
