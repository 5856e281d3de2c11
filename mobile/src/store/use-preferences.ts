import { getPreferences, type Preferences } from "./preferences";
import { useStored } from "./use-stored";

export function usePreferences(): Preferences | undefined {
  return useStored(["preferences"], ["preferences"], getPreferences).data;
}
