import { expect, test } from "vitest";
import { field, open, options } from "../../test/form-engine";
import { conditionFromRules, rulesFromCondition } from "./condition-rules";

const fields = [
  field("number", "depth"),
  field("yesno", "safe"),
  field("date", "due"),
  field("text", "size"),
  field("multichoice", "hazards", { options: options("gas", "dust") }),
];

const values = {
  depth: -1,
  safe: false,
  due: "2027-03-28",
  size: `5' 2"`,
  hazards: ["gas", "dust"],
};

const cases = [
  [{ key: "depth", test: "above", value: -1.5 }, true],
  [{ key: "due", test: "below", value: "2027-03-28" }, false],
  [{ key: "safe", test: "answered" }, true],
  [{ key: "safe", test: "is_not", value: false }, false],
  [{ key: "size", test: "is", value: `5' 2"` }, true],
  [{ key: "hazards", test: "is", value: "gas" }, true],
  [{ key: "hazards", test: "is_not", value: "gas" }, false],
];

test("a single “is” becomes the simple condition", () => {
  const rules = [{ key: "safe", test: "is", value: true }];

  expect(conditionFromRules({ match: "all", rules }, fields)).toEqual({
    key: "safe",
    equals: true,
  });
});

test.each(cases)("the rule %j shows its field: %s", (rule, visible) => {
  const show_if = conditionFromRules(
    { match: "all", rules: [rule, rule] },
    fields,
  );

  expect(
    open([...fields, field("text", "q", { show_if })], values).field("q")
      .visible,
  ).toBe(visible);
});

test.each(cases)("the rule %j is read back from its formula", (rule) => {
  const rules = {
    match: "any",
    rules: [rule, { key: "depth", test: "answered" }],
  };

  expect(rulesFromCondition(conditionFromRules(rules, fields))).toEqual(rules);
});

test.each([
  "${a} = 1 and ${b} = 2 or ${c} = 3",
  "${a} >= 1",
  "${a} = ${b}",
  "((",
])("%s is a free formula", (formula) => {
  expect(rulesFromCondition({ formula })).toBeUndefined();
});
