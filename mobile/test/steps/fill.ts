import { waitFor } from "@testing-library/react-native";
import { listDrafts } from "../../src/store/drafts";
import { launchAs, see, tap } from "../app";
import { ok, publish, server } from "../server";
import { stored } from "./fieldwork";

/** Founds an organization, publishes these fields, and opens the form on the founder's phone. */
export async function startForm(fields, phoneOptions?) {
  const person = await server.founder();
  const version = await publish(person, fields);
  const phone = await launchAs(
    person,
    `/forms/${version.template_id}`,
    phoneOptions,
  );
  await see(/^Version 1/);
  return { person, phone, version };
}

/** Takes a photo for the question with this label, or for its remark. */
export async function takePhoto(label) {
  await tap(`Camera: ${label}`);
  await tap("Take photo");
  await tap("Done");
}

export async function capturePosition(phone, fix?) {
  await tap("Get position");
  await waitFor(() => expect(phone.location.isWatched()).toBe(true));
  phone.location.report(fix);
}

/** Waits for autosave. */
export async function firstSavedDraft(phone) {
  await waitFor(async () =>
    expect(await stored(phone, listDrafts)).toHaveLength(1),
  );
  return (await stored(phone, listDrafts))[0];
}

export async function submitForm() {
  await tap("Submit");
  await see(/^Submitted\./);
}

/** Submits, and gives the submission as the server stored it. */
export async function submitAndFetch({ person, phone }) {
  await submitForm();
  await phone.session.sync.run();
  const { items } = await ok(person.get("/submissions"));
  return ok(person.get(`/submissions/${items[0].id}`));
}
