import { act, cleanup } from "@testing-library/react-native";
import { Platform } from "react-native";
import { ok, publish } from "../../../../core/test/people";
import { launch, launchAs, see, tap } from "../../../test/app";
import { server } from "../../../test/server";
import { enterCodeFor } from "../../../test/steps/sign-in";

const KIND = Platform.select({ android: "pinned", ios: "quick_actions" });

async function quit(phone) {
  await cleanup();
  await phone.stop();
}

/** Android starts the app at the shortcut's link. iOS starts it at Home, and reports the tap. */
const startFromShortcut = Platform.select({
  android: (phone) => launch(phone, phone.shortcuts.added[0].path),
  async ios(phone) {
    await quit(phone);
    phone.shortcuts.tap(phone.shortcuts.added[0]);
    await launch(phone);
  },
});

async function openForm(shortcutKind = KIND) {
  const fran = await server.founder();
  const { template_id } = await publish(
    fran,
    [{ key: "rungs", label: "State of the rungs", type: "text" }],
    { name: "Ladder check" },
  );
  const phone = await launchAs(fran, `/forms/${template_id}`, { shortcutKind });
  return { fran, phone, templateId: template_id };
}

async function addToHomeScreen() {
  await tap("Form menu");
  await tap("Add to home screen");
}

async function formWithShortcut(shortcutKind?) {
  const scene = await openForm(shortcutKind);
  await addToHomeScreen();
  await see(/Confirm the shortcut|Touch and hold the Fieldwork icon/);
  return scene;
}

test("acceptance 10: a shortcut starts the app at its form", async () => {
  const { phone } = await formWithShortcut();

  await startFromShortcut(phone);

  expect(await see("State of the rungs")).toBeOnTheScreen();
  expect(phone.shortcuts.added).toMatchObject([{ label: "Ladder check" }]);
});

test("a shortcut works offline", async () => {
  const { phone } = await formWithShortcut();
  await act(() => phone.network.become("offline"));

  await startFromShortcut(phone);

  expect(await see("State of the rungs")).toBeOnTheScreen();
});

test("a shortcut opens its form once the member has signed in", async () => {
  const { fran, phone } = await formWithShortcut();
  await act(() => phone.runtime.signOut());

  await startFromShortcut(phone);
  await enterCodeFor(fran.email);

  expect(await see("State of the rungs")).toBeOnTheScreen();
});

test("a shortcut to an archived template says that it is no longer available", async () => {
  const { fran, phone, templateId } = await formWithShortcut();
  await quit(phone);
  await ok(fran.post(`/templates/${templateId}/archive`));

  await startFromShortcut(phone);

  expect(await see("This form is no longer available")).toBeOnTheScreen();
});

test("iOS offers the form's link to copy", async () => {
  const { phone, templateId } = await formWithShortcut("quick_actions");

  await tap("Copy link");

  expect(await see("Link copied")).toBeOnTheScreen();
  expect(phone.system.handedOver).toEqual([
    { copyText: `fieldwork://forms/${templateId}` },
  ]);
});

test("the member is told when the launcher cannot pin", async () => {
  const { phone } = await openForm("pinned");
  phone.shortcuts.launcherPins = false;

  await addToHomeScreen();

  expect(await see(/does not take shortcuts/)).toBeOnTheScreen();
});

test("a tap on a reminder opens its screen in the running app", async () => {
  const { phone, templateId } = await openForm();
  await launch(phone);
  await see("Ladder check");

  await act(() => phone.reminders.tap({ path: `/forms/${templateId}` }));

  expect(await see("State of the rungs")).toBeOnTheScreen();
});
