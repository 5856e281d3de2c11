import { fork } from "node:child_process";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import pLimit from "p-limit";
import type { Order, Reply } from "./messages";

const require = createRequire(import.meta.url);

const CHILD = new URL("./child.ts", import.meta.url);
const TSX = pathToFileURL(require.resolve("tsx"));

type Isolation = {
  /** The module whose default export does the work. */
  module: URL;
  /** Counted from the start of the process, not from joining the queue. */
  maxSeconds: number;
  /** All of the process's memory, of which Node itself takes about 100 MB. */
  maxMegabytes: number;
  /** Calls past this many wait for their turn. */
  atOnce: number;
};

/** The work was stopped because it passed one of its caps. */
export class CapExceeded extends Error {
  constructor(readonly cap: "time" | "memory") {
    super(`The work passed its cap on ${cap}.`);
  }
}

/**
 * Makes a function that runs a module's default export in a new process, so
 * that a hostile or huge input can neither stall the server nor exhaust it.
 * Input and output are copied as by `structuredClone`. Of an error that the
 * work throws, only the message and the stack arrive.
 */
export function isolated<Input, Output>(
  isolation: Isolation,
): (input: Input) => Promise<Output> {
  const inTurn = pLimit(isolation.atOnce);
  return (input) => inTurn(() => runChild<Output>(isolation, input));
}

function runChild<Output>(
  { module, maxSeconds, maxMegabytes }: Isolation,
  input: unknown,
): Promise<Output> {
  return new Promise((resolve, reject) => {
    const child = fork(CHILD, {
      execArgv: ["--import", TSX.href, `--max-old-space-size=${maxMegabytes}`],
      serialization: "advanced",
      // A library may print what it reads, and logs hold no user's content.
      stdio: ["ignore", "ignore", "ignore", "ipc"],
      timeout: maxSeconds * 1000,
      killSignal: "SIGKILL",
    });

    child.once("message", (reply: Reply<Output>) => {
      child.kill("SIGKILL");
      if ("error" in reply) reject(reply.error);
      else resolve(reply.output);
    });
    child.on("error", reject);
    child.once("exit", (code, signal) => {
      if (child.killed) reject(new CapExceeded("time"));
      // The watchdog and the system kill it; V8 aborts when its heap is full.
      else if (signal === "SIGKILL" || signal === "SIGABRT")
        reject(new CapExceeded("memory"));
      else reject(new Error(`The work ended early, with ${signal ?? code}.`));
    });

    const order: Order = {
      module: module.href,
      input,
      maxMegabytes,
      parentPid: process.pid,
    };
    child.send(order);
  });
}
