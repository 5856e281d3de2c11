import { expect, test } from "vitest";
import { keyFromLabel, optionValueFromLabel } from "./keys";

test.each([
  ["Guard rail secure?", "guard_rail_secure"],
  ["Città", "citta"],
  ["安全 確認", "安全_確認"],
  ["सुरक्षा", "सुरक्षा"],
  ["⚠️", "field"],
  ["Constructor", "constructor_2"],
  ["word ".repeat(30), "word_word_word_word_word_word_word_word"],
])("the label %j gets the key %j", (label, key) => {
  expect(keyFromLabel(label, new Set())).toBe(key);
});

test("a value that is taken gets the next free number", () => {
  expect(optionValueFromLabel("N/A", new Set(["n_a", "n_a_2"]))).toBe("n_a_3");
});
