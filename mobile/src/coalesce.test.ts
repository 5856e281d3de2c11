import { expect, onTestFinished, test, vi } from "vitest";
import { coalesce } from "./coalesce";

test("a burst is passed on at its start and once after it, without delaying other names", () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const passedOn = [];
  const changes = coalesce(500, (names) => passedOn.push(...names));

  changes.add(["task"]);
  changes.add(["task"]);
  changes.add(["task", "member"]);
  vi.runAllTimers();

  expect(passedOn).toEqual(["task", "member", "task"]);
});
