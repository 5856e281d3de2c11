import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../../runtime-context";
import type { Walk } from "./use-walk";

/** An entry looks like a screen of its own, so Back leads to its list and not out of the form. */
export function useBackToEntries({
  step,
  goTo,
}: Walk): (() => void) | undefined {
  const { onBackPress } = useDevice();
  const isFocused = useIsFocused();
  const isInEntry = step.entry !== undefined;
  const toEntries = (): void => goTo({ page: step.page, part: 0 });

  const onPress = useEffectEvent(toEntries);
  useEffect(() => {
    if (isFocused && isInEntry) return onBackPress(() => onPress());
  }, [isFocused, isInEntry, onBackPress]);

  return isInEntry ? toEntries : undefined;
}
