import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { REPOSITORY } from "./folders";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Left alone, Expo downloads tools, reports home and announces itself on the network. */
const KEEP_EXPO_LOCAL = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  BROWSER: "none",
};

const READY_POLL_MS = 200;

export type MetroOptions = {
  workspace: "dev" | "mobile";
  port: number;
  flags: string[];
  env?: Record<string, string>;
};

/** Flags given to our own command go on to Expo, as in `npm run dev -- --clear`. */
export function startMetro(
  { workspace, port, flags, env }: MetroOptions,
  serverUrl: string,
): ChildProcess {
  const allFlags = ["--port", String(port), ...flags, ...process.argv.slice(2)];
  return spawn(process.execPath, [EXPO_CLI, "start", ...allFlags], {
    cwd: path.join(REPOSITORY, workspace),
    env: {
      ...process.env,
      ...KEEP_EXPO_LOCAL,
      ...env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

/** Waits until Metro answers. False if it ends first. */
export async function comesUp(
  metro: ChildProcess,
  port: number,
): Promise<boolean> {
  while (metro.exitCode === null && metro.signalCode === null) {
    try {
      await fetch(`http://127.0.0.1:${port}/status`);
      return true;
    } catch {
      await pause(READY_POLL_MS);
    }
  }
  return false;
}
