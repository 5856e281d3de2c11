import { screen } from "@testing-library/react-native";
import { launch, launchAs, see, tap, type } from "../../../test/app";
import { ok, server } from "../../../test/server";
import {
  addQuestion,
  applyTool,
  editTemplateWith,
  openRow,
} from "../../../test/steps/builder";
import { listDrafts } from "../../store/drafts";
import { listOwnSubmissions } from "../../store/submissions";

const depth = { key: "depth", label: "Depth", type: "number" };
const shoring = { key: "shoring", label: "Shoring", type: "text" };

test("acceptance 2: a designer publishes a required number from 0 to 100, and an operator sees version 1", async () => {
  const designer = await server.founder();
  const operator = await server.colleague(designer, ["operator"]);
  await launchAs(designer, "/templates");

  await tap("Blank form");
  await type("Template name", "Tank round");
  await addQuestion("Number", "Fill level");
  await tap("Required");
  await type("Minimum", "0");
  await type("Maximum", "100");
  await tap("Done");
  await tap("Publish");
  await see("Version 1 is published");
  await launchAs(operator);

  expect(await see("Tank round")).toBeOnTheScreen();
  expect(await see(/Version 1/)).toBeOnTheScreen();
  const [{ id }] = (await ok(operator.get("/templates"))).items;
  expect((await ok(operator.get(`/templates/${id}`))).fields).toEqual([
    {
      key: "fill_level",
      label: "Fill level",
      type: "number",
      required: true,
      min: 0,
      max: 100,
    },
  ]);
});

test("a starter is taken from the empty state and published", async () => {
  await launchAs(await server.founder(), "/templates");

  await tap("Starter library");
  await openRow("Toolbox talk");
  await tap("Use this starter");
  await tap("Publish");
  await see("Version 1 is published");
  await tap("Back");

  expect(await see("Other · Version 1")).toBeOnTheScreen();
});

test("a pasted list becomes one check a line", async () => {
  const { savedFields } = await editTemplateWith([]);

  await tap("Add field");
  await tap("Paste a list");
  await type("One check a line", "1. Ladder tied\n\n2. Gate shut\n");
  await tap("Add 2 checks");

  const options = [
    { label: "Pass" },
    { label: "Fail", finding: true },
    { label: "N/A" },
  ];
  expect(await savedFields()).toMatchObject([
    { key: "ladder_tied", label: "Ladder tied", options },
    { key: "gate_shut", label: "Gate shut", options },
  ]);
});

test("an option that is typed but not yet added is kept on leaving", async () => {
  const { savedFields } = await editTemplateWith([]);

  await addQuestion("Choose one", "Soil");
  await type("New option", "Clay");
  await tap("Done");

  expect((await savedFields())[0].options).toEqual([
    { value: "clay", label: "Clay" },
  ]);
});

test("an imported field keeps every other property when its label and an option are edited", async () => {
  const clay = { value: "1", label: "Clay", attributes: { deep: "yes" } };
  const soil = {
    key: "Q.7",
    label: "Soil",
    type: "choice",
    options: [clay],
    required: { formula: "${depth}>1" },
    show_if: { formula: "${depth} * 2 >= 1" },
    constraint: { formula: ". != '2'", message: "Not that one" },
    default: { formula: "'1'" },
    choice_filter: { formula: "deep = 'yes'" },
  };
  const { savedFields } = await editTemplateWith([depth, soil]);

  await openRow("Soil");
  await type("Question", "Ground");
  await openRow("Clay");
  await type("Label", "Wet clay");
  await tap("Counts as a finding");
  await tap("Done with this option");
  await tap("Done");

  expect((await savedFields())[1]).toEqual({
    ...soil,
    label: "Ground",
    options: [{ ...clay, label: "Wet clay", finding: true }],
  });
});

test("publishing shows each problem on its field", async () => {
  const { onServer } = await editTemplateWith([{ ...depth, min: 9, max: 1 }]);

  await tap("Publish");

  expect(await see("The minimum is above the maximum.")).toBeOnTheScreen();
  expect((await onServer()).state).toBe("draft");
});

test("a field is moved to a chosen place", async () => {
  const { savedFields } = await editTemplateWith([depth, shoring]);

  await applyTool("Depth", "Move to");
  await tap("After Shoring");

  expect(await savedFields()).toEqual([shoring, depth]);
});

test("deleting a field says what depends on it, and can be undone", async () => {
  const fields = [depth, { ...shoring, show_if: { key: "depth", equals: 2 } }];
  const { savedFields } = await editTemplateWith(fields);

  await applyTool("Depth", "Delete");
  await see("Deleted “Depth”. “Shoring” depends on it.");
  await tap("Undo");

  expect(await savedFields()).toEqual(fields);
});

test("what was typed offline is there after the app is killed", async () => {
  const { phone } = await editTemplateWith([depth]);
  await see("Depth");
  phone.network.become("offline");
  await addQuestion("Text", "Who dug it?");

  await launch(phone, "/templates");
  await openRow("Trench");

  expect(await see("Who dug it?")).toBeOnTheScreen();
});

test("a save that meets another designer's change shows the work of both", async () => {
  const { designer, path, onServer } = await editTemplateWith([depth]);
  await type("Template name", "Pit");
  await ok(
    designer.put(`${path}/draft`, {
      ...(await onServer()),
      fields: [depth, shoring],
    }),
  );

  await tap("Save draft");
  await tap("Look it over");

  expect(await see("Shoring")).toBeOnTheScreen();
  expect(screen.getByLabelText("Template name")).toHaveDisplayValue("Pit");
});

test("a published version is read as it was, whatever the draft has become", async () => {
  await editTemplateWith([{ ...depth, max: 5 }, shoring], { published: true });
  await applyTool("Depth", "Delete");

  await tap("Template actions");
  await tap("Versions");
  await openRow("Version 1");

  expect(await see("Number · 5 or less")).toBeOnTheScreen();
});

test("a template is archived from its menu", async () => {
  const { onServer } = await editTemplateWith([depth], { published: true });

  await tap("Template actions");
  await tap("Archive");
  await see("Archived");

  expect((await onServer()).state).toBe("archived");
});

test("Preview checks answers against the unsaved draft", async () => {
  await editTemplateWith([depth]);
  await openRow("Depth");
  await type("Maximum", "5");
  await tap("Done");

  await tap("Preview");
  await type("Depth", "6");

  expect(await screen.findByRole("alert")).toHaveTextContent(/5/);
});

test("Preview saves nothing", async () => {
  const { phone } = await editTemplateWith([depth], { published: true });
  await tap("Preview");
  await type("Depth", "3");

  await tap("Submit");
  await see("Published · Version 1");

  const { store } = phone.session;
  expect(await store.read(listDrafts)).toEqual([]);
  expect(await store.read(listOwnSubmissions)).toEqual([]);
});

test("a form of 1,000 fields draws only those in view, and finds the last by search", async () => {
  const fields = Array.from({ length: 1000 }, (_, index) => ({
    key: `q${index}`,
    label: `Item ${index + 1}`,
    type: "text",
  }));
  await editTemplateWith(fields);
  await see("Item 1");
  expect(screen.queryByText("Item 100")).toBeNull();

  await type("Search fields", "item 1000");

  expect(await see("Item 1000")).toBeOnTheScreen();
});
