import { expect, test } from "vitest";
import { safetyTeam, stepsOf } from "../../../core/test/actions";
import { sendBack } from "../../../core/test/submissions";
import { cutOff, reply } from "../../test/device/network";
import { ok, server } from "../../test/server";
import {
  begin,
  outboxOf,
  reconnect,
  reopen,
  stored,
  submitOn,
  sync,
  syncedPhoneOf,
} from "../../test/steps/fieldwork";
import { listActionsAtSite, listOwnActions } from "../store/actions";
import { openCompletion, submitCompletion } from "../store/completions";
import { discardFailed } from "../store/failed-work";

/** With no signal, the inspector submits a failed check with an action. */
async function raisedOffline(ownedBy = "inspector") {
  const team = await safetyTeam(server);
  const phone = await syncedPhoneOf(team.inspector);
  phone.network.become("offline");
  const action = team.newAction({ owner_id: team[ownedBy].id });
  const content = { values: { rails: "fail" }, remarks: { rails: { action } } };
  const draft = await begin(phone, {}, { content, siteId: team.site.id });
  return { ...team, phone, action, sent: await submitOn(phone, draft) };
}

async function completedOffline() {
  const scene = await raisedOffline();
  const { id } = await openCompletion(scene.phone.session, scene.action.id);
  await submitCompletion(scene.phone.session, id, "New coupler");
  return scene;
}

function answerSubmissionWith(phone, status) {
  const error = { code: "conflict", message: "Not now." };
  phone.network.interceptOnce("PUT /submissions", () =>
    reply(status, { error }),
  );
  return reconnect(phone);
}

test("an action for oneself shows without signal, just as the server will list it", async () => {
  const { phone } = await raisedOffline();
  const offline = await stored(phone, listOwnActions);

  await reconnect(phone);
  await sync(phone);

  expect(offline).toMatchObject([{ title: "Refit the rail", answer: "Fail" }]);
  expect(await stored(phone, listOwnActions)).toEqual(offline);
});

test("an action for a colleague shows at its site only", async () => {
  const { phone, site } = await raisedOffline("owner");

  expect(await stored(phone, listOwnActions)).toEqual([]);
  expect(await stored(phone, listActionsAtSite, site.id)).toMatchObject([
    { owner_name: "Owen Owner" },
  ]);
});

test("the action stays when the signal lasts only for the receipt", async () => {
  const { phone } = await raisedOffline();
  phone.network.interceptOnce("GET /actions", cutOff);

  await reconnect(phone);

  expect(await outboxOf(phone)).toEqual([]);
  expect(await stored(phone, listOwnActions)).toHaveLength(1);
});

test("an action that was raised and completed without signal arrives completed", async () => {
  const { phone, supervisor, action } = await completedOffline();

  await reconnect(phone);

  expect(await stepsOf(supervisor, action)).toEqual(["raised", "completed"]);
});

test("its completion waits while the submission is held up", async () => {
  const { phone } = await completedOffline();

  await answerSubmissionWith(phone, 503);

  expect(await outboxOf(phone)).toMatchObject([
    { kind: "submission", refusal: null },
    { kind: "completion", refusal: null },
  ]);
});

test("its completion outlasts a refused submission that is sent as new", async () => {
  const { phone, supervisor, action } = await completedOffline();
  await answerSubmissionWith(phone, 409);

  await phone.session.sync.sendAsNew((await outboxOf(phone))[0]);
  await sync(phone);

  expect(await stepsOf(supervisor, action)).toEqual(["raised", "completed"]);
  expect(await outboxOf(phone)).toEqual([]);
});

test("discarding a refused submission takes its action away", async () => {
  const { phone } = await raisedOffline();
  await answerSubmissionWith(phone, 409);

  await discardFailed(phone.session, (await outboxOf(phone))[0]);

  expect(await stored(phone, listOwnActions)).toEqual([]);
});

test("a correction does not bring back an action that has ended", async () => {
  const { phone, supervisor, action, sent } = await raisedOffline();
  await reconnect(phone);
  await ok(supervisor.post(`/actions/${action.id}/cancel`, { revision: 1 }));
  await ok(sendBack(supervisor, sent, "Which rail?"));
  await sync(phone);
  phone.network.become("offline");

  await submitOn(phone, await reopen(phone, sent));

  expect(await stored(phone, listOwnActions)).toEqual([]);
});
