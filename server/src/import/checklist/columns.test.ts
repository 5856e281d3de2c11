import { expect, test } from "vitest";
import { importChecklist } from "../../../test/workbooks";

test("headings that are run together are read as their words", () => {
  const { fields } = importChecklist(
    "CheckID | CheckDescription | ExpectedResult \n C1 | Exits are clear | Nothing in the way",
  );

  expect(fields).toMatchObject([
    { label: "Exits are clear", hint: "Nothing in the way" },
  ]);
});

test("the same few items for each of many rooms are still the items", () => {
  const { outline } = importChecklist(`
    Room | Item  | Notes
    Hall | Walls \n Hall | Floor \n Loft | Walls \n Loft | Floor
    Bath | Walls \n Bath | Floor \n Shed | Walls \n Shed | Floor`);

  expect(outline.slice(0, 4)).toEqual([
    "section: Hall",
    "choice: Walls",
    "choice: Floor",
    "section: Loft",
  ]);
});

test("a first item with boxes beside it is not the header", () => {
  const { outline } = importChecklist(
    "Is the sign current? | ☐ Yes ☐ No ☐ N/A \n Are gloves worn? | ☐ Yes ☐ No",
  );

  expect(outline).toEqual([
    "choice: Is the sign current?",
    "choice: Are gloves worn?",
  ]);
});

test("a remark typed in a tick column leaves the options as they are", () => {
  const { optionLabels } = importChecklist(
    "Item | Yes | No \n Horn | see below \n Lights \n Brakes",
  );

  expect(optionLabels("lights")).toEqual(["Yes", "No"]);
});

test.each([
  ["Shown | Lacking | N/A", ["Shown", "Lacking", "N/A"]],
  ["Stocked | Not stocked", ["Stocked", "Not stocked"]],
  ["Low | Medium | High", ["Low", "Medium", "High"]],
])("the columns %s are tick columns", (headings, labels) => {
  const { optionLabels } = importChecklist(
    `Item | ${headings} | Notes \n Gloves`,
  );

  expect(optionLabels("gloves")).toEqual(labels);
});

test("columns of types and options give each question its own", () => {
  const { optionLabels, field } = importChecklist(`
    Question | Type        | Options
    Weather  | dropdown    | Dry; Wet, windy
    Worn     | multiselect | Helmet, Gloves
    Tidy     | yes_no`);

  expect(optionLabels("weather")).toEqual(["Dry", "Wet, windy"]);
  expect(field("worn").type).toBe("multichoice");
  expect(optionLabels("tidy")).toEqual(["Yes", "No"]);
});

test("a list of checks with many blank columns is no grid", () => {
  const { outline } = importChecklist(
    "Check point | Location | Hourly | Daily | Weekly | Remarks \n Oil level \n Air filter",
  );

  expect(outline).toEqual(["choice: Oil level", "choice: Air filter"]);
});

test("a grid's rows may be headed by the name of the equipment", () => {
  const { outline } = importChecklist(
    "Ladder | Stiles | Rungs \n Long one \n Step stool",
  );

  expect(outline).toEqual([
    "repeat: Items inspected",
    "choice: Ladder",
    "choice: Stiles",
    "choice: Rungs",
  ]);
});

test("a grid's driver and odometer are not checks", () => {
  const { field } = importChecklist(
    "Date | Driver | Odometer | Brakes | Lights",
  );

  expect(field("driver").type).toBe("text");
  expect(field("odometer").type).toBe("number");
});

test("a detail beside its answer is not the title", () => {
  const { outline } = importChecklist(
    "Project | Riverside \n Item | Result \n Edges guarded",
  );

  expect(outline).toEqual(["text: Project", "choice: Edges guarded"]);
});

test("a price list is not a form", () => {
  const { error } = importChecklist(
    "id | name | price \n 1 | Blue widget | 3 \n 2 | Red widget | 4",
  );

  expect(error).toMatchObject({
    code: "not_a_form",
    message:
      "This file holds records, such as people or prices, and no questions or items to check.",
  });
});

test("a full stop after a section's name does not make another section", () => {
  const { outline } = importChecklist(
    "Section | Item \n Fire | Exits \n Fire. | Alarm \n Fire | Signs",
  );

  expect(outline).toEqual([
    "section: Fire",
    "choice: Exits",
    "choice: Alarm",
    "choice: Signs",
  ]);
});

test("details without colons above a list without a header are fields", () => {
  const { outline } = importChecklist(
    "Location | | Date \n Floors dry \n Mats flat",
  );

  expect(outline).toEqual([
    "text: Location",
    "date: Date",
    "choice: Floors dry",
    "choice: Mats flat",
  ]);
});

test("a line that leads into lettered items is a note", () => {
  const { outline } = importChecklist(
    "1. Door shuts \n 2. These are at hand: \n a) Gloves",
  );

  expect(outline).toEqual([
    "choice: Door shuts",
    "note: These are at hand:",
    "choice: Gloves",
  ]);
});

test("an unknown word before a bad answer is the good one", () => {
  const { field } = importChecklist(
    "Equipment | Present | Absent \n Helmet \n Gloves",
  );

  expect(field("helmet").options).toMatchObject([
    { score: 1 },
    { score: 0, finding: true },
  ]);
});

test("who checked a grid's row, and when, are not checks", () => {
  const { field } = importChecklist(
    "Location | Pin OK | Gauge OK | Checked by | Date checked",
  );

  expect(field("checked_by").type).toBe("text");
  expect(field("date_checked").type).toBe("date");
});

test("an export's own line above the table is not the title", () => {
  const { draft } = importChecklist(
    "# Exported: 2027-03-01 \n Item | Yes | No \n Horn works",
  );

  expect(draft.name).toBe("Form");
});
