import { expect, test } from "vitest";
import { errorsOf, field, options, submit } from "../../test/form-engine";

const fields = [
  field("number", "depth"),
  field("number", "empty"),
  field("number", "hidden", { show_if: { formula: "false()" } }),
  field("yesno", "safe"),
  field("yesno", "unasked"),
  field("date", "due"),
  field("time", "start"),
  field("gps", "place"),
  field("multichoice", "hazards", {
    options: options("gas", "hot work", "hot"),
  }),
  field("section", "kits", { repeat: {} }),
  field("text", "tag"),
  field("number", "weight"),
  field("section", "end"),
];

const values = {
  depth: 1.5,
  hidden: 7,
  safe: false,
  due: "2027-03-28",
  start: "06:00",
  place: { source: "device", lat: 45.5, lng: 9.25, accuracy_m: 8 },
  hazards: ["gas", "hot work"],
  kits: [{ tag: "A", weight: 2 }, { tag: "B" }, { tag: "C", weight: 6 }],
};

function resultOf(formula) {
  return submit([...fields, field("calculated", "result", { formula })], values)
    .values.result;
}

test.each([
  ["1 + 2 * 3", 7],
  ["(1 + 2) * 3", 9],
  ["10 - 4 - 3", 3],
  ["7 div 2", 3.5],
  ["-7 mod 3", -1],
  ["2 - -${depth}", 3.5],
  ["0.1 + 0.2", 0.3],
  ["0.1 + 0.2 = 0.3", true],
  ["0.1 + 0.2 <= 0.3", true],
  ["NOT(1 = 2)", true],
  ["1 div 0", undefined],
  ["'10' > '9'", true],
  ["'1.0' = 1", true],
  ["'1.0' = '1'", false],
  ["true() or false() and false()", true],
  ["1 = 1 AND ‘a’ = “a”", true],
])("operators: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["${empty} + 1", undefined],
  ["${empty} = ''", true],
  ["${empty} = 0", false],
  ["${empty} != 0", true],
  ["${empty} < 1 or ${empty} >= 1", false],
  ["coalesce(${empty}, 0) + 1", 1],
  ["concat('a', ${empty}, 'b')", "ab"],
  ["string(${empty} + 1)", "NaN"],
  ["count-selected(${empty})", 0],
  ["${hidden} = ''", true],
  ["${hidden} != 7", true],
])("empty answers: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["${safe} = 'no'", true],
  ["${safe} = 'yes'", false],
  ["${safe} = 'false'", true],
  ["${safe} = false()", true],
  ["${safe} != ''", true],
  ["selected(${safe}, 'no')", true],
  ["if(${safe}, 'a', 'b')", "b"],
  ["number(${safe})", 0],
  ["${unasked} = false()", false],
  ["boolean('false')", true],
  ["boolean-from-string('false')", false],
])("yes and no: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["today()", "2027-03-01"],
  ["${due} - today()", 27],
  ["${due} > date('2027-03-27')", true],
  ["date(today() - 1)", "2027-02-28"],
  ["date(concat(2027, '-', 3, '-', 5))", "2027-03-05"],
  ["date(now())", "2027-03-01"],
  ["date('2027-02-30') = ''", true],
  ["date-time(1.5)", "1970-01-02T12:00:00"],
  ["decimal-date-time('1970-01-02T06:00:00Z')", 1.25],
  ["decimal-time(${start})", 0.25],
  ["${start} < '14:30'", true],
  ["format-date(${due}, '%a %e %b %y')", "Sun 28 Mar 27"],
  ["format-date-time(now(), '%d/%m/%Y %H:%M')", "01/03/2027 18:00"],
  ["duration()", 120],
])("dates: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["selected(${hazards}, 'hot work')", true],
  ["selected(${hazards}, 'hot')", false],
  ["selected('1 -99', -99)", true],
  ["count-selected(${hazards})", 2],
  ["selected-at(${hazards}, 1)", "hot work"],
  ["selected-at(${place}, 1)", "9.25"],
  ["jr:choice-name('gas', '${hazards}')", "GAS"],
])("choices: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["count(${kits})", 3],
  ["count-non-empty(${weight})", 2],
  ["sum(${weight})", 8],
  ["min(${weight})", 2],
  ["max(${weight}, 4)", 6],
  ["join(', ', ${tag})", "A, B, C"],
  ["${tag} = 'C'", true],
  ["indexed-repeat(${tag}, ${kits}, 3)", "C"],
  ["indexed-repeat(${tag}, ${kits}, 4) = ''", true],
  ["count(${kits}[weight > 1])", 2],
  ["count(${kits}[${weight} > 5])", 1],
  ["sum(${weight}[. > 2])", 6],
  ["${weight}[../tag = 'A']", 2],
  ["${kits}[2]/tag", "B"],
  ["${kits}[position() = 3]/tag", "C"],
  ["sum(/data/kits/weight)", 8],
])("repeats: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["substr('scaffold', 1, 4)", "caf"],
  ["substr('scaffold', -3)", "old"],
  ["substring('scaffold', 2, 3)", "caf"],
  ["substring-before('a-b-c', '-')", "a"],
  ["substring-after('a-b-c', '-')", "b-c"],
  ["translate('a-b c', '- ', '_')", "a_bc"],
  ["string-length('安全🦺')", 3],
  ["normalize-space(' a   b ')", "a b"],
  ["upper(trim(' a '))", "A"],
  [
    "contains('rail', 'ai') and starts-with('rail', 'r') and ends-with('rail', 'l')",
    true,
  ],
  ["regex('12345', '[0-9]{4}')", false],
  ["regex('1234', '^[0-9]{4}$')", true],
  ["regex('خطر', '[\\u0600-\\u06FF]+')", true],
  ["string(1 div 10000000)", "0.0000001"],
  ["string-length(uuid(12))", 12],
])("text: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test.each([
  ["round(1.005, 2)", 1.01],
  ["round(-2.5)", -2],
  ["round(1250, -2)", 1300],
  ["int(-2.7)", -2],
  ["pow(2, 10) + sqrt(9) + abs(-1) + log10(100)", 1030],
  ["checklist(2, -1, true(), 0, '1')", true],
  ["weighted-checklist(-1, 4, true(), 5, false(), 1)", false],
  ["round(distance('0 0', '0 1'))", 111319],
  ["round(distance(${place}, '45.5 9.25;45.501 9.25'))", 111],
  ["distance(${place}, ${empty}) >= 0", false],
])("numbers: %s gives %j", (formula, result) => {
  expect(resultOf(formula)).toBe(result);
});

test("a sum of 4,000 terms does not overflow the stack", () => {
  expect(resultOf(`${"1+".repeat(3999)}1`)).toBe(4000);
});

test("a text that grows out of bounds is an error on its field", () => {
  const form = [
    field("text", "a"),
    field("calculated", "b", { formula: "concat(${a}, ${a}, ${a}, ${a})" }),
    field("calculated", "c", { formula: "concat(${b}, ${b}, ${b}, ${b})" }),
  ];

  expect(errorsOf(form, { a: "x".repeat(10_000) })).toEqual({
    c: "A formula here makes a text of over 100000 characters.",
  });
});

test("a formula that would run for hours is stopped, with an error on its field", () => {
  const formula =
    "count(${kits}[count(${kits}[count(${kits}[count(${kits}) > 0]) > 0]) > 0])";
  const form = [...fields, field("calculated", "result", { formula })];

  expect(errorsOf(form, { kits: Array(500).fill({}) })).toEqual({
    result: "This form's formulas are too much work for so many answers.",
  });
});
