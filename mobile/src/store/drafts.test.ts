import { expect, test } from "vitest";
import {
  answered,
  begin,
  crew,
  FIELDS,
  filesOf,
  keepPhoto,
  keepVideo,
  outboxOf,
  stored,
  submitOn,
} from "../../test/steps/fieldwork";
import {
  discardDraft,
  getDraft,
  listDrafts,
  removeDraftMedia,
  saveDraft,
} from "./drafts";

async function offlinePhone(options?) {
  const { phone } = await crew(options);
  phone.network.become("offline");
  return phone;
}

async function savedWithPhoto(phone) {
  const blank = await begin(phone, { note: "Guard rail loose" });
  const draft = answered(blank, { photos: [await keepPhoto(phone, blank)] });
  await saveDraft(phone.session, draft);
  return draft;
}

test("a draft and its photo outlast a restart", async () => {
  const phone = await offlinePhone();
  const draft = await savedWithPhoto(phone);

  await phone.start();
  await phone.start();

  expect(await stored(phone, getDraft, draft.id)).toEqual(draft);
  expect(await filesOf(phone)).toHaveLength(1);
});

test.each([
  ["submitted", submitOn],
  ["discarded", (phone, draft) => discardDraft(phone.session, draft)],
])("a late autosave does not bring back a %s draft", async (_name, close) => {
  const phone = await offlinePhone();
  const draft = await savedWithPhoto(phone);
  await close(phone, draft);

  await saveDraft(phone.session, draft);

  expect(await stored(phone, listDrafts)).toEqual([]);
});

test("three taps on Submit queue one submission", async () => {
  const phone = await offlinePhone();
  const draft = await begin(phone);

  await Promise.all([submitOn(phone, draft), submitOn(phone, draft)]);
  phone.system.pass(100);
  await submitOn(phone, draft);

  expect(await outboxOf(phone)).toHaveLength(1);
});

test("a hidden field's photo is never queued, and is deleted", async () => {
  const photos = {
    ...FIELDS[1],
    show_if: { key: "note", equals: "Guard rail loose" },
  };
  const phone = await offlinePhone({ fields: [FIELDS[0], photos] });
  const draft = await savedWithPhoto(phone);

  await submitOn(phone, answered(draft, { note: "All good" }));

  expect(await outboxOf(phone)).toMatchObject([{ kind: "submission" }]);
  expect(await filesOf(phone)).toEqual([]);
});

test("removing a photo frees its room", async () => {
  const phone = await offlinePhone();
  const draft = await savedWithPhoto(phone);
  const [photoId] = draft.content.values.photos;

  await removeDraftMedia(
    phone.session,
    answered(draft, { photos: [] }),
    photoId,
  );

  expect(await filesOf(phone)).toEqual([]);
});

test("with the storage full, submitting says so and leaves the draft whole", async () => {
  const phone = await offlinePhone();
  const draft = await savedWithPhoto(phone);
  phone.storage.full = true;

  await expect(submitOn(phone, draft)).rejects.toThrow("storage is full");

  expect(await stored(phone, getDraft, draft.id)).toEqual(draft);
  expect(await outboxOf(phone)).toEqual([]);
});

test("a submit that met a full storage works once there is room", async () => {
  const phone = await offlinePhone();
  const draft = await savedWithPhoto(phone);
  phone.storage.full = true;
  await submitOn(phone, draft).catch(() => {});
  phone.storage.full = false;

  await submitOn(phone, draft);

  expect(await outboxOf(phone)).toHaveLength(2);
});

test("answers too large for the server are refused while they are still a draft", async () => {
  const keys = Array.from({ length: 80 }, (_, index) => `q${index}`);
  const phone = await offlinePhone({
    fields: keys.map((key) => ({ key, label: key, type: "text" })),
  });
  const draft = await begin(
    phone,
    Object.fromEntries(keys.map((key) => [key, "安".repeat(10_000)])),
  );
  await saveDraft(phone.session, draft);

  await expect(submitOn(phone, draft)).rejects.toThrow(
    "These answers come to 2.3 MB, and the limit is 2 MB.",
  );

  expect(await stored(phone, listDrafts)).toHaveLength(1);
});

test.each([
  ["This photo is 21 MB. The limit is 20 MB.", keepPhoto, 21 * 1024 * 1024],
  ["This video is empty. Try again.", keepVideo, { bytes: 0 }],
  [
    "This type of video (video/x-flv) cannot be sent.",
    keepVideo,
    { mime: "video/x-flv" },
  ],
])("a file is refused when it is added: %s", async (message, keep, file) => {
  const phone = await offlinePhone();

  await expect(keep(phone, await begin(phone), file)).rejects.toThrow(message);

  expect(await filesOf(phone)).toEqual([]);
});

test("files that no draft came to own are swept at the next launch", async () => {
  const phone = await offlinePhone();
  await keepPhoto(phone, await begin(phone));
  await phone.device.files.keep(
    phone.capture.photo().uri,
    `${phone.session.store.mediaFolder}/stray.jpeg`,
  );

  await phone.start();

  await expect.poll(() => filesOf(phone)).toEqual([]);
});
