import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { TroubleScreen } from "./trouble-screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <TroubleScreen
      title="Something went wrong"
      cause={error.message}
      onRetry={retry}
    />
  );
}
