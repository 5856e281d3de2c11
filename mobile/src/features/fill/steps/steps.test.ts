import { expect, test } from "vitest";
import { field, open } from "../../../../../core/test/form-engine";
import {
  firstStep,
  pathsAt,
  problemAfter,
  resumedStep,
  stepAfter,
  stepBefore,
  stepWith,
} from "./steps";

const HIDDEN = { show_if: { formula: "false()" } };

function questions(count, prefix = "q", rules = {}) {
  return Array.from({ length: count }, (_, index) =>
    field("text", `${prefix}${index}`, rules),
  );
}

/** The fields of each step that Next leads through. */
function walkThrough(session, step = firstStep(session)) {
  const next = stepAfter(session, step);
  return [pathsAt(session, step), ...(next ? walkThrough(session, next) : [])];
}

const WITH_HIDDEN_SECTION = [
  field("text", "a"),
  field("section", "hidden", HIDDEN),
  field("text", "b"),
  field("section", "last"),
  field("text", "c"),
];

test("Next skips a hidden section", () => {
  expect(walkThrough(open(WITH_HIDDEN_SECTION))).toEqual([["a"], ["c"]]);
});

test("Previous skips a hidden section", () => {
  expect(stepBefore(open(WITH_HIDDEN_SECTION), { page: 2, part: 0 })).toEqual({
    page: 0,
    part: 0,
  });
});

test("a long section is cut into equal parts", () => {
  const steps = walkThrough(open(questions(32)));

  expect(steps.map((paths) => paths.length)).toEqual([16, 16]);
});

test("a part whose questions are all hidden is skipped", () => {
  const session = open([
    ...questions(30, "a", HIDDEN),
    ...questions(30, "b"),
    ...questions(30, "c", HIDDEN),
  ]);

  expect(walkThrough(session).map(([first]) => first)).toEqual(["b0"]);
});

test("blank entries are walked through, and then listed", () => {
  const session = open([
    field("section", "kits", { repeat: { min: 2 } }),
    field("text", "tag"),
  ]);

  expect(walkThrough(session)).toEqual([["kits[0].tag"], ["kits[1].tag"], []]);
});

test("an entry that holds only a default is still walked through", () => {
  const session = open([
    field("section", "kits", { repeat: { min: 1 } }),
    field("date", "day", { default: { formula: "today()" } }),
  ]);

  expect(walkThrough(session)).toEqual([["kits[0].day"], []]);
});

test("entries that were begun are only listed", () => {
  const session = open(
    [field("section", "kits", { repeat: {} }), field("text", "tag")],
    { kits: [{ tag: "A" }, {}] },
  );

  expect(walkThrough(session)).toEqual([[]]);
});

test("a problem deep in a long section is found in its part", () => {
  const session = open([
    ...questions(299),
    field("text", "last", { required: true }),
  ]);

  expect(stepWith(session, session.summary().nextProblem)).toEqual({
    page: 0,
    part: 9,
  });
});

test("a problem inside a repeating section is found in its entry", () => {
  const session = open(
    [
      field("section", "kits", { repeat: {} }),
      field("text", "tag", { required: true }),
    ],
    { kits: [{ tag: "A" }, {}] },
  );

  expect(stepWith(session, session.summary().nextProblem)).toEqual({
    page: 0,
    entry: 1,
    part: 0,
  });
});

test("a draft that was left in a section that is now hidden opens at its start", () => {
  const left = { page: 1, part: 0 };

  expect(resumedStep(open(WITH_HIDDEN_SECTION), left)).toEqual({
    page: 0,
    part: 0,
  });
});

test.each([
  [undefined, "a"],
  ["a", "kits[0].b"],
  ["kits[0].b", "a"],
])("the problem after %s is %s", (previous, next) => {
  const session = open([
    field("text", "a", { required: true }),
    field("section", "kits", { repeat: { min: 1 } }),
    field("text", "b", { required: true }),
  ]);

  expect(problemAfter(session, previous).path).toBe(next);
});
