import { expect, test } from "vitest";
import { check, field, options } from "../../test/form-engine";
import { publishProblems, WHOLE_FORM } from "./publish-check";

test("a form with nothing to answer is refused", () => {
  expect(publishProblems([field("section", "s"), field("note", "n")])).toEqual({
    [WHOLE_FORM]: "Add at least one question.",
  });
});

test("a form past the limit of fields is refused", () => {
  expect(publishProblems(Array(2001).fill(check("q")))).toEqual({
    [WHOLE_FORM]: "A form has at most 2000 fields.",
  });
});

test.each([
  ["text", { label: " " }, "Give this question a label."],
  ["number", { min: 2, max: 1 }, "The minimum is above the maximum."],
  [
    "number",
    { min: 1.2, max: 1.8, integer: true },
    "No whole number lies between the minimum and the maximum.",
  ],
  [
    "number",
    { acceptable: { min: 2, max: 1 } },
    "The acceptable range starts above its end.",
  ],
  ["text", { max_len: 0 }, "The maximum length must be 1 or more."],
  [
    "text",
    { regex: "[0-9" },
    "This pattern cannot be used: missing closing ]: `[0-9`.",
  ],
  [
    "text",
    { regex: "a{1000}b{1000}c{1000}" },
    "This pattern is too large. Make it simpler.",
  ],
  ["choice", {}, "Add at least one option."],
  ["choice", { options: options("a", "a") }, "Two options have the value “a”."],
  ["photo", { max_items: 11 }, "Allow from 1 to 10 items."],
  ["section", { repeat: { max: 501 } }, "A section repeats at most 500 times."],
  ["section", { repeat: {} }, "Add a question to this repeating section."],
  ["calculated", {}, "Enter a formula."],
  [
    "calculated",
    { formula: "1 + ${gone}" },
    "The formula, at character 5: No question has the key “gone”.",
  ],
  [
    "text",
    { show_if: { key: "gone", equals: 1 } },
    "The condition needs the question “gone”, which is not in the form.",
  ],
  [
    "text",
    { show_if: { key: "rail", equals: "maybe" } },
    "The condition needs the answer “maybe”, which “rail” cannot have.",
  ],
])("a %s with %j is refused", (type, rules, message) => {
  expect(publishProblems([check("rail"), field(type, "q", rules)])).toEqual({
    q: message,
  });
});

test.each(["a[0]", "a}", " a", "__proto__", "constructor"])(
  "the key %j is refused",
  (key) => {
    expect(Object.keys(publishProblems([field("text", key)]))).toEqual([key]);
  },
);

test.each(["q-1.2", "1", "Pump pressure", "安全"])(
  "the key %j can be used and referred to",
  (key) => {
    expect(
      publishProblems([
        field("text", key),
        field("calculated", "c", { formula: `\${${key}}` }),
      ]),
    ).toEqual({});
  },
);

test("two fields cannot share a key", () => {
  expect(publishProblems([check("q"), check("q")])).toEqual({
    q: "Two fields have the key “q”.",
  });
});

test("a key cannot take another type than it had in an earlier version", () => {
  expect(publishProblems([field("text", "q")], [field("number", "q")])).toEqual(
    {
      q: "An earlier version has this as a number field. Add a new field instead of changing its type.",
    },
  );
});

test("a cycle is reported on its own fields, not on those behind it", () => {
  const after = (key) => ({ show_if: { key, equals: "pass" } });

  const problems = publishProblems([
    check("a", after("b")),
    check("b", after("a")),
    check("c", after("b")),
  ]);

  expect(Object.keys(problems)).toEqual(["a", "b"]);
});

test("a section cannot depend on a field inside it", () => {
  const form = [
    field("section", "s", { show_if: { key: "q", equals: "pass" } }),
    check("q"),
  ];

  expect(Object.keys(publishProblems(form))).toEqual(["s", "q"]);
});

test("two constraints may read each other's answers", () => {
  const constraint = { formula: "${low} < ${high}" };

  expect(
    publishProblems([
      field("number", "low", { constraint }),
      field("number", "high", { constraint }),
    ]),
  ).toEqual({});
});

test("patterns that are each allowed can be too large together", () => {
  const form = Array.from({ length: 2000 }, (_, index) =>
    field("text", `q${index}`, { regex: `${index}a{1000}b{1000}` }),
  );

  expect(publishProblems(form)).toEqual({
    q99: "The form's patterns are too large. Make them simpler.",
  });
});
