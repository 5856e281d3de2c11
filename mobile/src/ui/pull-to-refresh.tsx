import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

/** Spins only for a refresh that the user asked for, not for live updates. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}
