/** A tap that comes before the app listens waits for it, as on a cold start. */
function testTaps() {
  const waiting = [];
  let listener;
  return {
    tap: ({ path }) => (listener ? listener(path) : waiting.push(path)),
    onOpen(next) {
      listener = next;
      waiting.splice(0).forEach((path) => next(path));
      return () => (listener = undefined);
    },
  };
}

function testShortcuts(kind) {
  const { tap, onOpen } = testTaps();
  const control = { added: [], launcherPins: true, tap };

  const pinned = {
    async pin(shortcut) {
      if (!control.launcherPins) return "unsupported";
      control.added.push(shortcut);
      return "asked";
    },
  };
  const quickActions = {
    list: async () => control.added,
    replaceAll: async (shortcuts) => void (control.added = shortcuts),
    onOpen,
  };
  return {
    control,
    part: { kind, ...(kind === "pinned" ? pinned : quickActions) },
  };
}

function testReminders() {
  const { tap, onOpen } = testTaps();
  const control = {
    permission: "not_asked",
    /** What the user answers when asked for the first time. */
    answers: "granted",
    scheduled: [],
    tap,
  };

  const part = {
    permission: async () => control.permission,
    async requestPermission() {
      if (control.permission === "not_asked")
        control.permission = control.answers;
      return control.permission;
    },
    replaceAll: async (reminders) => void (control.scheduled = reminders),
    onOpen,
  };
  return { control, part };
}

export function testLaunchers(shortcutKind = "pinned") {
  const shortcuts = testShortcuts(shortcutKind);
  const reminders = testReminders();
  return {
    shortcuts: shortcuts.control,
    reminders: reminders.control,
    parts: { shortcuts: shortcuts.part, reminders: reminders.part },
  };
}
