import { setImmediate } from "node:timers/promises";
import type { Pool } from "pg";

type Batch<Item, Result> = { items: Item[]; result: Promise<Result> };

/**
 * Makes the calls of one turn of the event loop share a `run`, and its result.
 * A busy server so needs few round trips, and an idle one adds no wait. Each
 * `run` starts after its last call, so nobody gets an older state of the data.
 */
export function batched<Item, Result>(
  run: (pool: Pool, items: Item[]) => Promise<Result>,
): (pool: Pool, item: Item) => Promise<Result> {
  const gathering = new Map<Pool, Batch<Item, Result>>();

  function startBatch(pool: Pool): Batch<Item, Result> {
    const items: Item[] = [];
    const result = setImmediate().then(() => {
      gathering.delete(pool);
      return run(pool, items);
    });
    return { items, result };
  }

  return (pool, item) => {
    const batch = gathering.get(pool) ?? startBatch(pool);
    gathering.set(pool, batch);
    batch.items.push(item);
    return batch.result;
  };
}
