import { expect, test } from "vitest";
import { field, submit } from "../../test/form-engine";

const FIELDS = [
  field("choice", "site", {
    options: [{ value: "n", label: "North", attributes: { region: "Alps" } }],
  }),
  field("text", "blank"),
  field("section", "kits", { repeat: {} }),
  field("number", "weight"),
  field("section", "end"),
];
const VALUES = {
  site: "n",
  kits: [{ weight: 1 }, { weight: 5 }, { weight: 7 }],
};

test.each([
  ["count-if(${kits}, ${weight} > 2)", 2],
  ["sum-if(${weight}, ${weight} > 2)", 12],
  ["min-if(${weight}, index() > 1)", 5],
  ["max-if(${weight}, ${weight} < 7)", 5],
  ["join-if('+', ${weight}, ${weight} != 5)", "1+7"],
  ["choice-label(${site}, 'n')", "North"],
  ["choice-column(${site}, 'region')", "Alps"],
  ["'19:00' > now() and '17:00' < now()", true],
  ["empty(${blank})", true],
  ["concat('a', linebreak(), 'b')", "a\nb"],
  ["count-items(',', ${blank})", 0],
  ["item-at(',', 'a,b', 1)", "b"],
  ["item-present(',', 'ab,c', 'a')", false],
  ["de-duplicate(',', 'a,b,a')", "a,b"],
  ["checklist(2, 2, 'yes', 'no', 1)", true],
  ["round(area('0 0;0 0.001;0.001 0.001;0.001 0'))", 12392],
])("%s gives %j", (formula, result) => {
  const fields = [...FIELDS, field("calculated", "result", { formula })];

  expect(submit(fields, VALUES).values.result).toBe(result);
});
