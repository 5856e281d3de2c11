import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { peopleOf } from "../../core/test/people";
import { freePorts } from "./free-ports";

const ENTRY = fileURLToPath(new URL("../src/main.ts", import.meta.url));

/**
 * What `npm start` runs, as a process of its own on the result of `openServices`.
 * After `stop`, `start` brings it back at the same address.
 */
export async function startServerProcess({ variables, inbox }) {
  const [port] = await freePorts(1);
  const reach = {
    url: `http://127.0.0.1:${port}`,
    fetch,
    mailsTo: inbox.mailsTo,
  };
  const logLines = [];
  let child, exited;

  function start() {
    child = spawn(process.execPath, ["--import", "tsx", ENTRY], {
      env: {
        ...process.env,
        ...variables,
        HOST: "127.0.0.1",
        LOG_LEVEL: "info",
        PORT: port,
        PUBLIC_URL: reach.url,
      },
      stdio: ["ignore", "pipe", "inherit"],
    });
    exited = once(child, "close");
    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        logLines.push(line);
        if (line.includes('"msg":"listening"')) resolve();
      });
      void exited.then(() => reject(new Error("The server did not start.")));
    });
  }

  /** Gives the exit code. */
  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    const [code] = await exited;
    return code;
  }

  await start();
  return { ...reach, ...peopleOf(reach), logLines, start, stop };
}
