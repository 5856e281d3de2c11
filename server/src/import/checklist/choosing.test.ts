import { expect, test } from "vitest";
import { importChecklist, importSheets } from "../../../test/workbooks";

const DAILY = "Item | Yes | No \n Horn works \n Lights work";
const WEEKLY = "Item | Yes | No \n Chains are oiled";
const TWO_COLUMNS = "Horn | Sounds clearly \n Lights | Both work";

test("sheets of instructions and lists are passed over, and named", () => {
  const { rows, notes } = importSheets({
    "Read me": "Print this on both sides",
    Daily: DAILY,
    Staff: "Ann Lee \n Bo Ray",
  });

  expect(rows[1]).toMatchObject({ sheet: 2, row: 2, key: "horn_works" });
  expect(notes).toContain(
    "The sheet “Daily” was imported. Left out: “Read me”, “Staff”.",
  );
});

test("two checklists in a workbook bring the question of which", () => {
  expect(importSheets({ Daily: DAILY, Weekly: WEEKLY }).error).toMatchObject({
    code: "ambiguous_import",
    choices: [
      { sheet: 1, name: "Daily", samples: ["Horn works", "Lights work"] },
      { sheet: 2, name: "Weekly", samples: ["Chains are oiled"] },
    ],
  });
});

test("the chosen sheet is imported", () => {
  expect(
    importSheets({ Daily: DAILY, Weekly: WEEKLY }, {}, { sheet: 2 }).outline,
  ).toEqual(["choice: Chains are oiled"]);
});

test("two columns of wording without headings bring the question of which", () => {
  expect(importChecklist(TWO_COLUMNS).error.choices).toEqual([
    { sheet: 1, column: 1, name: "Column A", samples: ["Horn", "Lights"] },
    {
      sheet: 1,
      column: 2,
      name: "Column B",
      samples: ["Sounds clearly", "Both work"],
    },
  ]);
});

test("the chosen column gives the items, and the other their hints", () => {
  expect(importChecklist(TWO_COLUMNS, {}, { column: 1 }).fields).toMatchObject([
    { label: "Horn", hint: "Sounds clearly" },
    { label: "Lights", hint: "Both work" },
  ]);
});

test("a checklist on a sheet named Survey is no XLSForm", () => {
  const { outline } = importSheets({
    Survey: "Question | Type | Yes | No \n Is it lit? | Visual",
  });

  expect(outline).toEqual(["choice: Is it lit?"]);
});
