import { expect, test } from "vitest";
import { mergeVersions } from "./merge-versions";

const text = (key, label = key) => ({ key, label, type: "text" });
const choice = (options) => ({ key: "c", label: "C", type: "choice", options });

test("removed fields follow the newest version's, whose labels win", () => {
  const merged = mergeVersions([
    [text("b", "New"), text("c")],
    [text("a"), text("b", "Old")],
  ]);

  expect(merged.map(({ def, removed }) => [def.label, removed])).toEqual([
    ["New", false],
    ["c", false],
    ["a", true],
  ]);
});

test("a removed option follows the others", () => {
  const [merged] = mergeVersions([
    [choice([{ value: "b", label: "New" }])],
    [
      choice([
        { value: "a", label: "Gone" },
        { value: "b", label: "Old" },
      ]),
    ],
  ]);

  expect(merged.def.options.map(({ label }) => label)).toEqual(["New", "Gone"]);
});

test("a question that moved into a repeat has answers in both places", () => {
  const repeat = { key: "items", label: "Items", type: "section", repeat: {} };

  const [, merged] = mergeVersions([[repeat, text("tag")], [text("tag")]]);

  expect([...merged.answeredIn]).toEqual(["items", null]);
  expect(merged.section.label).toBe("Items");
});
