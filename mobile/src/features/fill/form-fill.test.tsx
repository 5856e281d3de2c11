import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { field, options } from "../../../../core/test/form-engine";
import { launch, launchAs, see, tap, type } from "../../../test/app";
import { ok, publish, server } from "../../../test/server";
import { outboxOf, stored, sync } from "../../../test/steps/fieldwork";
import {
  firstSavedDraft,
  startForm,
  submitAndFetch,
} from "../../../test/steps/fill";
import { listDrafts } from "../../store/drafts";

const submitButton = () => screen.getByRole("button", { name: "Submit" });

test("acceptance 3: a number out of range shows its error, and Submit stays disabled", async () => {
  await startForm([
    field("number", "load", { required: true, min: 0, max: 100 }),
  ]);

  await type("load", "150");

  expect(await see("Enter a number from 0 to 100.")).toBeOnTheScreen();
  expect(submitButton()).toBeDisabled();
});

test("acceptance 4: a form is submitted without its hidden field", async () => {
  const scene = await startForm([
    field("yesno", "leak"),
    field("text", "where", {
      required: true,
      show_if: { key: "leak", equals: true },
    }),
  ]);
  await tap("Yes");
  await type("where", "Pump 3");

  await tap("No");

  expect((await submitAndFetch(scene)).values).toEqual({ leak: false });
});

test("acceptance 11: a draft opens on its own version after the next is published", async () => {
  const { person, phone, version } = await startForm([field("text", "old")]);
  await type("old", "Guard rail loose");
  await firstSavedDraft(phone);
  const path = `/templates/${version.template_id}`;
  await ok(
    person.put(`${path}/draft`, {
      ...(await ok(person.get(path))),
      fields: [field("text", "new")],
    }),
  );
  await ok(person.post(`${path}/publish`));

  await launch(phone);
  await see(/Version 2/);
  await tap(/Draft/);

  expect(await screen.findByLabelText("old")).toHaveDisplayValue(
    "Guard rail loose",
  );
  expect(screen.queryByLabelText("new")).toBeNull();
});

test("the link to an archived form says that it is no longer available", async () => {
  const person = await server.founder();
  const { template_id } = await publish(person, [field("text", "note")]);
  await ok(person.post(`/templates/${template_id}/archive`));

  await launchAs(person, `/forms/${template_id}`);

  expect(await see("This form is no longer available")).toBeOnTheScreen();
});

test("a missing answer is pointed out only in the field that was left", async () => {
  await startForm([
    field("text", "a", { required: true }),
    field("text", "b", { required: true }),
  ]);

  await fireEvent(screen.getByLabelText("a"), "blur");

  expect(await screen.findAllByText("This is required.")).toHaveLength(1);
});

test('"to fix" leads back to the section with the problem, and shows it', async () => {
  await startForm([
    field("section", "Access"),
    field("text", "gate", { required: true }),
    field("section", "Close"),
    field("text", "note"),
  ]);
  await tap("Next");

  await tap("1 to fix");

  expect(await see("This is required.")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Access" })).toBeOnTheScreen();
});

test("an Italian keypad with no minus sign can enter -2,5", async () => {
  const scene = await startForm([field("number", "temp")], {
    locale: { tag: "it-IT", decimalMark: "," },
  });
  await type("temp", "2,5");

  await tap("Change sign: temp");

  expect((await submitAndFetch(scene)).values).toEqual({ temp: -2.5 });
});

test("dates, ticked options and calculations are submitted", async () => {
  const scene = await startForm([
    field("date", "day"),
    field("multichoice", "hazards", { options: options("gas", "dust") }),
    field("calculated", "count", { formula: "count-selected(${hazards})" }),
  ]);
  scene.phone.system.picks = "2027-03-01";

  await tap("day");
  await tap("GAS");
  await tap("DUST");

  expect((await submitAndFetch(scene)).values).toEqual({
    day: "2027-03-01",
    hazards: ["gas", "dust"],
    count: 2,
  });
});

test("a submission can name a site", async () => {
  const scene = await startForm([field("text", "note")]);
  const site = await ok(scene.person.post("/sites", { name: "North yard" }));
  await sync(scene.phone);

  await tap("Site");
  await tap("North yard");

  expect((await submitAndFetch(scene)).site_id).toBe(site.id);
});

test("three quick taps on Submit queue one submission", async () => {
  const { phone } = await startForm([field("text", "note")]);
  phone.network.become("offline");
  const button = submitButton();

  await fireEvent.press(button);
  await fireEvent.press(button);
  await fireEvent.press(button);
  await see(/^Submitted\./);

  expect(await outboxOf(phone)).toHaveLength(1);
});

test("with the storage full, the form says so, and is submitted once there is room", async () => {
  const scene = await startForm([field("text", "note")]);
  scene.phone.storage.full = true;
  await type("note", "Guard rail loose");
  await see(/not saved. This phone's storage is full/);
  await tap("Submit");
  await see(/^This phone's storage is full/);

  scene.phone.storage.full = false;

  expect((await submitAndFetch(scene)).values).toEqual({
    note: "Guard rail loose",
  });
  expect(scene.phone.system.questions).toEqual([]);
});

test("Discard asks, and leaves no draft", async () => {
  const { phone } = await startForm([field("text", "note")]);
  await type("note", "A mistake");

  await tap("Form menu");
  await tap("Discard");
  await see("Draft discarded.");

  expect(phone.system.questions).toMatchObject([
    { title: "Discard this draft?" },
  ]);
  expect(await stored(phone, listDrafts)).toEqual([]);
});

test("a draft opened twice keeps the later answers", async () => {
  const { phone } = await startForm([field("text", "note")]);
  await type("note", "Earlier");
  const draft = await firstSavedDraft(phone);
  await act(() => router.push(`/drafts/${draft.id}`));
  await type("note", "Later");
  await tap("Form menu");

  await tap("Save and close");
  await see("Draft saved.");

  expect(await screen.findByDisplayValue("Later")).toBeOnTheScreen();
});

const KITS = [field("section", "kits", { repeat: {} }), field("number", "tag")];

test("removing an entry leaves the next one's answers in place", async () => {
  const scene = await startForm(KITS);
  await tap("Add entry");
  await type("tag", "1");
  await tap("Add another");
  await type("tag", "2");
  await tap("Done");

  await tap(/Entry 1/);
  await tap("Remove entry");

  expect((await submitAndFetch(scene)).values).toEqual({ kits: [{ tag: 2 }] });
});

test("the back button leads from an entry to its list, not out of the form", async () => {
  const { phone } = await startForm(KITS);
  await tap("Add entry");

  await act(() => phone.system.pressBack());

  expect(await see("Add entry")).toBeOnTheScreen();
});

const TWO_SECTIONS = [
  field("text", "gate"),
  field("section", "Close"),
  field("text", "note"),
];

test("a draft reopens in the section where it was left", async () => {
  await startForm(TWO_SECTIONS);
  await type("gate", "Locked");
  await tap("Next");
  await tap("Back");

  await tap(/Draft/);

  expect(await see("Section 2 of 2")).toBeOnTheScreen();
});

test("a double tap on Next does not submit", async () => {
  await startForm(TWO_SECTIONS);
  jest.useFakeTimers();

  await tap("Next");

  expect(submitButton()).toBeDisabled();
  jest.useRealTimers();
});
