import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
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

export type MetroOptions = {
  workspace: "dev" | "mobile";
  flags: string[];
  env?: Record<string, string>;
};

/** Flags given to our own command go on to Expo, as in `npm run dev -- --clear`. */
export function startMetro(
  { workspace, flags, env }: MetroOptions,
  serverUrl: string,
): ChildProcess {
  return spawn(
    process.execPath,
    [EXPO_CLI, "start", ...flags, ...process.argv.slice(2)],
    {
      cwd: path.join(REPOSITORY, workspace),
      env: {
        ...process.env,
        ...KEEP_EXPO_LOCAL,
        ...env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
}
