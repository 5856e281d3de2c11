import fc from "fast-check";
import { expect, test } from "vitest";
import {
  check,
  errorsOf,
  field,
  options,
  PHOTO,
  submit,
} from "../../test/form-engine";
import { FIELD_TYPES } from "./field";

const ab = { options: options("a", "b") };
const ifA = { show_if: { key: "a", equals: true } };

test.each([
  ["number", {}, 0],
  ["yesno", {}, false],
  ["number", { min: 0, max: 100 }, 100],
  ["text", { max_len: 2 }, "🦺🦺"],
  ["date", {}, "2028-02-29"],
  ["time", {}, "23:59"],
  ["gps", {}, { source: "manual", lat: 0, lng: 0 }],
  ["gps", {}, { source: "manual", address: "Gate 4" }],
  ["signature", {}, { width: 300, height: 100, strokes: [[[1, 2]]] }],
])("a required %s with %j stores %j", (type, rules, answer) => {
  const form = [field(type, "q", { required: true, ...rules })];

  expect(submit(form, { q: answer }).values).toEqual({ q: answer });
});

test.each([
  ["text", "   "],
  ["text", null],
  ["photo", []],
  ["signature", { width: 300, height: 100, strokes: [[]] }],
])("a required %s answered %j is empty", (type, answer) => {
  const form = [field(type, "q", { required: true })];

  expect(errorsOf(form, { q: answer })).toEqual({ q: "This is required." });
});

test.each([
  ["number", { min: 0 }, -1, "Enter 0 or more."],
  ["number", { min: 0, max: 100 }, 150, "Enter a number from 0 to 100."],
  ["number", { integer: true }, 1.5, "Enter a whole number."],
  ["number", {}, "12", "Enter a number."],
  ["text", {}, 12, "The answer must be a text."],
  ["text", { max_len: 2 }, "abc", "Use at most 2 characters."],
  [
    "text",
    { regex: "[0-9]{4}" },
    "12345",
    "This is not in the expected format.",
  ],
  ["date", {}, "2027-02-30", "Enter a real date, such as 2027-03-28."],
  ["time", {}, "24:00", "Enter a time of day, such as 14:30."],
  ["yesno", {}, "true", "Answer Yes or No."],
  ["choice", ab, "A", "Choose from the options offered."],
  ["multichoice", ab, ["a", "a"], "The same item is listed twice."],
  ["photo", { max_items: 1 }, ["x", "y"], "Add at most 1."],
  [
    "gps",
    {},
    { source: "manual", lat: 91, lng: 0 },
    "Latitude must be from -90 to 90.",
  ],
  [
    "gps",
    {},
    { source: "device", lat: 1 },
    "Give both coordinates, or type an address.",
  ],
  [
    "signature",
    {},
    { width: 9, height: 9, strokes: [[[1]]] },
    "The answer must be a signature.",
  ],
  ["note", {}, "read", "This field takes no answer."],
  [
    "number",
    { constraint: { formula: ". < 5", message: "${q} is too deep." } },
    7,
    "7 is too deep.",
  ],
])("a %s with %j refuses %j", (type, rules, answer, message) => {
  expect(errorsOf([field(type, "q", rules)], { q: answer })).toEqual({
    q: message,
  });
});

test("a pattern that would backtrack for ever refuses 5,000 a's", () => {
  const form = [field("text", "q", { regex: "(a+)+b" })];

  expect(errorsOf(form, { q: "a".repeat(5000) })).toEqual({
    q: "This is not in the expected format.",
  });
});

test("too much text for a large pattern is refused where the limit is passed", () => {
  const form = [
    field("section", "r", { repeat: {} }),
    field("text", "q", { regex: "a*|b{1000}c{1000}" }),
  ];

  expect(
    errorsOf(form, { r: Array(10).fill({ q: "a".repeat(10_000) }) }),
  ).toEqual({
    "r[9].q": "There is too much text to check against this form's patterns.",
  });
});

test("keys that the form lacks are refused, whatever they are called", () => {
  const values = JSON.parse(
    '{"__proto__": {"q": 1}, "constructor": 1, "other": 1}',
  );

  expect(Object.keys(errorsOf([field("text", "q")], values))).toEqual([
    "__proto__",
    "constructor",
    "other",
  ]);
});

test.each(FIELD_TYPES.filter((type) => type !== "calculated"))(
  "a %s refuses an answer nested 100,000 deep",
  (type) => {
    const deep = JSON.parse("[".repeat(100_000) + "]".repeat(100_000));
    const form = [field(type, "list"), field(type, "object")];

    const errors = errorsOf(form, {
      list: deep,
      object: { lat: deep, address: deep, strokes: deep },
    });

    expect(Object.keys(errors)).toEqual(["list", "object"]);
  },
);

test("any JSON is either refused or gives values that are accepted unchanged", () => {
  const form = [
    ...FIELD_TYPES.map((type) =>
      field(type, type, { ...ab, formula: "now()" }),
    ),
    field("section", "repeat", { repeat: {} }),
    field("text", "inner"),
  ];
  const answers = fc.dictionary(
    fc.constantFrom(...FIELD_TYPES, "repeat"),
    fc.jsonValue(),
    { maxKeys: 2 },
  );

  fc.assert(
    fc.property(fc.oneof(answers, fc.jsonValue()), (values) => {
      const checked = submit(form, values);
      fc.pre(checked.ok);

      expect(submit(form, checked.values)).toEqual(checked);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a hidden field is neither checked nor saved", () => {
  const form = [field("yesno", "a"), field("number", "b", { max: 1, ...ifA })];

  expect(submit(form, { a: false, b: 99 }).values).toEqual({ a: false });
});

test("a hidden section hides its fields", () => {
  const form = [
    field("yesno", "a"),
    field("section", "s", ifA),
    field("text", "b"),
  ];

  expect(submit(form, { b: "x" }).values).toEqual({});
});

test("on a multichoice, equals means includes", () => {
  const form = [
    field("multichoice", "m", ab),
    field("text", "q", { required: true, show_if: { key: "m", equals: "b" } }),
  ];

  expect(errorsOf(form, { m: ["a", "b"] })).toEqual({ q: "This is required." });
});

test("a choice that its filter does not offer is refused", () => {
  const form = [
    field("choice", "q", { ...ab, choice_filter: { formula: "name != 'b'" } }),
  ];

  expect(errorsOf(form, { q: "b" })).toEqual({
    q: "Choose from the options offered.",
  });
});

test.each([
  ["1 + 1", 2],
  ["today()", "2027-03-01"],
  ["now()", "sent"],
  ["once(1)", "sent"],
  ["random()", "sent"],
  ["uuid()", "sent"],
])("a result sent for %s is stored as %j", (formula, stored) => {
  expect(
    submit([field("calculated", "c", { formula })], { c: "sent" }).values,
  ).toEqual({ c: stored });
});

test.each([
  [[{ q: "pass" }, {}], { "r[1].q": "This is required." }],
  [[], { r: "Add at least 1 entry." }],
  [[{}, {}, {}], { r: "Add at most 2 entries." }],
  [["pass"], { r: "The answer must be a list of entries." }],
])("a repeat answered %j is refused by path", (entries, errors) => {
  const form = [
    field("section", "r", { repeat: { min: 1, max: 2 } }),
    check("q", { required: true }),
  ];

  expect(errorsOf(form, { r: entries })).toEqual(errors);
});

test("media are listed from answers and remarks, inside repeats too", () => {
  const form = [
    check("q"),
    field("section", "r", { repeat: {} }),
    field("video", "v"),
  ];

  expect(
    submit(form, { r: [{ v: ["AB"] }] }, { q: { photos: [PHOTO] } }).media,
  ).toEqual([
    { id: PHOTO, field_key: "q", kind: "photo", path: "q" },
    { id: "ab", field_key: "v", kind: "video", path: "r[0].v" },
  ]);
});

test.each(["other", "s"])(
  "a remark on %s, which is no question, is refused",
  (path) => {
    const form = [field("section", "s"), check("q")];

    expect(errorsOf(form, {}, { [path]: { note: "x" } })).toEqual({
      [path]: "The form has no such question.",
    });
  },
);

test("the record's position is its first GPS answer", () => {
  const form = [field("gps", "a"), field("gps", "b"), field("gps", "c")];
  const values = {
    c: { source: "device", lat: 3, lng: 3 },
    b: { source: "device", lat: 2, lng: 2 },
  };

  expect(submit(form, values).position).toEqual({
    source: "device",
    lat: 2,
    lng: 2,
  });
});

test.each([
  [{ source: "device", accuracy_m: 50 }, []],
  [{ source: "device", accuracy_m: 51 }, ["low_accuracy"]],
  [{ source: "device", mocked: true }, ["mocked_location"]],
  [{ source: "manual" }, ["manual"]],
])("a position with %j is flagged %j", (fix, flags) => {
  const values = { g: { lat: -33.4489, lng: -70.6693, ...fix } };

  expect(submit([field("gps", "g")], values).flags).toEqual(flags);
});
