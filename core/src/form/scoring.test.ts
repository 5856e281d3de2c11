import { expect, test } from "vitest";
import { check, errorsOf, field, PHOTO, submit } from "../../test/form-engine";
import { scoreText } from "./scoring";

test("N/A, unanswered and hidden questions count on neither side", () => {
  const form = [
    check("a"),
    check("b"),
    check("na"),
    check("blank"),
    check("hidden", { show_if: { key: "a", equals: "fail" } }),
  ];

  const { score } = submit(form, {
    a: "pass",
    b: "fail",
    na: "na",
    hidden: "pass",
  });

  expect(score).toEqual({ earned: 1, possible: 2 });
});

test("with nothing counted, there is no score", () => {
  expect(submit([check("a")], { a: "na" }).score).toBeNull();
});

test("each section has its own score, over all its entries", () => {
  const form = [
    field("section", "s"),
    check("a"),
    field("section", "r", { repeat: {} }),
    check("b"),
  ];

  expect(
    submit(form, { a: "fail", r: [{ b: "pass" }, { b: "pass" }] })
      .sectionScores,
  ).toEqual({
    s: { earned: 0, possible: 1 },
    r: { earned: 2, possible: 2 },
  });
});

test("a multichoice adds up its ticks, out of all that earn something", () => {
  const options = [
    { value: "hat", label: "Hat", score: 2 },
    { value: "boots", label: "Boots", score: 3 },
    { value: "sandals", label: "Sandals", score: -1 },
  ];

  const { score } = submit([field("multichoice", "m", { options })], {
    m: ["hat", "sandals"],
  });

  expect(score).toEqual({ earned: 1, possible: 5 });
});

test.each([
  [19.4, [{ key: "oxygen" }]],
  [19.5, []],
  [23.6, [{ key: "oxygen" }]],
])("a reading of %d is saved, with the findings %j", (oxygen, findings) => {
  const form = [
    field("number", "oxygen", { acceptable: { min: 19.5, max: 23.5 } }),
  ];

  expect(submit(form, { oxygen })).toMatchObject({
    values: { oxygen },
    findings,
  });
});

test("a finding inside a repeat has its path", () => {
  const form = [field("section", "r", { repeat: {} }), check("q")];

  expect(submit(form, { r: [{ q: "pass" }, { q: "fail" }] }).findings).toEqual([
    { key: "q", path: "r[1].q" },
  ]);
});

test.each([
  ["pass", {}, {}],
  ["fail", { note: " " }, { q: "Add a note and a photo for this finding." }],
  ["fail", { note: "Loose" }, { q: "Add a photo for this finding." }],
  ["fail", { note: "Loose", photos: [PHOTO] }, {}],
])(
  "where a finding needs a note and a photo, %s with %j gives %j",
  (answer, remark, errors) => {
    const form = [check("q", { on_finding: { note: true, photo: true } })];

    expect(errorsOf(form, { q: answer }, { q: remark })).toEqual(errors);
  },
);

test.each([
  [4, 6, "67% (4/6)"],
  [299, 300, "99% (299/300)"],
  [-1, 0, "-1/0"],
])("%d of %d reads %s", (earned, possible, text) => {
  expect(scoreText({ earned, possible })).toBe(text);
});
