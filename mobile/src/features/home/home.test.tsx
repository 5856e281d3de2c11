import { screen, waitFor } from "@testing-library/react-native";
import { launch, see, tap, type } from "../../../test/app";
import { phoneOf } from "../../../test/phone";
import { server } from "../../../test/server";
import { begin, crew, crewWithReturned } from "../../../test/steps/fieldwork";
import { firstSavedDraft } from "../../../test/steps/fill";
import { saveDraft } from "../../store/drafts";

test("a phone that never synced does not claim that there are no forms", async () => {
  const phone = await phoneOf(await server.founder());
  phone.network.become("offline");

  await launch(phone);

  expect(await see("Nothing downloaded yet")).toBeOnTheScreen();
  expect(screen.queryByText("No forms yet")).toBeNull();
});

test("a returned submission without a task shows its comment and reopens", async () => {
  const { phone } = await crewWithReturned();
  await launch(phone);

  await tap(/Returned.*Which rail\?/);

  expect(await screen.findByDisplayValue("Guard rail loose")).toBeOnTheScreen();
});

test("text that was still being typed is in a draft after a restart", async () => {
  const { phone, version } = await crew();
  await launch(phone, `/forms/${version.template_id}`);
  await type("Note", "Guard rail loose");
  await firstSavedDraft(phone);

  await launch(phone);
  await tap(/Saved.*Draft/);

  expect(await screen.findByDisplayValue("Guard rail loose")).toBeOnTheScreen();
});

test("a draft is discarded after a question", async () => {
  const { phone } = await crew();
  await saveDraft(phone.session, await begin(phone, { note: "Half done" }));
  await launch(phone);

  await tap("Discard this draft");

  await waitFor(() => expect(screen.queryByText("Drafts")).toBeNull());
  expect(phone.system.questions).toMatchObject([
    { title: "Discard this draft?" },
  ]);
});
