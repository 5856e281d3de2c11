import fc from "fast-check";
import { publishProblems } from "../src/form/publish-check";
import { check, field, open, PHOTO } from "./form-engine";

const KEYS = ["a", "b", "c", "d", "e", "f", "g", "h"];

/** One of these formulas, with any key in place of `@`. */
function formulaOf(...shapes) {
  return fc
    .tuple(fc.constantFrom(...shapes), fc.constantFrom(...KEYS))
    .map(([shape, key]) => ({ formula: shape.replaceAll("@", `\${${key}}`) }));
}

function sometimes(arbitrary) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, arbitrary);
}

const condition = formulaOf(
  "@ != ''",
  "@ = ''",
  "@ > 1",
  "not(selected(@, 'fail'))",
  "count(@) < 2",
  "position(..) = 1",
  "today() = '2027-03-01'",
  "decimal-time(now()) < 0.5",
);

const calculation = formulaOf(
  "sum(@)",
  "count(@) + position(..)",
  "today()",
  "now()",
  "once(@)",
  "random() * 2",
  "if(random() < 0.5, '', 'x')",
  "concat(@, uuid())",
);

const question = fc.record({
  type: fc.constantFrom("number", "text", "choice", "multichoice"),
  label: formulaOf("Plain", "About @").map(({ formula }) => formula),
  options: fc.constant(check("any").options),
  show_if: sometimes(condition),
  required: sometimes(condition),
  constraint: sometimes(condition),
  default: sometimes(formulaOf("2", "@", "'pass'")),
  choice_filter: sometimes(formulaOf("name != @", "name = 'fail' or @ = ''")),
  on_finding: sometimes(fc.constant({ note: true })),
});

const calculated = fc.record({
  type: fc.constant("calculated"),
  formula: calculation.map(({ formula }) => formula),
  show_if: sometimes(condition),
});

const section = fc.record({
  type: fc.constant("section"),
  show_if: sometimes(condition),
  repeat: fc.option(
    fc.record({
      min: fc.nat(2),
      max: fc.constant(3),
      count: sometimes(formulaOf("@", "2")),
    }),
    { nil: undefined },
  ),
});

const publishableForm = fc
  .array(fc.oneof(question, question, calculated, section), {
    minLength: KEYS.length,
    maxLength: KEYS.length,
  })
  .map((parts) =>
    parts.map((part, index) => field(part.type, KEYS[index], part)),
  )
  .filter((fields) => Object.keys(publishProblems(fields)).length === 0);

const ANSWERS = {
  number: [0, 1, 2, 3, undefined],
  text: ["fail", "2", " ", undefined],
  choice: ["pass", "fail", "na", undefined],
  multichoice: [["pass"], ["pass", "fail"], []],
};

export function pathsOf(session) {
  return session
    .pages()
    .flatMap(({ key, paths, repeat }) => [
      ...(key ? [key] : []),
      ...paths,
      ...(repeat?.entries ?? []).flatMap((entry) => entry.paths),
    ]);
}

function pick(list, number) {
  return list[number % list.length];
}

function act(session, [where, what]) {
  // Reading every field is what a screen does, and fills the session's cache.
  const { path, field } = pick(pathsOf(session).map(session.field), where);
  if (field.type === "calculated") return;
  if (field.type === "section") {
    if (what % 2) session.addEntry(path);
    else session.removeEntry(path, what % 3);
  } else if (what % 7 === 0)
    session.setRemark(path, { note: `Note ${what}`, photos: [PHOTO] });
  else if (what % 23 === 0)
    session.setUnread(path, { text: "1x", message: "Unreadable." });
  else session.setAnswer(path, pick(ANSWERS[field.type], what));
}

/** A form with every kind of logic, and what somebody does in it. */
export const anyFilling = fc.record({
  fields: publishableForm,
  steps: fc.array(fc.tuple(fc.nat(999), fc.nat(999)), {
    maxLength: 25,
    size: "max",
  }),
});

export function fillIn({ fields, steps }) {
  const session = open(fields);
  for (const step of steps) act(session, step);
  return session;
}
