import { MINUTE_MS } from "@fieldwork/core/calendar";
import { expect, test } from "vitest";
import { testSystem } from "../../../../test/device/system";
import { createStopwatch } from "./stopwatch";

function running(earlierMs = 0) {
  const { control, parts } = testSystem({});
  const stopwatch = createStopwatch(parts, earlierMs);
  const stop = stopwatch.run();
  const minutes = () => Math.round(stopwatch.elapsedMs() / MINUTE_MS);
  return { system: control, stopwatch, stop, minutes };
}

test("time adds to that of earlier sittings", () => {
  const { system, minutes } = running(3 * MINUTE_MS);

  system.pass(2 * MINUTE_MS);

  expect(minutes()).toBe(5);
});

test("time in the background does not count", () => {
  const { system, minutes } = running();

  system.pass(MINUTE_MS);
  system.setForeground(false);
  system.pass(30 * MINUTE_MS);
  system.setForeground(true);
  system.pass(MINUTE_MS);

  expect(minutes()).toBe(2);
});

test("time in a gallery that the form opened counts", async () => {
  const { system, stopwatch, minutes } = running();

  await stopwatch.through(async () => {
    system.setForeground(false);
    system.pass(2 * MINUTE_MS);
  });

  expect(minutes()).toBe(2);
});

test("time after the form was left does not count", () => {
  const { system, stop, minutes } = running();

  stop();
  system.pass(30 * MINUTE_MS);

  expect(minutes()).toBe(0);
});
