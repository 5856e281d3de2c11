import { useDevice } from "../runtime-context";

/** Asks "Remove this photo?", say, and removes it only on a yes. */
export function useAskToRemove(): (noun: string, remove: () => void) => void {
  const { dialogs } = useDevice();
  return (noun, remove) => {
    const question = {
      title: `Remove this ${noun}?`,
      message: "This cannot be undone.",
      confirmLabel: "Remove",
      destructive: true,
    };
    void dialogs.confirm(question).then((confirmed) => confirmed && remove());
  };
}
