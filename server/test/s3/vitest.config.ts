import path from "node:path";
import { defineConfig } from "vitest/config";
import base from "../../../vitest.config.ts";

export default defineConfig({
  test: {
    ...base.test,
    projects: undefined,
    globalSetup: path.join(import.meta.dirname, "seaweed.ts"),
    include: [
      "server/test/s3/*.check.ts",
      // Their server keeps its files in the bucket, once there is one.
      "server/src/media/{sweep,upload,view}.test.ts",
    ],
  },
});
