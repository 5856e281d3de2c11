import { once } from "node:events";
import { createServer } from "node:net";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { expo } from "./expo-cli";

let metro;
let address;

async function freePort() {
  const probe = createServer().listen(0, "localhost");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

beforeAll(async () => {
  const port = await freePort();
  address = `http://localhost:${port}`;
  metro = expo(["start", "--dev-client", "--localhost", "--port", port], {
    settings: { APP_VARIANT: "development" },
  });
  const answering = vi.waitFor(() => fetch(`${address}/status`), {
    timeout: 120_000,
    interval: 500,
  });
  await Promise.race([answering, metro]);
});

afterAll(async () => {
  metro.child.kill();
  await Promise.allSettled([metro]);
});

test("Metro serves the phone's entry point to a development build", async () => {
  const manifest = await fetch(address, {
    headers: { "expo-platform": "android", accept: "application/expo+json" },
  });
  const { launchAsset } = await manifest.json();

  const bundle = await fetch(launchAsset.url);
  const text = await bundle.text();

  expect(bundle.status, text.slice(0, 2000)).toBe(200);
  expect(text.includes("function createPhone(")).toBe(true);
});
