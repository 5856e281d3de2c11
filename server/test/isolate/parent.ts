// A server that starts endless work, for a test to kill.

import { isolated } from "../../src/isolate/isolate";

await isolated({
  module: new URL("./work.ts", import.meta.url),
  maxSeconds: 600,
  maxMegabytes: 300,
  atOnce: 1,
})({ name: "connectAndSpin", value: Number(process.argv[2]) });
