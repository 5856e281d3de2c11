import { compileForm } from "@fieldwork/core/form/compile";
import { readSubmission } from "@fieldwork/core/form/read-submission";
import { expect, test } from "vitest";
import { answerBlocks } from "./answer-blocks";

function blocksOf(fields, values) {
  return answerBlocks(readSubmission(compileForm(fields), { values }));
}

test("findings come first, each with the entry that it is in", () => {
  const fields = [
    { key: "units", label: "Extinguishers", type: "section", repeat: {} },
    { key: "bar", label: "Pressure", type: "number", acceptable: { min: 12 } },
  ];

  expect(blocksOf(fields, { units: [{ bar: 14 }, { bar: 9 }] })).toMatchObject([
    { title: "1 finding" },
    { title: "Extinguishers · 2 of 2", rows: [{ answer: 9 }] },
    { title: "Extinguishers" },
    { title: "Entry 1 of 2", rows: [{ answer: 14 }] },
    { title: "Entry 2 of 2", rows: [{ answer: 9 }] },
  ]);
});

test("a section of 2,000 answers is cut into small panels, and loses none", () => {
  const keys = Array.from({ length: 2_000 }, (_, index) => `q${index}`);
  const fields = keys.map((key) => ({ key, label: key, type: "yesno" }));
  const values = Object.fromEntries(keys.map((key) => [key, true]));

  const [, ...panels] = blocksOf(fields, values);

  expect(panels).toHaveLength(200);
  expect(panels.flatMap(({ rows }) => rows)).toHaveLength(2_000);
});
