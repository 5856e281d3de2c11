import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { expo } from "./expo-cli";

const output = fs.mkdtempSync(path.join(os.tmpdir(), "fieldwork-bundles-"));

beforeAll(() => expo(["export", "--source-maps", "--output-dir", output]));
afterAll(() => fs.rmSync(output, { recursive: true }));

const read = (file) => fs.readFileSync(path.join(output, file));

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  const bundleFile = () =>
    JSON.parse(read("metadata.json")).fileMetadata[platform].bundle;
  const sources = () => JSON.parse(read(`${bundleFile()}.map`)).sources;
  const ownSources = () =>
    sources().filter((source) => !source.includes("node_modules"));

  test("is Hermes bytecode", () => {
    expect(read(bundleFile()).toString("hex", 0, 8)).toBe("c61fbc03c103191f");
  });

  test("has the server's address", () => {
    const address = "https://build-check.example.com";

    expect(read(bundleFile()).includes(address)).toBe(true);
  });

  test("has the routes and the real phone", () => {
    expect(ownSources()).toContain("/mobile/src/app/_layout.tsx");
    expect(ownSources()).toContain("/mobile/src/device/expo/phone.ts");
  });

  test("has nothing from dev, the server or a test", () => {
    const foreign = /^\/(dev|server|bench)\/|\/test\/|\.test\./;

    expect(ownSources().filter((source) => foreign.test(source))).toEqual([]);
  });

  test("has none of the browser's libraries", () => {
    const forBrowsers = /node_modules\/(react-dom|react-native-web)\//;

    expect(sources().filter((source) => forBrowsers.test(source))).toEqual([]);
  });
});
