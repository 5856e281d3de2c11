import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  complete,
  handOver,
  readAction,
  safetyTeam,
  stepsOf,
} from "../../../core/test/actions";
import {
  revisionOf,
  send,
  sendBack,
  submit,
} from "../../../core/test/submissions";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const { supervisor, inspector, owner, version, newAction, raise } =
  await safetyTeam(server);
const FAILED = { tag: "SC-07", rails: "fail" };

const raising = (action) => ({ remarks: { rails: { action } } });

function sendRaising(action, details?) {
  return send(inspector, version, FAILED, { ...raising(action), ...details });
}

async function actionsOf({ id }) {
  return (await ok(supervisor.get(`/actions?submission_id=${id}`))).items;
}

function raiseInReview({ id, revision }, action, path = "tag") {
  return supervisor.post("/actions", {
    ...action,
    submission_id: id,
    revision,
    path,
  });
}

describe("while filling in", () => {
  test("an action arrives with its submission, and holds the finding", async () => {
    expect(await raise()).toMatchObject({
      title: "Refit the rail",
      state: "open",
      owner_name: "Owen Owner",
      site_name: "North yard",
      question: "Guard rails",
      answer: "Fail",
      note: "Loose on lift 3",
      photos: [{ upload_state: "uploaded" }],
      audit: [{ step: "raised", actor_name: "Ines Inspector" }],
    });
  });

  test("a submission sent twice at once raises its action once", async () => {
    const action = newAction();
    const path = `/submissions/${randomUUID()}`;
    const request = revisionOf(version, FAILED, raising(action));

    await Promise.all([
      ok(inspector.put(path, request)),
      ok(inspector.put(path, request)),
    ]);

    expect(await stepsOf(supervisor, action)).toEqual(["raised"]);
  });

  test("the same answers sent as a new submission share its action with the first", async () => {
    const action = newAction();
    const first = await ok(sendRaising(action));

    const second = await ok(sendRaising(action));

    expect(await actionsOf(first)).toHaveLength(1);
    expect(await actionsOf(second)).toMatchObject([
      { id: action.id, submission_id: first.id },
    ]);
  });

  test("an owner who was deactivated meanwhile is kept, and marked", async () => {
    const leaver = await server.colleague(supervisor, ["operator"]);
    await ok(supervisor.patch(`/members/${leaver.id}`, { active: false }));

    const sent = await ok(sendRaising(newAction({ owner_id: leaver.id })));

    expect(await actionsOf(sent)).toMatchObject([{ owner_active: false }]);
  });

  test("another organization's member as owner is not found, and nothing is stored", async () => {
    const rival = await server.founder();
    const id = randomUUID();

    const reply = await sendRaising(newAction({ owner_id: rival.id }), { id });

    expect(refusalOf(reply)).toBe("404 not_found");
    expect(Object.keys(reply.body.error.fields)).toEqual(["rails"]);
    expect((await supervisor.get(`/submissions/${id}`)).status).toBe(404);
  });
});

describe("a correction", () => {
  async function returnedWith(action) {
    const sent = await ok(sendRaising(action));
    await ok(sendBack(supervisor, sent));
    return sent;
  }

  const correct = ({ id }, action) =>
    ok(sendRaising(action, { id, revision: 2 }));

  test("can add an action", async () => {
    const sent = await returnedWith(undefined);

    await correct(sent, newAction());

    expect(await actionsOf(sent)).toMatchObject([{ state: "open" }]);
  });

  test("that keeps an action adds no step", async () => {
    const action = newAction();

    await correct(await returnedWith(action), action);

    expect(await stepsOf(supervisor, action)).toEqual(["raised"]);
  });

  test("changes what it changed, and leaves a supervisor's change", async () => {
    const action = newAction();
    const sent = await returnedWith(action);
    await ok(handOver(supervisor, action, supervisor));

    await correct(sent, { ...action, due_on: "2099-04-01" });

    expect(await readAction(supervisor, action)).toMatchObject({
      due_on: "2099-04-01",
      owner_name: "Fran Founder",
    });
  });

  test("that drops an open action cancels it", async () => {
    const action = newAction();

    await correct(await returnedWith(action), undefined);

    expect(await stepsOf(supervisor, action)).toEqual(["raised", "cancelled"]);
  });

  test("that drops a completed action leaves it to be verified", async () => {
    const action = newAction();
    const sent = await returnedWith(action);
    await ok(complete(owner, { ...action, revision: 1 }));

    await correct(sent, undefined);

    expect(await actionsOf(sent)).toMatchObject([{ state: "completed" }]);
  });

  test("cannot change a supervisor's action, even by naming its id", async () => {
    const sent = await returnedWith(undefined);
    const action = newAction();
    await ok(raiseInReview(sent, action));

    await correct(sent, { ...action, title: "Do nothing" });

    expect(await actionsOf(sent)).toMatchObject([
      { state: "open", title: "Refit the rail", question: "Tag number" },
    ]);
  });
});

describe("in review", () => {
  test("a supervisor raises an action from any answer, once however often it is sent", async () => {
    const sent = await submit(inspector, version, FAILED);
    const action = newAction();

    await ok(raiseInReview(sent, action));
    await ok(raiseInReview(sent, action));

    expect(await actionsOf(sent)).toMatchObject([
      { question: "Tag number", answer: "SC-07" },
    ]);
  });

  test("an answer that the submission lacks is not found", async () => {
    const sent = await submit(inspector, version, FAILED);

    expect(refusalOf(await raiseInReview(sent, newAction(), "ladder"))).toBe(
      "404 not_found",
    );
  });

  test("another organization's member cannot be the owner", async () => {
    const sent = await submit(inspector, version, FAILED);
    const action = newAction({ owner_id: (await server.founder()).id });

    expect(refusalOf(await raiseInReview(sent, action))).toBe("404 not_found");
  });
});
