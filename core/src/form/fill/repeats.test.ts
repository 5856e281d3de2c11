import { expect, test } from "vitest";
import { context, field, open } from "../../../test/form-engine";

function kits(repeat = {}) {
  return [
    field("number", "wanted"),
    field("calculated", "total", { formula: "sum(${weight})" }),
    field("section", "kits", { repeat }),
    field("number", "weight"),
    field("text", "why", { show_if: { formula: "${weight} > 5" } }),
  ];
}

test("a new form starts with a repeat's fewest entries, which cannot be removed", () => {
  expect(open(kits({ min: 1, max: 2 })).pages()[1].repeat).toEqual({
    entries: [{ id: 0, paths: ["kits[0].weight", "kits[0].why"] }],
    canAdd: true,
    canRemove: false,
  });
});

test("no entry is added past the maximum", () => {
  const session = open(kits({ max: 1 }), { kits: [{}] });

  session.addEntry("kits");

  expect(session.draft().values.kits).toEqual([{}]);
});

test("a condition inside a repeat reads its own entry", () => {
  const session = open(kits(), { kits: [{}, {}] });

  session.setAnswer("kits[1].weight", 9);

  expect([
    session.field("kits[0].why").visible,
    session.field("kits[1].why").visible,
  ]).toEqual([false, true]);
});

test("a total follows the removal of an entry", () => {
  const session = open(kits(), { kits: [{ weight: 1 }, { weight: 2 }] });

  session.removeEntry("kits", 0);

  expect(session.field("total").answer).toBe(2);
});

test("remarks follow their entries when one is removed", () => {
  const session = open(kits(), { kits: [{ weight: 1 }, { weight: 2 }] });
  session.setRemark("kits[0].weight", { note: "First" });
  session.setRemark("kits[1].weight", { note: "Second" });

  session.removeEntry("kits", 0);

  expect(session.finish(context).remarks).toEqual({
    "kits[0].weight": { note: "Second" },
  });
});

test("a field that is still on screen reads as hidden once its entry is gone", () => {
  const session = open(kits(), { kits: [{ weight: 1 }] });
  session.field("kits[0].weight");

  session.removeEntry("kits", 0);

  expect(session.field("kits[0].weight").visible).toBe(false);
});

test("a new entry gets its defaults", () => {
  const session = open(
    [...kits(), field("number", "n", { default: { formula: "position(..)" } })],
    { kits: [{}] },
  );

  session.addEntry("kits");

  expect(session.draft().values.kits).toEqual([{}, { n: 2 }]);
});

test("lowering a count hides the last entries without losing them", () => {
  const session = open(kits({ count: { formula: "${wanted}" } }), {
    wanted: 2,
    kits: [{ weight: 1 }, { weight: 2 }],
  });

  session.setAnswer("wanted", 1);

  expect(session.finish(context).values).toEqual({
    wanted: 1,
    total: 1,
    kits: [{ weight: 1 }],
  });
  expect(session.draft().values.kits).toEqual([{ weight: 1 }, { weight: 2 }]);
});

test("a count past the limit is refused, naming the limit", () => {
  const session = open(kits({ count: { formula: "${wanted}" } }), {
    wanted: 0,
  });

  session.setAnswer("wanted", 501);

  expect(session.field("kits").error).toContain("at most 500 times");
});

test("a label that lists a repeat's answers is cut short when they are very long", () => {
  const session = open([field("note", "all", { label: "${why}" }), ...kits()], {
    kits: Array(100).fill({ weight: 9, why: "x".repeat(6000) }),
  });

  expect(session.field("all").label).toMatch(/^x{6000}, x{6000}…$/);
});
