import { usePreventRemove } from "expo-router";
import { useState } from "react";
import type { Question } from "../device/system";
import { useDevice } from "../runtime-context";

export const DISCARD_CHANGES: Question = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  destructive: true,
};

/**
 * Asks before a screen with unsaved input is left, by any way back. Call the
 * result just before leaving because the input was saved.
 */
export function useAskBeforeLeaving(unsaved: boolean): () => void {
  const { dialogs } = useDevice();
  const [leaving, setLeaving] = useState(false);

  const stopPreventing = usePreventRemove(unsaved && !leaving, ({ repeat }) => {
    void dialogs.confirm(DISCARD_CHANGES).then((discard) => {
      setLeaving(discard);
      if (discard) repeat();
    });
  });

  return () => {
    setLeaving(true);
    stopPreventing();
  };
}
