import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

export const MOBILE = path.join(import.meta.dirname, "../..");
export const REPOSITORY = path.dirname(MOBILE);

const { resolve } = createRequire(import.meta.url);

const SETTINGS = {
  // Expo stays off the network, asks nothing and reads no .env file.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  EXPO_NO_DOTENV: "1",
  BROWSER: "none",
  CI: "1",
  // Vitest sets this to "test", which would change how Babel compiles.
  NODE_ENV: undefined,

  EXPO_PUBLIC_SERVER_URL: "https://build-check.example.com",
  APP_VARIANT: undefined,
  GOOGLE_MAPS_API_KEY: undefined,
};

function run(script, args, { cwd = MOBILE, settings = {} } = {}) {
  return promisify(execFile)(process.execPath, [resolve(script), ...args], {
    cwd,
    env: { ...process.env, ...SETTINGS, ...settings },
  });
}

/** Each rejects, with what the tool printed, if the tool fails. */
export const expo = (args, options?) => run("expo/bin/cli", args, options);
export const autolinking = async (...args) =>
  JSON.parse((await run("expo/bin/autolinking", [...args, "--json"])).stdout);
