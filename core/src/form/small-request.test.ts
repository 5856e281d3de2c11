// A small submission must not make the server do, or store, a great deal.

import { expect, test } from "vitest";
import { errorsOf, field } from "../../test/form-engine";

const KITS = field("section", "kits", { repeat: {} });
const TOO_MUCH = "This form's formulas are too much work for so many answers.";

test("a very long repeating section takes fewer entries", () => {
  const texts = Array.from({ length: 1000 }, (_, n) => field("text", `t${n}`));

  expect(errorsOf([KITS, ...texts], { kits: Array(101).fill({}) })).toEqual({
    kits: "Add at most 100 entries.",
  });
});

test("a long text cannot be copied into every entry", () => {
  const form = [
    field("text", "log"),
    KITS,
    field("calculated", "copy", { formula: "${log}" }),
  ];

  const errors = errorsOf(form, {
    log: "x".repeat(10_000),
    kits: Array(500).fill({}),
  });

  expect(errors["kits[499].copy"]).toBe(TOO_MUCH);
});

test("the answers that messages show count as work", () => {
  const constraint = { formula: "false()", message: "${a}".repeat(2500) };
  const form = [
    KITS,
    field("text", "a"),
    field("section", "vans", { repeat: {} }),
    field("number", "b", { constraint }),
  ];

  const errors = errorsOf(form, {
    kits: Array(500).fill({}),
    vans: Array(5).fill({ b: 1 }),
  });

  expect(errors["vans[4].b"]).toBe(TOO_MUCH);
});
