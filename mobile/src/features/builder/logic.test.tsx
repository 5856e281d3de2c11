import { screen } from "@testing-library/react-native";
import { see, tap, type } from "../../../test/app";
import { editTemplateWith, openRow } from "../../../test/steps/builder";

const depth = { key: "depth", label: "Depth", type: "number" };
const shoring = { key: "shoring", label: "Shoring", type: "text" };
const wet = { key: "wet", label: "Wet", type: "yesno" };
const yard = {
  key: "yard",
  label: "Yard",
  type: "choice",
  options: [{ value: "north_yard", label: "North yard" }],
};

test("a condition is put together by tapping", async () => {
  const { savedFields } = await editTemplateWith([depth, shoring]);

  await openRow("Shoring");
  await tap("Add a condition");
  await tap("Depth");
  await type("Value", "1,2");
  await tap("Done");

  expect(await see("Shown if “Depth” is above 1.2")).toBeOnTheScreen();
  expect((await savedFields())[1].show_if).toEqual({
    formula: "${depth} > 1.2",
  });
});

test("a formula takes a field from the picker, and its error points at the place", async () => {
  await editTemplateWith([
    depth,
    { key: "half", label: "Half", type: "calculated" },
  ]);

  await openRow("Half");
  await type("Formula", "10 / ");
  await tap("Insert a field in Formula");
  await tap("Depth");

  expect(screen.getByLabelText("Formula")).toHaveDisplayValue("10 / ${depth}");
  expect(await see(/At character 4: .* Write div to divide/)).toBeOnTheScreen();
});

test("a second rule is added, and any of the two may hold", async () => {
  const { savedFields } = await editTemplateWith([
    depth,
    wet,
    { ...shoring, show_if: { formula: "${depth} > 1" } },
  ]);

  await openRow("Shoring");
  await tap("Add another condition");
  await tap("Wet");
  await tap("Any of these");
  await tap("Done");

  expect((await savedFields())[2].show_if).toEqual({
    formula: "${depth} > 1 or ${wet} = true()",
  });
});

test("removing the first of two rules leaves the second its own value", async () => {
  await editTemplateWith([
    depth,
    { ...shoring, show_if: { formula: "${wet} != '' and ${depth} < 5" } },
    wet,
  ]);

  await openRow("Shoring");
  await tap("Remove the condition on Wet");
  await tap("Done");

  expect(await see("Shown if “Depth” is below 5")).toBeOnTheScreen();
});

test("a rule that compares a date with a number can still be opened", async () => {
  await editTemplateWith([
    { key: "dug", label: "Dug", type: "date" },
    { ...shoring, show_if: { formula: "${dug} > 0" } },
  ]);

  await openRow("Shoring");

  expect(await screen.findByLabelText("Value")).toHaveDisplayValue("0");
});

test("options are tied to another question's answer by tapping", async () => {
  const { savedFields } = await editTemplateWith([
    yard,
    {
      key: "gate",
      label: "Gate",
      type: "choice",
      options: [{ value: "a", label: "Gate A" }],
    },
  ]);
  await openRow("Gate");
  await tap("Advanced");
  await tap("Options depend on");
  await tap("Yard");

  await openRow("Gate A");
  await tap("Offered when “Yard” is");
  await tap("North yard");
  await tap("Done with this option");
  await tap("Done");

  expect((await savedFields())[1]).toMatchObject({
    choice_filter: { formula: "offered_for = ${yard}" },
    options: [{ attributes: { offered_for: "north_yard" } }],
  });
});

test("an answer sets how often a section repeats", async () => {
  await editTemplateWith([
    depth,
    { key: "lifts", label: "Lifts", type: "section" },
    shoring,
  ]);
  await openRow("Lifts");
  await tap("Repeat this section");
  await tap("Advanced");
  await tap("Insert a field in Number of entries");
  await tap("Depth");
  await tap("Done");

  await tap("Preview");
  await type("Depth", "3");
  await tap("Next");

  expect(await see("Entry 1 of 3")).toBeOnTheScreen();
});

test("a change of type that drops the options can be undone", async () => {
  await editTemplateWith([yard]);
  await openRow("Yard");
  await tap("Advanced");
  await tap("Type");
  await tap("Text");

  await tap("Undo");

  expect(await see("North yard")).toBeOnTheScreen();
});
