import { expect, test } from "vitest";
import { read } from "../../../core/test/submissions";
import { cutOff, reply } from "../../test/device/network";
import { ok } from "../../test/server";
import {
  answered,
  begin,
  crew,
  crewWithReturned,
  filesOf,
  fillIn,
  fillInOffline,
  keepPhoto,
  outboxOf,
  reconnect,
  reopen,
  settle,
  signInAgain,
  signInOn,
  stored,
  submissionsOf,
  submitOn,
  sync,
  syncedPhoneOf,
  uploadStatesOf,
} from "../../test/steps/fieldwork";
import { cacheBytes, trimCache } from "../store/cache";
import { saveDraft } from "../store/drafts";
import { setPreference } from "../store/preferences";
import { listOwnSubmissions } from "../store/submissions";
import { listTemplates, listVersionIds, saveVersion } from "../store/templates";

/** Drains the outbox into a server that is then restored from an earlier backup. */
async function sendWhatTheServerThenLoses(
  phone,
  lost = /^\/(submissions|media)\//,
) {
  phone.network.intercept(async ({ method, path, body }, pass) => {
    if (method !== "PUT") cutOff();
    if (!lost.test(path)) return pass();
    const id = path.split("/")[2];
    return path.startsWith("/media")
      ? reply(200, {
          id,
          received_bytes: body.length,
          upload_state: "uploaded",
        })
      : reply(200, {
          id,
          revision: JSON.parse(body).revision,
          state: "synced",
          received_at: new Date(),
        });
  });
  await reconnect(phone);
  expect(await outboxOf(phone)).toEqual([]);
  phone.network.intercept(null);
}

test("a submission that a restored server lost is sent again, with its photo", async () => {
  const { phone, supervisor } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  await sendWhatTheServerThenLoses(phone);

  await sync(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a photo that a restored server lost is sent again", async () => {
  const { phone, supervisor } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  await sendWhatTheServerThenLoses(phone, /^\/media\//);

  await sync(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a correction that a restored server lost is sent again", async () => {
  const { phone, supervisor, sent } = await crewWithReturned();
  phone.network.become("offline");
  await submitOn(
    phone,
    answered(await reopen(phone, sent), { note: "North rail" }),
  );
  await sendWhatTheServerThenLoses(phone);

  await sync(phone);

  expect(await read(supervisor, sent)).toMatchObject({
    revision: 2,
    values: { note: "North rail" },
  });
});

test("a lost correction whose place another phone took fails as a conflict", async () => {
  const { phone, operator, sent } = await crewWithReturned();
  phone.network.become("offline");
  await submitOn(phone, answered(await reopen(phone, sent), { note: "North" }));
  await sendWhatTheServerThenLoses(phone);
  const other = await syncedPhoneOf(await signInAgain(operator));
  await submitOn(other, answered(await reopen(other, sent), { note: "South" }));
  await sync(other);

  await sync(phone);

  expect(await outboxOf(phone)).toMatchObject([
    { kind: "submission", refusal: { code: "conflict" } },
    { kind: "media" },
  ]);
});

test("a photo whose submission the server lost meanwhile follows it when it is sent again", async () => {
  const { phone, supervisor } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  phone.network.interceptOnce("PUT /submissions", () =>
    reply(200, { ...sent, state: "synced", received_at: new Date() }),
  );

  await reconnect(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a restored server that has lost the sign-in too gets the work once the member is back", async () => {
  const { phone, supervisor, operator } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  await sendWhatTheServerThenLoses(phone);
  const error = { code: "invalid_refresh_token", message: "Sign in again." };
  phone.network.interceptOnce("POST /auth/refresh", () =>
    reply(401, { error }),
  );
  await phone.session.credentials.refresh().catch(() => {});

  await signInOn(phone, operator);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("answers on a lost version are not moved to one that lacks their question", async () => {
  const { phone, version } = await crew();
  const fields = [{ key: "height", label: "Height", type: "number" }];
  const lost = { ...version, id: phone.device.newId(), fields };
  await phone.session.store.write([], (sql) => saveVersion(sql, lost));
  await submitOn(
    phone,
    await begin(phone, { height: 4 }, { versionId: lost.id }),
  );
  await settle(phone);
  const [refused] = await outboxOf(phone);

  await expect(phone.session.sync.sendAsNew(refused)).rejects.toThrow(
    'The server has lost this version of the form. Ask a designer to publish "Site check" with "Height" as it was, then try again.',
  );
  expect(await outboxOf(phone)).toEqual([refused]);
});

test("sent work is let go once the server has had it for 30 days", async () => {
  const { phone } = await crew();
  await fillIn(phone, { photos: 1 });
  await sync(phone);
  phone.network.interceptOnly("GET /standings", () =>
    reply(200, { items: [], next_cursor: null }),
  );

  await sync(phone);

  expect(await stored(phone, listOwnSubmissions)).toEqual([]);
  expect(await filesOf(phone)).toEqual([]);
});

test("a phone whose clock jumps a year ahead keeps its sent work", async () => {
  const { phone } = await crew();
  await fillIn(phone, { photos: 1 });
  await sync(phone);

  phone.system.pass(365 * 24 * 60 * 60_000);
  await sync(phone);

  expect(await filesOf(phone)).toHaveLength(1);
});

test("past the cache's limit, the oldest files go first", async () => {
  const { phone } = await crew();
  await setPreference(phone.session, "cacheLimitBytes", 8_000);

  await fillIn(phone, { videoBytes: 5_000 });
  await fillIn(phone, { videoBytes: 4_000 });
  await settle(phone);

  expect(await stored(phone, cacheBytes)).toBe(4_000);
  expect(await filesOf(phone)).toHaveLength(1);
});

test("clearing the cache leaves the photos of drafts, unsent work and returned work", async () => {
  const { phone } = await crewWithReturned();
  await fillInOffline(phone, { photos: 1 });
  const draft = await begin(phone);
  await saveDraft(
    phone.session,
    answered(draft, { photos: [await keepPhoto(phone, draft)] }),
  );

  await trimCache(phone.session, 0);

  expect(await filesOf(phone)).toHaveLength(3);
});

test("the cache can be cleared when the phone has no room left to write", async () => {
  const { phone } = await crew();
  await fillIn(phone, { photos: 1 });
  await settle(phone);
  const { remove } = phone.device.files;
  phone.device.files.remove = (path) =>
    remove(path).then(() => (phone.storage.full = false));
  phone.storage.full = true;

  await trimCache(phone.session, 0);

  expect(await filesOf(phone)).toEqual([]);
  expect(await stored(phone, cacheBytes)).toBe(0);
});

test("signing out clears what the server has", async () => {
  const { phone, operator } = await crew();
  await fillIn(phone, { photos: 1 });
  await sync(phone);
  phone.network.become("offline");

  await phone.runtime.signOut();

  await signInOn(phone, operator);
  expect(await stored(phone, listTemplates)).toEqual([]);
  expect(await stored(phone, listVersionIds)).toEqual([]);
  expect(await stored(phone, listOwnSubmissions)).toEqual([]);
  expect(await filesOf(phone)).toEqual([]);
});

test("a draft keeps its version through archiving and signing out", async () => {
  const { phone, operator, supervisor, version } = await crew();
  await saveDraft(phone.session, await begin(phone, { note: "Half done" }));
  await ok(supervisor.post(`/templates/${version.template_id}/archive`));

  await phone.runtime.signOut();

  await signInOn(phone, operator);
  expect(await stored(phone, listVersionIds)).toEqual([version.id]);
});

test("the next member on a phone neither sees nor sends the last one's work", async () => {
  const { phone, supervisor } = await crew();
  await fillInOffline(phone, { photos: 1 });
  await phone.runtime.signOut();
  phone.network.become("wifi");

  await signInOn(phone, supervisor);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await submissionsOf(supervisor)).toEqual([]);
});

test("unsent work goes when its member signs in again", async () => {
  const { phone, supervisor, operator } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  await phone.runtime.signOut();
  phone.network.become("wifi");
  await signInOn(phone, supervisor);
  await phone.runtime.signOut();

  await signInOn(phone, operator);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});
