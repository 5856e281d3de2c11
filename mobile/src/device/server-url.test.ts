import { expect, test } from "vitest";
import { parseServerUrl } from "./server-url";

test("a slash at the end of the server's address is dropped", () => {
  expect(parseServerUrl("https://example.com/")).toBe("https://example.com");
});

test.each([undefined, "", "example.com"])(
  "the server's address %j is refused, naming the setting",
  (setting) => {
    expect(() => parseServerUrl(setting)).toThrow("Set EXPO_PUBLIC_SERVER_URL");
  },
);
