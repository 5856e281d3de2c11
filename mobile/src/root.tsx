import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Runtime } from "./runtime";
import { RuntimeProvider } from "./runtime-context";

const routes = require.context("./app");

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
