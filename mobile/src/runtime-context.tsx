import { Provider as AtomProvider } from "jotai";
import { createContext, use, type ReactNode } from "react";
import type { Device } from "./device/device";
import type { Runtime } from "./runtime";

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <AtomProvider store={runtime.atoms}>{children}</AtomProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("The app was rendered without a runtime.");
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
