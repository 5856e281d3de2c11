import { expect, test } from "vitest";
import { field, open, options } from "../../../test/form-engine";

test("a choice is required only while its filter offers something", () => {
  const session = open([
    field("text", "wanted"),
    field("choice", "gate", {
      required: true,
      options: options("a"),
      choice_filter: { formula: "name = ${wanted}" },
    }),
  ]);
  expect(session.field("gate").error).toBeUndefined();

  session.setAnswer("wanted", "a");

  expect(session.field("gate").error).toBe("This is required.");
});

test("a required question can have a message of its own", () => {
  const session = open([
    field("text", "tag", { required: true, required_message: "Read the tag" }),
  ]);

  expect(session.field("tag").error).toBe("Read the tag");
});

test("an option's label follows the answer that it names", () => {
  const session = open([
    field("text", "name"),
    field("choice", "lead", { options: [{ value: "1", label: "${name}" }] }),
  ]);
  expect(session.field("lead").options).toEqual([{ value: "1", label: "1" }]);

  session.setAnswer("name", "Ann");

  expect(session.field("lead").options).toEqual([{ value: "1", label: "Ann" }]);
});

const CREW = [
  field("text", "name"),
  field("choice", "lead", { options: [{ value: "1", label: "${name}" }] }),
];

test("a label shows the answer behind a chosen option's label", () => {
  const session = open(
    [...CREW, field("note", "ask", { label: "Ask ${lead}" })],
    { lead: "1" },
  );
  expect(session.field("ask").label).toBe("Ask ");

  session.setAnswer("name", "Ann");

  expect(session.field("ask").label).toBe("Ask Ann");
});

test("a formula reads the answer behind an option's label", () => {
  const formula = "jr:choice-name(${lead}, '${lead}')";
  const session = open([field("calculated", "who", { formula }), ...CREW], {
    lead: "1",
  });

  session.setAnswer("name", "Ann");

  expect(session.field("who").answer).toBe("Ann");
});
