import { afterAll, expect, inject, test } from "vitest";
import { openStage } from "../stage";
import { FAULTS } from "./faults";
import { simulate } from "./simulate";

/** `npm run simulate` hands in its own. A single one is being looked into, so its failure is shrunk. */
const askedSeeds = inject("seeds");
const seeds = askedSeeds ?? [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const shrink = seeds.length === 1;

const counts = {};
function count(group, name, times = 1) {
  counts[group] ??= {};
  counts[group][name] = (counts[group][name] ?? 0) + times;
}

const stage = await openStage();
afterAll(async () => {
  if (askedSeeds) console.log(JSON.stringify(counts, null, 2));
  await stage.close();
});

test.each(seeds)(
  "three phones lose and double nothing through the faults of seed %i",
  async (seed) => {
    await expect(
      simulate(stage, seed, { count, shrink }),
    ).resolves.toBeUndefined();
  },
);

if (!askedSeeds)
  test("those seeds met every kind of fault", () => {
    expect(Object.keys(counts.Fault).sort()).toEqual(
      Object.keys(FAULTS).sort(),
    );
  });
