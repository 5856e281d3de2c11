import type { Permission, Unsubscribe } from "./system";

/** Reports the path of each tap, starting with one that launched the app. */
export type OnOpen = (listener: (path: string) => void) => Unsubscribe;

/** `path` is a route of the app, such as "/forms/42". */
export type Shortcut = { id: string; label: string; path: string };

/** Android: an icon on the home screen, which opens the app by its link. */
export type PinnedShortcuts = {
  kind: "pinned";
  /** After "asked", the launcher shows its own question and keeps the answer to itself. */
  pin: (shortcut: Shortcut) => Promise<"asked" | "unsupported">;
};

/** iOS cannot pin. It has a menu that opens on a long press of the app's icon. */
export type QuickActions = {
  kind: "quick_actions";
  list: () => Promise<Shortcut[]>;
  replaceAll: (shortcuts: Shortcut[]) => Promise<void>;
  onOpen: OnOpen;
};

export type Shortcuts = PinnedShortcuts | QuickActions;

/** A tap opens `path`, a route of the app. */
export type Reminder = { at: Date; title: string; body: string; path: string };

/** Local notifications, which show without a network. */
export type Reminders = {
  /** Reads the permission without asking for it. */
  permission: () => Promise<Permission | "not_asked">;
  requestPermission: () => Promise<Permission>;
  /** Each must lie in the future. iOS keeps only the soonest 64. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  onOpen: OnOpen;
};
