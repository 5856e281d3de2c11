import { expect, test } from "vitest";
import { pastedLines } from "./pasted-lines";

test.each([
  ["blank lines and rules", "\r\n  Ladder tied \r\n\r\n-----\r\nGate shut\r\n"],
  ["bullets", "• Ladder tied\n  - Gate shut"],
  ["dashes without a space", "-Ladder tied\n*Gate shut"],
  ["Word's bullets", "\uF0B7\tLadder tied\no\tGate shut"],
  ["tick boxes", "- [ ] Ladder tied\n☐ Gate shut"],
  ["numbers", "1. Ladder tied\n10)Gate shut"],
  ["letters and Roman numerals", "(a) Ladder tied\niv. Gate shut"],
  ["capital letters", "A. Ladder tied\nB. Gate shut"],
  ["outline numbers", "1.9 Ladder tied\n2.1 Gate shut"],
  ["bare numbers", "9 Ladder tied\n10 - Gate shut"],
  ["a spreadsheet's columns", "4\tLadder tied\t\t\n7\tGate shut\t\t"],
])("a list with %s gives its labels", (_name, pasted) => {
  expect(pastedLines(pasted)).toEqual(["Ladder tied", "Gate shut"]);
});

test.each([
  [["1.5 m clearance", "2 exits are open"]],
  [["1 person", "2 people"]],
  [["110 V supply", "230 V supply"]],
  [["-18 °C freezer", "E. coli test"]],
  [["1", "2", "2.5"]],
  [["1 - 5", "6 - 10"]],
])("the start of %j is not taken for numbering", (labels) => {
  expect(pastedLines(labels.join("\n"))).toEqual(labels);
});
