import type { Shortcut, Shortcuts } from "../../device/launchers";

/** iOS shows no more than this. */
export const MAX_QUICK_ACTIONS = 4;

export type Added =
  | { how: "asked" | "unsupported" }
  | { how: "quick_action"; displaced: Shortcut | undefined };

export function shortcutTo(
  organizationId: string,
  template: { id: string; name: string },
): Shortcut {
  return {
    id: `${organizationId}/${template.id}`,
    label: template.name,
    path: `/forms/${template.id}`,
  };
}

export async function addShortcut(
  shortcuts: Shortcuts,
  shortcut: Shortcut,
): Promise<Added> {
  if (shortcuts.kind === "pinned")
    return { how: await shortcuts.pin(shortcut) };

  const earlier = await shortcuts.list();
  const newestFirst = [
    shortcut,
    ...earlier.filter(({ id }) => id !== shortcut.id),
  ];
  await shortcuts.replaceAll(newestFirst.slice(0, MAX_QUICK_ACTIONS));
  return { how: "quick_action", displaced: newestFirst[MAX_QUICK_ACTIONS] };
}

/**
 * Shortcuts outlast signing out, since they lead through Sign-in to their form.
 * Another organization's lead nowhere. An app cannot take a pinned icon away.
 */
export async function keepShortcutsOf(
  shortcuts: Shortcuts,
  organizationId: string,
): Promise<void> {
  if (shortcuts.kind === "pinned") return;
  const all = await shortcuts.list();
  await shortcuts.replaceAll(
    all.filter(({ id }) => id.startsWith(organizationId)),
  );
}
