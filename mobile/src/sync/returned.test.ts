import { expect, test } from "vitest";
import {
  approve,
  newPhoto,
  read,
  sendBack,
  submit,
} from "../../../core/test/submissions";
import { reply } from "../../test/device/network";
import { ok, publish } from "../../test/server";
import {
  answered,
  crew,
  crewWithReturned,
  filesOf,
  fillIn,
  keepPhoto,
  outboxOf,
  reconnect,
  reopen,
  signInAgain,
  stored,
  submissionsOf,
  submitOn,
  sync,
  syncedPhoneOf,
  uploadStatesOf,
} from "../../test/steps/fieldwork";
import { discardDraft, getDraft } from "../store/drafts";
import { discardFailed, reopenFailed } from "../store/failed-work";
import { listReturned } from "../store/submissions";
import { getVersion } from "../store/templates";

/** The operator corrected offline, adding a photo, while the supervisor approved. */
async function crewInConflict() {
  const scene = await crewWithReturned();
  const { phone, supervisor, sent } = scene;
  phone.network.become("offline");
  const draft = await reopen(phone, sent);
  const photos = [
    ...draft.content.values.photos,
    await keepPhoto(phone, draft),
  ];
  await submitOn(phone, answered(draft, { note: "North rail", photos }));
  await ok(approve(supervisor, sent));
  await reconnect(phone);
  const [failed] = await outboxOf(phone);
  return { ...scene, failed };
}

test("a returned submission reopens with its answers and the comment", async () => {
  const { phone, sent } = await crewWithReturned();

  expect(await reopen(phone, sent)).toMatchObject({
    revision: 2,
    reviewComment: "Which rail?",
    content: { values: { note: "Guard rail loose" } },
  });
});

test("reopening twice gives the same draft", async () => {
  const { phone, sent } = await crewWithReturned();
  const first = await reopen(phone, sent);

  expect((await reopen(phone, sent)).id).toBe(first.id);
});

test("a correction made offline arrives as the next revision", async () => {
  const { phone, supervisor, sent } = await crewWithReturned();
  phone.network.become("offline");
  await submitOn(
    phone,
    answered(await reopen(phone, sent), { note: "North rail" }),
  );

  await reconnect(phone);

  expect(await read(supervisor, sent)).toMatchObject({
    revision: 2,
    state: "synced",
    duration_s: 90,
    values: { note: "North rail" },
  });
  expect(await stored(phone, listReturned)).toEqual([]);
});

test("a photo that a correction keeps is not sent again", async () => {
  const { phone, sent } = await crewWithReturned();

  await submitOn(phone, await reopen(phone, sent));
  await sync(phone);

  expect(phone.network.requestsLike("PUT /media")).toHaveLength(1);
});

test("a second phone gets the returned submission's photo, and can correct it offline", async () => {
  const { operator, supervisor, sent } = await crewWithReturned();
  const second = await syncedPhoneOf(await signInAgain(operator));
  second.network.become("offline");
  expect(await filesOf(second)).toHaveLength(1);

  await submitOn(
    second,
    answered(await reopen(second, sent), { note: "North rail" }),
  );
  await reconnect(second);

  expect(await read(supervisor, sent)).toMatchObject({
    revision: 2,
    media: [{ upload_state: "uploaded" }],
  });
});

test("a second phone gets the version that a returned submission was made on", async () => {
  const { operator, supervisor, version, sent } = await crewWithReturned();
  await ok(supervisor.post(`/templates/${version.template_id}/archive`));
  await publish(supervisor, [{ key: "other", label: "Other", type: "text" }]);

  const second = await syncedPhoneOf(await signInAgain(operator));

  const { versionId } = await reopen(second, sent);
  expect(await stored(second, getVersion, versionId)).toMatchObject({
    id: version.id,
  });
});

test("a Wi-Fi login page is not kept as a returned submission's photo", async () => {
  const { phone, operator, supervisor, version } = await crew();
  const photo = newPhoto("photos");
  const sent = await submit(
    operator,
    version,
    { photos: [photo.id] },
    { files: [photo] },
  );
  const { media } = await ok(sendBack(supervisor, sent));
  const [, fileRoute] = new URL(media[0].url).pathname.split("/");
  phone.network.interceptOnly(`GET /${fileRoute}`, () =>
    reply(200, "<html>Welcome</html>"),
  );

  await sync(phone);

  expect(await stored(phone, listReturned)).toHaveLength(1);
  expect(await filesOf(phone)).toEqual([]);
});

test("a submission corrected on another phone is no longer listed as returned", async () => {
  const { phone, operator, sent } = await crewWithReturned();
  const second = await syncedPhoneOf(await signInAgain(operator));
  await submitOn(second, await reopen(second, sent));
  await sync(second);

  await sync(phone);

  expect(await stored(phone, listReturned)).toEqual([]);
});

test("discarding a correction leaves the submission returned, with its photo", async () => {
  const { phone, sent } = await crewWithReturned();
  const draft = await reopen(phone, sent);
  await keepPhoto(phone, draft);

  await discardDraft(phone.session, draft);

  expect(await stored(phone, listReturned)).toHaveLength(1);
  expect(await filesOf(phone)).toHaveLength(1);
});

test("a correction that comes after an approval fails with the reason, and the server's copy stands", async () => {
  const { failed, supervisor, sent } = await crewInConflict();

  expect(failed.refusal).toEqual({
    code: "conflict",
    message: "This was approved before the correction arrived.",
  });
  expect(await read(supervisor, sent)).toMatchObject({
    revision: 1,
    state: "approved",
  });
});

test("a refused correction can be sent as new, with its old photo and its new one", async () => {
  const { phone, failed, supervisor } = await crewInConflict();

  await phone.session.sync.sendAsNew(failed);
  await sync(phone);

  const [added] = await submissionsOf(supervisor);
  expect(await read(supervisor, added)).toMatchObject({
    revision: 1,
    values: { note: "North rail" },
  });
  expect(await uploadStatesOf(supervisor, added)).toEqual([
    "uploaded",
    "uploaded",
  ]);
  expect(await outboxOf(phone)).toEqual([]);
});

test("sending as new twice makes one submission", async () => {
  const { phone, failed, supervisor } = await crewInConflict();
  const { sendAsNew } = phone.session.sync;

  await Promise.allSettled([sendAsNew(failed), sendAsNew(failed)]);
  await sync(phone);

  expect(await submissionsOf(supervisor)).toHaveLength(2);
});

test("a refused correction can be discarded with its files", async () => {
  const { phone, failed } = await crewInConflict();

  await discardFailed(phone.session, failed);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await filesOf(phone)).toEqual([]);
});

test("refused answers reopen with the server's reasons, and go once they are fixed", async () => {
  const { phone, supervisor } = await crew();
  const error = {
    code: "invalid_answers",
    message: "Fix these.",
    fields: { note: "Too vague." },
  };
  phone.network.interceptOnce("PUT /submissions", () => reply(422, { error }));
  const sent = await fillIn(phone, { photos: 1 });
  await sync(phone);
  const [failed] = await outboxOf(phone);

  const draft = await stored(
    phone,
    getDraft,
    await reopenFailed(phone.session, failed),
  );
  await submitOn(phone, answered(draft, { note: "North rail" }));
  await sync(phone);

  expect(draft.refusal.fields).toEqual({ note: "Too vague." });
  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("work for a task that the server does not know can be sent without it", async () => {
  const { phone, supervisor } = await crew();
  await fillIn(phone, { taskId: crypto.randomUUID() });
  await sync(phone);
  const [failed] = await outboxOf(phone);

  await phone.session.sync.sendAsNew(failed);
  await sync(phone);

  expect(await submissionsOf(supervisor)).toMatchObject([{ task_id: null }]);
});
