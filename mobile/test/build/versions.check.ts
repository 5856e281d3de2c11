import { expect, test } from "vitest";
import { expo } from "./expo-cli";

test("each library has the version that the Expo SDK expects", async () => {
  const { stdout } = await expo(["install", "--check"]);

  expect(stdout).toContain("Dependencies are up to date");
});
