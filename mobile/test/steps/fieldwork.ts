// Steps that work on a phone's store and sync directly, without its screens.
import { checkSubmission } from "@fieldwork/core/form/check-submission";
import { compileForm } from "@fieldwork/core/form/compile";
import { read, sendBack } from "../../../core/test/submissions";
import { getDraft, newDraft } from "../../src/store/drafts";
import { keepMedia } from "../../src/store/media";
import { listOutbox } from "../../src/store/outbox";
import { reopenReturned } from "../../src/store/reopen";
import { submitDraft } from "../../src/store/submit";
import { getVersion, listTemplates } from "../../src/store/templates";
import { phoneOf } from "../phone";
import { ok, publish, server } from "../server";

export const FIELDS = [
  { key: "note", label: "Note", type: "text" },
  { key: "photos", label: "Photos", type: "photo" },
  { key: "clips", label: "Clips", type: "video" },
];

/**
 * A phone that has synced once. Unless it is `live`, the app is in the
 * background, so that no event starts a sync behind a test's back.
 */
export async function syncedPhoneOf(person, { live = false, ...options } = {}) {
  const phone = await phoneOf(person, options);
  phone.system.setForeground(live);
  await phone.start();
  await sync(phone);
  return phone;
}

/** A supervisor, a published form, and an operator whose phone has it. */
export async function crew({ fields = FIELDS, ...options } = {}) {
  const supervisor = await server.founder();
  const version = await publish(supervisor, fields);
  const operator = await server.colleague(supervisor, ["operator"]);
  return {
    supervisor,
    version,
    operator,
    phone: await syncedPhoneOf(operator, options),
  };
}

export async function signInAgain(person) {
  return server.person(await ok(server.verify(person.email)));
}

export const sync = (phone) => phone.session.sync.run();

export const stored = (phone, query, ...values) =>
  phone.session.store.read((sql) => query(sql, ...values));

export const outboxOf = (phone) => stored(phone, listOutbox);

export const filesOf = (phone) =>
  phone.device.files.list(phone.session.store.mediaFolder);

/** An unsaved draft of the phone's one form. */
export async function begin(phone, values = {}, details = {}) {
  const [template] = await stored(phone, listTemplates);
  const draft = newDraft(phone.device, {
    templateId: template.id,
    templateName: template.name,
    versionId: template.current_version_id,
  });
  return { ...draft, content: { values }, ...details };
}

export function answered(draft, values) {
  return {
    ...draft,
    content: {
      ...draft.content,
      values: { ...draft.content.values, ...values },
    },
  };
}

export function keepPhoto(phone, draft, bytes = 2_000) {
  const { uri } = phone.capture.photo({ bytes });
  return keepMedia(phone.session, draft.submissionId, {
    uri,
    kind: "photo",
    mime: "image/jpeg",
  });
}

export function keepVideo(phone, draft, clip) {
  return keepMedia(phone.session, draft.submissionId, {
    ...phone.capture.clip(clip),
    kind: "video",
  });
}

/** Answers `{ id, revision }`, as the steps that review a submission take it. */
export async function submitOn(phone, draft) {
  const form = compileForm(
    (await stored(phone, getVersion, draft.versionId)).fields,
  );
  const result = await submitDraft(phone.session, draft, (context) =>
    checkSubmission(form, draft.content, context),
  );
  if (!result.ok)
    throw new Error(`Set-up failed: ${JSON.stringify(result.errors)}`);
  return { id: draft.submissionId, revision: draft.revision };
}

/** Fills in the form with this many photos, and a video of this size, and submits it. */
export async function fillIn(
  phone,
  { note = "Guard rail loose", photos = 0, videoBytes = 0, ...details } = {},
) {
  const draft = await begin(phone, { note }, details);
  const media = {
    photos: await Promise.all(
      Array.from({ length: photos }, () => keepPhoto(phone, draft)),
    ),
    clips: videoBytes
      ? [await keepVideo(phone, draft, { bytes: videoBytes })]
      : [],
  };
  return submitOn(phone, answered(draft, media));
}

/** The same with no signal, which the phone is left without. */
export function fillInOffline(phone, what?) {
  phone.network.become("offline");
  return fillIn(phone, what);
}

/** Waits for what the phone does by itself. It skips no back-off and asks for no pull. */
export const settle = (phone) => phone.session.sync.catchUp();

export function reconnect(phone, network = "wifi") {
  phone.network.become(network);
  return settle(phone);
}

/** A crew whose operator sent one submission with a photo, which came back. */
export async function crewWithReturned(options?) {
  const scene = await crew(options);
  const sent = await fillIn(scene.phone, { photos: 1, durationMs: 90_000 });
  await sync(scene.phone);
  await ok(sendBack(scene.supervisor, sent, "Which rail?"));
  await sync(scene.phone);
  return { ...scene, sent };
}

export async function reopen(phone, { id }) {
  return stored(phone, getDraft, await reopenReturned(phone.session, id));
}

export async function uploadStatesOf(reader, sent) {
  return (await read(reader, sent)).media.map((media) => media.upload_state);
}

export async function submissionsOf(reader) {
  return (await ok(reader.get("/submissions"))).items;
}

export async function signInOn(phone, person) {
  await phone.runtime.signIn((await signInAgain(person)).signIn);
  await sync(phone);
}
