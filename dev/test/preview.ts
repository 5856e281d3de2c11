import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { createThrowawayDatabase } from "@fieldwork/server/test/database";
import { dataFolderOf, REPOSITORY } from "../src/launch/folders";
import { isPortFree } from "../src/launch/ports";

const POLL_MS = 100;
const PREVIEW_ADDRESS = /Open the preview at (\S+)/;

/** Chosen below the ports that the system hands out, so that no other test is given one meanwhile. */
export async function firstOfTwoFreePorts() {
  const port = randomInt(20_000, 30_000);
  const bothFree =
    (await isPortFree("127.0.0.1", port)) &&
    (await isPortFree("127.0.0.1", port + 1));
  return bothFree ? port : firstOfTwoFreePorts();
}

/** Runs what `npm run dev` runs. */
export function runDev(settings) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/src/run-preview.ts"],
    {
      cwd: REPOSITORY,
      // With vitest's NODE_ENV, Metro would bundle for tests.
      env: { ...process.env, NODE_ENV: undefined, ...settings },
    },
  );
  let printed = "";
  child.stdout.on("data", (text) => (printed += text));
  child.stderr.on("data", (text) => (printed += text));
  return {
    child,
    output: () => printed,
    exitCode: once(child, "close").then(([code]) => code),
  };
}

/** A preview with ports and a database of its own. */
export async function startPreview() {
  const database = await createThrowawayDatabase();
  const { child, output, exitCode } = runDev({
    DATABASE_URL: database.url,
    PORT: await firstOfTwoFreePorts(),
  });

  async function stop() {
    child.kill();
    await exitCode;
    await database.drop();
    await rm(dataFolderOf(database.name), { recursive: true, force: true });
  }

  while (!PREVIEW_ADDRESS.test(output())) {
    if (child.exitCode !== null) {
      await stop();
      throw new Error(`The preview did not start:\n${output()}`);
    }
    await pause(POLL_MS);
  }
  return { url: output().match(PREVIEW_ADDRESS)[1], output, stop };
}
