import { defineConfig } from "vitest/config";

// These checks run Expo's own tools. That takes minutes, so `npm test` leaves them out.
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ["*.check.ts"],
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
