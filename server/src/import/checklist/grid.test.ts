import { expect, test } from "vitest";
import { open } from "../../../../core/test/form-engine";
import { importChecklist } from "../../../test/workbooks";

const ROUND = `
  Extinguisher round
  Tag   | Location | Pin intact | Gauge in green | Hose | Expiry date | Comments
  FE-01 | Lobby
  FE-02 | Kitchen`;

test("a grid becomes a repeating section with a question for each column", () => {
  expect(importChecklist(ROUND).outline).toEqual([
    "repeat: Extinguisher round",
    "choice: Tag · Location",
    "choice: Pin intact",
    "choice: Gauge in green",
    "choice: Hose",
    "date: Expiry date",
    "text: Comments",
  ]);
});

test("what a grid lists becomes options, and an entry starts on its own", () => {
  const { fields, optionLabels } = importChecklist(ROUND);

  expect(optionLabels("tag_location")).toEqual([
    "FE-01 · Lobby",
    "FE-02 · Kitchen",
  ]);
  expect(open(fields).field("extinguisher_round[0].tag_location").answer).toBe(
    "1",
  );
});

test("a blank grid asks which thing each entry is about, and is signed once", () => {
  const { outline } = importChecklist(
    "Kit no. | Location | Plasters | Gloves \n 1 \n 2 \n Signature: ____",
  );

  expect(outline).toEqual([
    "repeat: Items inspected",
    "text: Kit no.",
    "text: Location",
    "choice: Plasters",
    "choice: Gloves",
    "section: Sign-off",
    "signature: Signature",
  ]);
});

test("each check of a grid can have tick columns of its own", () => {
  const { outline, optionLabels } = importChecklist(`
    Ladder | Rungs |    | Feet
           | Yes   | No | Yes  | No
    L-1`);

  expect(outline).toEqual([
    "repeat: Items inspected",
    "choice: Ladder",
    "choice: Rungs",
    "choice: Feet",
  ]);
  expect(optionLabels("feet")).toEqual(["Yes", "No"]);
});

test("a grid that is filled in already gives the same questions", () => {
  const { outline } = importChecklist(`
    Harness | Webbing | Buckles | Lanyard
    H-1     | OK      | Fail    | N/A
    H-2     | OK      | OK      | OK`);

  expect(outline).toEqual([
    "repeat: Items inspected",
    "choice: Harness",
    "choice: Webbing",
    "choice: Buckles",
    "choice: Lanyard",
  ]);
});
