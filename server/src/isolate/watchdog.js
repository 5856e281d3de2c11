// Runs in a thread of its own, because the work may never yield the main one.
// It is JavaScript so that it starts at once, without a TypeScript loader.

import { workerData } from "node:worker_threads";

const CHECK_MS = 25;
const maxBytes = workerData.maxMegabytes * 1024 * 1024;

setInterval(() => {
  // Unlike V8's own cap, the resident size counts buffers and native code too.
  const isTooLarge = process.memoryUsage.rss() > maxBytes;
  const isOrphan = process.ppid !== workerData.parentPid;
  if (isTooLarge || isOrphan) process.kill(process.pid, "SIGKILL");
}, CHECK_MS);
