import { readFileSync } from "node:fs";
import fc from "fast-check";
import peggy from "peggy";
import { expect, test } from "vitest";
import { field, options, submit, throughJson } from "../../test/form-engine";
import { FUNCTIONS } from "./functions/catalogue";
import { formulaProblem } from "./parse";

function problemOf(text, use = "show_if") {
  return formulaProblem(text, use, (key) => ["a", "m", "r", "x"].includes(key));
}

function read(name) {
  return readFileSync(new URL(name, import.meta.url), "utf8");
}

test("the committed parser is the one that the grammar generates", () => {
  const generated = peggy.generate(read("grammar.peggy"), {
    output: "source",
    format: "es",
  });

  expect(read("parser.generated.js").trim()).toBe(generated.trim());
});

test.each([
  [
    "${a} >",
    6,
    "The formula ends too soon. Look for a missing value, quote or bracket.",
  ],
  ["${a} / 2", 5, "“/” is not expected here. Write div to divide."],
  ["${a} == 2", 6, "“=” is not expected here. Compare with =, !=, <= or >=."],
  ["1 + ${b}", 4, "No question has the key “b”."],
  ["jr:choice-name(1, '${b}')", 0, "No question has the key “b”."],
  ["${a} = yes", 7, "Write ${yes} for a question, or 'yes' for a text."],
  ["1 + constructor(2)", 4, "There is no function constructor()."],
  ["if(1, 2)", 0, "if() takes 3 values, not 2."],
  [
    "regex(${a}, '(')",
    0,
    "This pattern cannot be used: missing closing ): `(`.",
  ],
  [
    "pulldata('f', 'a', 'b', 1)",
    0,
    "pulldata() reads data from outside the form, which is not supported.",
  ],
  [
    "random() < 0.5",
    0,
    "Put random() in a calculated field, and refer to that field here.",
  ],
  [
    "1 < .",
    4,
    "This formula decides the field's answer, so it cannot read it.",
  ],
])("%s is refused at %i", (text, at, message) => {
  expect(problemOf(text)).toEqual({ at, message });
});

test.each([
  [".>=0 and .<=${a}", "constraint"],
  ["not(selected (., 'yes')) or(. = -99)", "constraint"],
  ["position(..) > 1", "show_if"],
  ["region = current()/../a", "choice_filter"],
  ["once(uuid())", "formula"],
])("%s is supported as a %s", (text, use) => {
  expect(problemOf(text, use)).toBeUndefined();
});

test("thousands of brackets are refused before they overflow the stack", () => {
  expect(problemOf("(".repeat(9000))).toEqual({
    at: 101,
    message: "Use at most 100 levels of brackets.",
  });
});

test("any text is either supported or refused at a place inside it", () => {
  const piece = fc.constantFrom(
    ..."( ) [ ] ' \" , . .. / - + = < ${a} ${ } 1 a if( and é \0".split(" "),
    " ",
  );
  const text = fc.oneof(
    fc.string({ unit: piece, maxLength: 40 }),
    fc.string({ unit: "binary" }),
  );

  fc.assert(
    fc.property(text, (formula) => {
      expect(problemOf(formula)?.at ?? 0).toBeLessThanOrEqual(formula.length);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

const { anyFormula } = fc.letrec((tie) => ({
  anyFormula: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(
      "${a}",
      "${m}",
      "${r}",
      "${x}",
      "..",
      "''",
      "'%Y'",
      "'🦺'",
      "'2027-03-01'",
      "0",
      "-1",
      "2.5",
      "1e308",
    ),
    fc
      .tuple(
        tie("anyFormula"),
        fc.constantFrom("+", "*", "div", "mod", "=", "<", "or"),
        tie("anyFormula"),
      )
      .map((parts) => `(${parts.join(" ")})`),
    tie("anyFormula").map((inner) => `\${r}[${inner}]/x`),
    fc.constantFrom(...FUNCTIONS).chain(([name, { takes }]) =>
      fc
        .array(tie("anyFormula"), {
          minLength: takes[0],
          maxLength: Math.min(takes[1], 3),
        })
        .map((args) => `${name}(${args.join(", ")})`),
    ),
  ),
}));

test("any well-formed formula gives an error or a result that JSON can carry", () => {
  fc.assert(
    fc.property(anyFormula, (formula) => {
      const form = [
        field("calculated", "result", { formula }),
        field("text", "a"),
        field("multichoice", "m", { options: options("p", "q") }),
        field("section", "r", { repeat: {} }),
        field("number", "x"),
      ];

      const checked = submit(form, { m: ["p", "q"], r: [{ x: 1 }, {}] });

      expect(problemOf(formula, "formula")).toBeUndefined();
      expect(throughJson(checked)).toEqual(checked);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
