import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Refusal, Unreachable } from "../api/http";
import { Banner } from "./banner";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { useColors } from "./theme";
import { space } from "./tokens";

type Props<Data> = {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
};

/** Shows a query's loading, offline or error state until there is data to show. */
export function Loaded<Data>({
  query: { data, error, refetch },
  children,
}: Props<Data>): ReactNode {
  const colors = useColors();
  const offline = error instanceof Unreachable;
  const refused = error instanceof Refusal && error.isFinal;

  if (data !== undefined && !refused) {
    return (
      <>
        {error && (
          <View style={styles.stale}>
            <Banner
              tone="caution"
              icon="cloud-off-outline"
              message={
                offline
                  ? "You are offline. This may be out of date."
                  : error.message
              }
            />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.action}
        style={styles.loading}
      />
    );
  }
  return (
    <EmptyState
      icon={offline ? "cloud-off-outline" : "alert-outline"}
      title={offline ? "You are offline" : "This did not load"}
      message={
        offline
          ? "This screen needs a connection. Forms on Home work without one."
          : error.message
      }
    >
      <Button
        kind="secondary"
        label="Try again"
        onPress={() => void refetch()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { padding: space.xxl },
  stale: { padding: space.s },
});
