import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["dev/test/drill/*.drill.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
