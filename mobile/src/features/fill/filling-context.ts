import type { FieldState } from "@fieldwork/core/form/fill/field-state";
import type { PageState } from "@fieldwork/core/form/fill/page-state";
import type { Summary } from "@fieldwork/core/form/fill/tally";
import type { Path } from "@fieldwork/core/form/path";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { Filling } from "./filling";

export const FillingContext = createContext<Filling | null>(null);

export function useFilling(): Filling {
  const filling = use(FillingContext);
  if (!filling) throw new Error("A question was rendered outside a form.");
  return filling;
}

/** Renders again only when this one field changes. */
export function useField(path: Path): FieldState {
  const { session } = useFilling();
  const subscribe = useCallback(
    (listener: () => void) => session.subscribeToField(path, listener),
    [session, path],
  );
  return useSyncExternalStore(subscribe, () => session.field(path));
}

export function usePages(): PageState[] {
  const { session } = useFilling();
  return useSyncExternalStore(session.subscribeToPages, session.pages);
}

export function useSummary(): Summary {
  const { session } = useFilling();
  return useSyncExternalStore(session.subscribeToSummary, session.summary);
}
