import { expect, test } from "vitest";
import { importChecklist, importCsv } from "../../../test/workbooks";

test("a bare list becomes Pass / Fail / N/A checks", () => {
  const { outline, optionLabels } = importChecklist(
    "Ladders are tied \n • Boards are sound \n 3. Rails are fitted",
  );

  expect(outline).toEqual([
    "choice: Ladders are tied",
    "choice: Boards are sound",
    "choice: Rails are fitted",
  ]);
  expect(optionLabels("ladders_are_tied")).toEqual(["Pass", "Fail", "N/A"]);
});

test("tick columns become options that are scored and raise findings", () => {
  const { fields } = importChecklist(
    "No | Item | Yes | No | N/A | Comments \n 1 | Exits are clear",
  );

  expect(fields).toEqual([
    {
      key: "exits_are_clear",
      label: "Exits are clear",
      type: "choice",
      required: true,
      options: [
        { value: "yes", label: "Yes", score: 1 },
        { value: "no", label: "No", score: 0, finding: true },
        { value: "na", label: "N/A" },
      ],
    },
  ]);
});

test("a rating scale scores its numbers", () => {
  const { field } = importChecklist(
    "Criteria | 1 - Poor | 2 | 3 - Good | N/A \n Lighting",
  );

  expect(field("lighting").options.map(({ score }) => score)).toEqual([
    1,
    2,
    3,
    undefined,
  ]);
});

test.each([
  [
    "a header of two rows",
    "Item | Compliant? | | Notes \n | Yes | No \n Horn works",
    ["Yes", "No"],
  ],
  [
    "ticks under each day",
    "Check | Mon | | Tue \n | OK | Defect | OK | Defect \n Horn works",
    ["OK", "Defect"],
  ],
  [
    "a word of the author's own",
    "Task | Good | Monitor | Replace | Initials \n Horn works",
    ["Good", "Monitor", "Replace"],
  ],
  [
    "a sheet that is ticked already",
    "Item | Safe | At risk \n Horn works | x \n Lights work | | ✓",
    ["Safe", "At risk"],
  ],
  [
    "options in a heading",
    "Item | Result (Y/N/NA) \n Horn works",
    ["Y", "N", "NA"],
  ],
  ["a scale in a heading", "Item | Score (1-3) \n Horn works", ["1", "2", "3"]],
  [
    "boxes beside each item",
    "Horn works | ☐ Loud ☐ Weak \n Lights work | ☐ Yes ☐ No",
    ["Loud", "Weak"],
  ],
  [
    "boxes after the wording",
    "Horn works ☐ Yes ☐ No \n Lights work ☐ Yes ☐ No",
    ["Yes", "No"],
  ],
  [
    "words to circle",
    "Horn works | Yes | No \n Lights work | Yes | No",
    ["Yes", "No"],
  ],
  [
    "ticks before the items",
    "OK | Not OK | Item \n | | Horn works",
    ["OK", "Not OK"],
  ],
  [
    "German headings",
    "Nr. | Prüfpunkt | i.O. | n.i.O. | Bemerkung \n 1 | Horn works",
    ["i.O.", "n.i.O."],
  ],
  [
    "days of the week",
    "Item | M | T | W | T | F | S | S \n Horn works",
    ["Pass", "Fail", "N/A"],
  ],
  [
    "days of the month",
    "Item|1|2|3|4|5|6|7|8|9|10|11|12|13|14 \n Horn works",
    ["Pass", "Fail", "N/A"],
  ],
  [
    "a column for each truck",
    "Check | Truck 1 | Truck 2 | Truck 3 \n Horn works",
    ["Pass", "Fail", "N/A"],
  ],
])("the options are found with %s", (_, sheet, labels) => {
  const { fields, optionLabels } = importChecklist(sheet);

  expect(fields[0]?.label).toBe("Horn works");
  expect(optionLabels("horn_works")).toEqual(labels);
});

test("a title block and a sign-off become the name and fields of their own", () => {
  const { draft, outline, row } = importChecklist(`
    Acme Ltd
    Weekly Scaffold Inspection
    Inspector: ______  Date: __/__/____
    Location: | North yard
    Instructions: tick one box on each line.

    Item             | Yes | No
    Ladders are tied
    Total score      | 0   | 0
    Comments:
    Signature: _______
    Page 1 of 1`);

  expect(draft).toMatchObject({
    name: "Weekly Scaffold Inspection",
    kind: "inspection",
  });
  expect(outline).toEqual([
    "text: Inspector",
    "date: Date",
    "text: Location",
    "note: Instructions: tick one box on each line.",
    "choice: Ladders are tied",
    "text: Comments",
    "signature: Signature",
  ]);
  expect(row(9)).toMatchObject({
    outcome: "skipped",
    reason: "Scores are added up as the form is filled in.",
  });
});

test("a sheet without a header can still have a title", () => {
  const { draft, outline } = importChecklist(
    "Van checklist \n Driver: ____ \n Horn works \n Lights work",
  );

  expect(draft.name).toBe("Van checklist");
  expect(outline).toEqual([
    "text: Driver",
    "choice: Horn works",
    "choice: Lights work",
  ]);
});

test.each([
  ["Check oil level | Yes \n Check horn | No \n Total stop works | Yes"],
  ["1 | Check oil level \n 2 | Check horn \n 3 | Total stop works"],
  ["Check oil level \n Check horn \n Total stop works"],
])("items that use a heading's words are still items in %j", (sheet) => {
  expect(importChecklist(sheet).outline).toEqual([
    "choice: Check oil level",
    "choice: Check horn",
    "choice: Total stop works",
  ]);
});

test("guidance becomes the hint, however long it is", () => {
  const { fields } = importChecklist(
    "Item | What to look for | Status \n Tyres | No cuts, bulges or cords that show",
  );

  expect(fields).toMatchObject([
    { label: "Tyres", hint: "No cuts, bulges or cords that show" },
  ]);
});

test("where “Item” holds numbers, the description is the item", () => {
  expect(
    importChecklist("Item | Description | Pass | Fail \n 1 | Horn works")
      .outline,
  ).toEqual(["choice: Horn works"]);
});

test("an item that asks for words becomes text, and its row says so", () => {
  const { outline, row } = importChecklist(
    "Question | Answer \n How many are on site? \n Hour meter: ____ \n Is the gate shut?",
  );

  expect(outline).toEqual([
    "text: How many are on site?",
    "text: Hour meter",
    "choice: Is the gate shut?",
  ]);
  expect(row(2).outcome).toBe("changed");
});

test("a Spanish CSV with semicolons, a title and commas in its items is read whole", () => {
  const { outline, fields } = importCsv(
    "\uFEFFLista de andamios\r\nNº;Aspecto;Sí;No\r\n1;Bases, husillos y placas;;\r\n",
  );

  expect(outline).toEqual(["choice: Bases, husillos y placas"]);
  expect(fields[0].options.map(({ label }) => label)).toEqual(["Sí", "No"]);
});

test("commas in a plain list of lines stay in their items", () => {
  expect(
    importCsv("Horn works\nTyres, wheels and nuts\nLights work\n").outline,
  ).toEqual([
    "choice: Horn works",
    "choice: Tyres, wheels and nuts",
    "choice: Lights work",
  ]);
});

test("a header in an unknown language is known by the blank columns under it", () => {
  const { outline } = importChecklist(
    "Kohde | Kunnossa | Korjattava \n Tikkaat on sidottu \n Kaiteet ovat paikallaan",
  );

  expect(outline).toEqual([
    "choice: Tikkaat on sidottu",
    "choice: Kaiteet ovat paikallaan",
  ]);
});

test("two lists that stand side by side are read one after the other", () => {
  const { outline } = importChecklist(
    "Item | OK | Defect | Item | OK | Defect \n Tyres | | | Horn \n Lights",
  );

  expect(outline).toEqual(["choice: Tyres", "choice: Lights", "choice: Horn"]);
});

test("a title block that uses the words of headings is not taken for the header", () => {
  const { outline } = importChecklist(
    "Inspected by | Date | Status \n # | Item | Yes | No \n 1 | Fence is whole",
  );

  expect(outline).toEqual([
    "text: Inspected by",
    "date: Date",
    "choice: Fence is whole",
  ]);
});

test("a column of response types sets each item's type", () => {
  const { outline } = importChecklist(
    "Question | Response type \n Last service | Date \n Exit is clear | Yes/No",
  );

  expect(outline).toEqual(["date: Last service", "choice: Exit is clear"]);
});

test("a column of readings makes numbers, with their limits as hints", () => {
  const { fields } = importChecklist(
    "Parameter | Limit | Reading \n Oxygen | 19.5-23.5",
  );

  expect(fields).toMatchObject([{ type: "number", hint: "Limit: 19.5-23.5" }]);
});
