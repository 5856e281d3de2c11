import { expect, test } from "vitest";
import { mergeDrafts } from "./merge";

const [a, b, c, d] = ["a", "b", "c", "d"].map((key) => ({
  key,
  label: key,
  type: "text",
}));
const draft = (fields, name = "Trench") => ({ name, kind: "audit", fields });

function merge({ base, mine, theirs }) {
  const merged = mergeDrafts(
    { base: draft(base), mine: draft(mine), theirs: draft(theirs) },
    [],
  );
  return { fields: merged.draft.fields, clashes: merged.clashes };
}

test("fields that each designer added keep their places", () => {
  expect(merge({ base: [a, b], mine: [a, c, b], theirs: [a, b, d] })).toEqual({
    fields: [a, c, b, d],
    clashes: [],
  });
});

test("fields that each designer deleted are gone", () => {
  expect(
    merge({ base: [a, b, c], mine: [b, c], theirs: [a, b] }).fields,
  ).toEqual([b]);
});

test.each([
  ["mine", { mine: [b, a], theirs: [a, c, b] }],
  ["theirs", { mine: [a, c, b], theirs: [b, a] }],
])("a new order is kept when it is %s", (_name, sides) => {
  expect(merge({ base: [a, b], ...sides }).fields).toEqual([b, a, c]);
});

test("changes to different properties of one field are combined", () => {
  const merged = merge({
    base: [a],
    mine: [{ ...a, hint: "Mine" }],
    theirs: [{ ...a, required: true }],
  });

  expect(merged).toEqual({
    fields: [{ ...a, hint: "Mine", required: true }],
    clashes: [],
  });
});

test("two changes to one property keep both fields, and say so", () => {
  const merged = merge({
    base: [a],
    mine: [{ ...a, hint: "Mine" }],
    theirs: [{ ...a, hint: "Theirs" }],
  });

  expect(merged).toEqual({
    fields: [
      { ...a, hint: "Theirs" },
      { ...a, key: "a_2", hint: "Mine" },
    ],
    clashes: ["You both changed “a”. Yours is right after theirs: delete one."],
  });
});

test("a field that one deleted and the other changed is kept", () => {
  const merged = merge({
    base: [a, b],
    mine: [b],
    theirs: [{ ...a, hint: "Theirs" }, b],
  });

  expect(merged).toEqual({
    fields: [{ ...a, hint: "Theirs" }, b],
    clashes: ["One of you deleted “a” and the other changed it. It is kept."],
  });
});

test("of two new names, mine is kept and theirs is told", () => {
  const merged = mergeDrafts(
    { base: draft([]), mine: draft([], "Pit"), theirs: draft([], "Hole") },
    [],
  );

  expect(merged.draft.name).toBe("Pit");
  expect(merged.clashes).toEqual([
    "They changed the name to “Hole”. Yours is kept.",
  ]);
});
