import { expect, test } from "vitest";
import {
  handOver,
  readAction,
  reopen,
  safetyTeam,
  stepsOf,
} from "../../../core/test/actions";
import { cutOff, reply } from "../../test/device/network";
import { ok, server } from "../../test/server";
import {
  filesOf,
  outboxOf,
  reconnect,
  signInAgain,
  stored,
  sync,
  syncedPhoneOf,
} from "../../test/steps/fieldwork";
import { getOwnAction, listActionsAtSite } from "../store/actions";
import {
  openCompletion,
  saveNote,
  submitCompletion,
} from "../store/completions";
import { discardFailed } from "../store/failed-work";
import { keepMedia, listMedia } from "../store/media";

/** An open action that has reached its owner's phone, which then lost its signal. */
async function ownerOffline() {
  const team = await safetyTeam(server);
  const action = await team.raise();
  const phone = await syncedPhoneOf(team.owner);
  phone.network.become("offline");
  return { ...team, action, phone };
}

async function halfWrite({ phone, action }) {
  const draft = await openCompletion(phone.session, action.id);
  await saveNote(phone.session, draft.id, "New coup");
  const { uri } = phone.capture.photo({ bytes: 2_000 });
  await keepMedia(phone.session, draft.id, {
    uri,
    kind: "photo",
    mime: "image/jpeg",
  });
  return draft;
}

async function completedOffline() {
  const scene = await ownerOffline();
  const draft = await halfWrite(scene);
  await submitCompletion(scene.phone.session, draft.id, "New coupler");
  return { ...scene, draft };
}

async function refused() {
  const scene = await completedOffline();
  const error = { code: "conflict", message: "This id is taken." };
  scene.phone.network.interceptOnce("POST /actions", () =>
    reply(409, { error }),
  );
  await reconnect(scene.phone);
  return scene;
}

const ARRIVED = {
  state: "completed",
  audit: [
    { step: "raised" },
    { comment: "New coupler", photos: [{ upload_state: "uploaded" }] },
  ],
};

test("the finding's photo is on the owner's phone, and outlasts a restart", async () => {
  const { phone, action } = await ownerOffline();

  await phone.start();

  expect(await stored(phone, listMedia, action.submission_id)).toMatchObject([
    { id: action.photo_ids[0], path: expect.any(String) },
  ]);
});

test("a site's open actions are on an operator's phone", async () => {
  const { inspector, site } = await ownerOffline();
  const phone = await syncedPhoneOf(inspector);

  expect(await stored(phone, listActionsAtSite, site.id)).toMatchObject([
    { title: "Refit the rail" },
  ]);
});

test("a half-written completion outlasts a restart, with its photo", async () => {
  const scene = await ownerOffline();
  const { phone, action } = scene;
  await halfWrite(scene);

  await phone.start();

  const draft = await openCompletion(phone.session, action.id);
  expect(draft.note).toBe("New coup");
  expect(await stored(phone, listMedia, draft.id)).toHaveLength(1);
});

test("a completion needs a note", async () => {
  const scene = await ownerOffline();
  const { id } = await halfWrite(scene);

  await expect(submitCompletion(scene.phone.session, id, " ")).rejects.toThrow(
    "Say what was done.",
  );
});

test("a completion without signal shows at once", async () => {
  const { phone, action } = await completedOffline();

  expect(await stored(phone, getOwnAction, action.id)).toMatchObject({
    state: "completed",
    isQueued: true,
  });
});

test("a completion whose receipt was lost arrives once", async () => {
  const { phone, supervisor, action } = await completedOffline();
  phone.network.interceptOnce("POST /actions", (_, pass) =>
    pass().then(cutOff),
  );
  await reconnect(phone);

  await sync(phone);

  expect(await readAction(supervisor, action)).toMatchObject(ARRIVED);
});

test("a completion of an action that was reassigned meanwhile arrives, and does not fail", async () => {
  const { phone, supervisor, inspector, action } = await completedOffline();
  await ok(handOver(supervisor, action, inspector));

  await reconnect(phone);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await stepsOf(supervisor, action)).toContain("completed_late");
});

test("a reopened action starts a fresh completion", async () => {
  const { phone, supervisor, action } = await completedOffline();
  await reconnect(phone);
  await ok(reopen(supervisor, await readAction(supervisor, action)));

  await sync(phone);

  expect(await openCompletion(phone.session, action.id)).toMatchObject({
    note: "",
    revision: 3,
  });
});

test("signing out keeps an unsent completion, which goes at the next sign-in", async () => {
  const { phone, supervisor, owner, action } = await completedOffline();
  await phone.runtime.signOut();

  await phone.runtime.signIn((await signInAgain(owner)).signIn);
  await reconnect(phone);

  expect(await readAction(supervisor, action)).toMatchObject(ARRIVED);
});

test("signing out clears the photos of a finding and of a sent completion", async () => {
  const { phone } = await completedOffline();
  await reconnect(phone);
  const { mediaFolder } = phone.session.store;

  await phone.runtime.signOut();

  expect(await phone.device.files.list(mediaFolder)).toEqual([]);
});

test("a completion that a restored server lost is sent again, with its photo", async () => {
  const { phone, supervisor, action, draft } = await completedOffline();
  const receipt = { id: draft.id, action_id: action.id, state: "completed" };
  phone.network.interceptOnce("POST /actions", () => reply(200, receipt));
  await reconnect(phone);

  await sync(phone);

  expect(await readAction(supervisor, action)).toMatchObject(ARRIVED);
  expect(await outboxOf(phone)).toEqual([]);
});

test("a refused completion opens as a draft, and can be sent again", async () => {
  const { phone, supervisor, action } = await refused();

  const draft = await openCompletion(phone.session, action.id);
  await submitCompletion(phone.session, draft.id, draft.note);
  await sync(phone);

  expect(await readAction(supervisor, action)).toMatchObject(ARRIVED);
});

test("discarding a refused completion leaves only the finding's photo", async () => {
  const { phone } = await refused();

  await discardFailed(phone.session, (await outboxOf(phone))[0]);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await filesOf(phone)).toHaveLength(1);
});
