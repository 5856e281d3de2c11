import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: "core", dir: "core" } },
      { extends: true, test: { name: "server", dir: "server" } },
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
