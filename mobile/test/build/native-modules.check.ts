import { expect, test } from "vitest";
import { autolinking } from "./expo-cli";

test("no native module is installed twice", async () => {
  // The tool exits with 0 whatever it finds.
  const { duplicates } = await autolinking("verify");

  expect(duplicates).toEqual([]);
});

test.each([
  ["android", ["pinned-shortcuts"]],
  ["apple", ["no-backup", "quick-actions"]],
])("the %s build links our own modules", async (platform, names) => {
  const { modules } = await autolinking("resolve", "--platform", platform);

  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(names),
  );
});
