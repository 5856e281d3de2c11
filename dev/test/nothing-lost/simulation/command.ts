import { startVitest } from "vitest/node";

const [runs = 100, firstSeed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(firstSeed)) {
  console.error("Usage: npm run simulate -- RUNS [FIRST_SEED]");
  process.exit(2);
}

await startVitest("test", ["simulation.test"], {
  project: "dev",
  watch: false,
  bail: 1,
  // Shrinking a failure plays many runs.
  testTimeout: 600_000,
  reporters: "dot",
  provide: { seeds: Array.from({ length: runs }, (_, run) => firstSeed + run) },
});
