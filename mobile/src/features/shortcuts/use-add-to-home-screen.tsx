import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import type { LinkRowProps } from "../../ui/link-row";
import { useToast } from "../../ui/toast";
import { addShortcut, shortcutTo, type Added } from "./add-shortcut";
import { ShortcutSheet } from "./shortcut-sheet";

/** Put `menuItem` in a menu, and render `sheet` beside it. */
export function useAddToHomeScreen(template: { id: string; name: string }): {
  menuItem: LinkRowProps;
  sheet: ReactNode;
} {
  const { device, organization } = useSession();
  const toast = useToast();
  const [added, setAdded] = useState<Added>();
  const shortcut = shortcutTo(organization.id, template);

  async function add(): Promise<void> {
    try {
      const result = await addShortcut(device.shortcuts, shortcut);
      if (result.how === "asked")
        toast({ message: "Confirm the shortcut if your phone asks." });
      else setAdded(result);
    } catch {
      toast({ message: "The shortcut could not be added. Try again." });
    }
  }

  return {
    menuItem: {
      icon: "cellphone-arrow-down",
      label: "Add to home screen",
      onPress: () => void add(),
    },
    sheet: added && (
      <ShortcutSheet
        shortcut={shortcut}
        added={added}
        onClose={() => setAdded(undefined)}
      />
    ),
  };
}
