import { expect, test } from "vitest";
import { importChecklist } from "../../../test/workbooks";

test("a blank table for corrective actions is skipped, and the sign-off under it is kept", () => {
  const { outline, row } = importChecklist(`
    No. | Item       | Yes     | No
    1   | Floors dry
    Corrective actions
    No. | Action     | By whom | By when
    1
    Signed:`);

  expect(outline).toEqual(["choice: Floors dry", "signature: Signed"]);
  expect(row(4).outcome).toBe("skipped");
});

test("a table for actions is not taken for the header of a list that has none", () => {
  const { outline } = importChecklist(`
    Floors
    Are floors dry?    | Y | N
    Lighting
    Are lamps working? | Y | N
    Hazard | Action | Who | When`);

  expect(outline).toEqual([
    "section: Floors",
    "choice: Are floors dry?",
    "section: Lighting",
    "choice: Are lamps working?",
  ]);
});

test("a declaration and a closing request are notes around the sign-off", () => {
  const { outline } = importChecklist(`
    Item | Pass | Fail
    Brakes
    I confirm that the van is safe.
    Driver signature
    Return this form to the office.`);

  expect(outline).toEqual([
    "choice: Brakes",
    "note: I confirm that the van is safe.",
    "signature: Driver signature",
    "note: Return this form to the office.",
  ]);
});

test("a sign-off of name, designation and sign is no list of checks", () => {
  const { outline } = importChecklist(
    "Item | Pass | Fail \n Slings tagged \n Name \n Designation \n Sign",
  );

  expect(outline).toEqual([
    "choice: Slings tagged",
    "text: Name",
    "text: Designation",
    "signature: Sign",
  ]);
});

test("a filled-in action plan is no list of checks", () => {
  const { outline } = importChecklist(`
    Item | Yes | No
    Floors dry
    Action plan
    Hazard    | Action | Who | When
    Wet floor | Mop    | Ann | Friday`);

  expect(outline).toEqual(["choice: Floors dry"]);
});

test("a last section named Driver is not the sign-off", () => {
  const { outline } = importChecklist(
    "Section | Item \n Driver | Holds a licence \n Driver | Is rested",
  );

  expect(outline).toEqual([
    "section: Driver",
    "choice: Holds a licence",
    "choice: Is rested",
  ]);
});

test("a line for comments between the items is a text", () => {
  const { outline } = importChecklist(
    "Item | Yes | No \n Exits clear? \n Comments: \n Cords intact?",
  );

  expect(outline).toEqual([
    "choice: Exits clear?",
    "text: Comments",
    "choice: Cords intact?",
  ]);
});

test("a blank grid that ends in columns for actions is still a grid", () => {
  const { outline } = importChecklist(
    "Extinguisher log \n Location | Pin OK | Gauge OK | Action taken | Checked by | Date | Signature",
  );

  expect(outline[0]).toBe("repeat: Extinguisher log");
});
