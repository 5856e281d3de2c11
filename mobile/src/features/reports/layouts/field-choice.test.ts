import { expect, test } from "vitest";
import { choiceOf, keysOf, moved, toggled } from "./field-choice";

const ALL = [{ key: "a" }, { key: "b" }, { key: "c" }];

test("a layout's fields come first, in its order, and the rest follow unticked", () => {
  expect(choiceOf(ALL, ["c", "a"])).toEqual([
    { key: "c", ticked: true },
    { key: "a", ticked: true },
    { key: "b", ticked: false },
  ]);
});

test("every field in the form's order is saved as an empty list", () => {
  expect(keysOf(ALL, toggled(choiceOf(ALL, ["a", "b"]), "c"))).toEqual([]);
});

test("an unticked field is left out", () => {
  expect(keysOf(ALL, toggled(choiceOf(ALL, []), "b"))).toEqual(["a", "c"]);
});

test("a moved field is saved in its new place", () => {
  expect(keysOf(ALL, moved(choiceOf(ALL, []), 2, 1))).toEqual(["a", "c", "b"]);
});
