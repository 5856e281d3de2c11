import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createQueries } from "../../queries";
import { renewFigures } from "./renew-figures";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function openFigures() {
  const queries = createQueries();
  const read = vi.fn(async () => "figures");
  const queryKey = ["figures"];
  new QueryObserver(queries.client, {
    queryKey,
    queryFn: read,
    initialData: "figures",
    refetchOnMount: false,
  }).subscribe(() => {});
  renewFigures(queries, ["submission", "task"], queryKey);

  async function change(entity) {
    await queries.remoteChanged([entity]);
    await vi.advanceTimersByTimeAsync(500);
  }
  return { read, change };
}

test("the first change is read at once, and those right after it are not", async () => {
  const { read, change } = openFigures();

  await change("submission");
  await change("task");
  await change("submission");

  expect(read).toHaveBeenCalledTimes(1);
});

test("the last change of a burst is read in the end", async () => {
  const { read, change } = openFigures();
  await change("submission");
  await change("submission");
  await change("submission");

  await vi.advanceTimersByTimeAsync(60_000);

  expect(read).toHaveBeenCalledTimes(2);
});

test("a change during a slow read is read after it", async () => {
  const { read, change } = openFigures();
  read.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 25_000, "figures")),
  );
  await change("submission");
  await change("submission");

  await vi.advanceTimersByTimeAsync(23_000);
  expect(read).toHaveBeenCalledTimes(1);

  await vi.advanceTimersByTimeAsync(10_000);
  expect(read).toHaveBeenCalledTimes(2);
});

test("a change to something that is not counted causes no read", async () => {
  const { read, change } = openFigures();

  await change("member");

  expect(read).not.toHaveBeenCalled();
});
