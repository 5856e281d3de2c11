import { expect, test } from "vitest";
import { importChecklist } from "../../../test/workbooks";

const TWO_SECTIONS = [
  "section: Access",
  "choice: Ladders are tied",
  "choice: Gates swing shut",
  "section: Decks",
  "choice: Boards are sound",
  "choice: Rails are fitted",
];

test.each([
  [
    "numbering",
    "No. | Item \n 1 | Access \n 1.1 | Ladders are tied \n 1.2 | Gates swing shut \n 2 | Decks \n 2.1 | Boards are sound \n 2.2 | Rails are fitted",
  ],
  [
    "letters",
    "A. Access \n 1. Ladders are tied \n 2. Gates swing shut \n B. Decks \n 1. Boards are sound \n 2. Rails are fitted",
  ],
  [
    "having no number",
    "# | Item \n | Access \n 1 | Ladders are tied \n 2 | Gates swing shut \n | Decks \n 3 | Boards are sound \n 4 | Rails are fitted",
  ],
  [
    "standing further left",
    "Access \n | Ladders are tied \n | Gates swing shut \n Decks \n | Boards are sound \n | Rails are fitted",
  ],
  [
    "colons",
    "Access: \n Ladders are tied \n Gates swing shut \n Decks: \n Boards are sound \n Rails are fitted",
  ],
  [
    "blank rows",
    "Access \n Ladders are tied \n Gates swing shut \n\n Decks \n Boards are sound \n Rails are fitted",
  ],
  [
    "having no box",
    "Item | Done \n Access \n Ladders are tied | ☐ \n Gates swing shut | ☐ \n Decks \n Boards are sound | ☐ \n Rails are fitted | ☐",
  ],
  [
    "a header each",
    "Access | Yes | No \n Ladders are tied \n Gates swing shut \n Decks | Yes | No \n Boards are sound \n Rails are fitted",
  ],
  [
    "a header under each",
    "Access \n Item | Yes | No \n Ladders are tied \n Gates swing shut \n Decks \n Item | Yes | No \n Boards are sound \n Rails are fitted",
  ],
  [
    "a full column",
    "Category | Question \n Access | Ladders are tied \n Access | Gates swing shut \n Decks | Boards are sound \n Decks | Rails are fitted",
  ],
  [
    "a column in no order",
    "Category | Question \n Access | Ladders are tied \n Decks | Boards are sound \n Access | Gates swing shut \n Decks | Rails are fitted",
  ],
  [
    "a merged column",
    "Item | Check | OK \n Access | Ladders are tied \n | Gates swing shut \n Decks | Boards are sound \n | Rails are fitted",
  ],
])("sections are known by %s", (_, sheet) => {
  expect(importChecklist(sheet).outline).toEqual(TWO_SECTIONS);
});

test("sections are known by being merged across the table", () => {
  const sheet =
    "Item | Yes | No \n Access \n Ladders are tied \n Gates swing shut \n Decks \n Boards are sound \n Rails are fitted";

  expect(
    importChecklist(sheet, { merges: ["A2:C2", "A5:C5"] }).outline,
  ).toEqual(TWO_SECTIONS);
});

test("sections are known by capitals", () => {
  expect(
    importChecklist(
      "PPE \n Helmets are worn \n Boots are worn \n FIRE \n Exits are clear",
    ).outline,
  ).toEqual([
    "section: PPE",
    "choice: Helmets are worn",
    "choice: Boots are worn",
    "section: FIRE",
    "choice: Exits are clear",
  ]);
});
