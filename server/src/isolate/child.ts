// The entry point of an isolated process. The server ends it once it has replied.

import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Order, Reply } from "./messages";

type WorkModule = { default: (input: unknown) => unknown };

async function carryOut(order: Order): Promise<Reply<unknown>> {
  const { module, input, maxMegabytes, parentPid } = order;
  const watchdog = new Worker(new URL("./watchdog.js", import.meta.url), {
    workerData: { maxMegabytes, parentPid },
    execArgv: [],
  });
  try {
    const [work] = await Promise.all([
      import(module) as Promise<WorkModule>,
      once(watchdog, "online"),
    ]);
    return { output: await work.default(input) };
  } catch (error) {
    return { error: error instanceof Error ? error : new Error(String(error)) };
  }
}

process.once("message", (order: Order) => {
  void carryOut(order).then((reply) => process.send?.(reply));
});
process.once("disconnect", () => process.exit());
