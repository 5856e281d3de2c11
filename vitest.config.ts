import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

/** A test's server may hold 14 connections, and PostgreSQL comes with room for 100. */
const MAX_WORKERS = 5;

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: "core", dir: "core" } },
      // Each file starts a server of its own, so loading its code again would isolate nothing more.
      {
        extends: true,
        test: { name: "server", dir: "server", isolate: false },
      },
      { extends: true, test: { name: "dev", dir: "dev" } },
      {
        extends: true,
        test: {
          name: "phone",
          dir: "mobile",
          include: ["{src,test}/**/*.test.ts"],
          globalSetup: "mobile/test/vitest-start.ts",
          setupFiles: "mobile/test/vitest-setup.ts",
        },
      },
    ],
  },
});
