import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  complete,
  handOver,
  readAction,
  reopen,
  safetyTeam,
  stepsOf,
  verify,
} from "../../../core/test/actions";
import { download, newPhoto, upload } from "../../../core/test/submissions";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const { supervisor, inspector, owner, raise, raiseAndComplete } =
  await safetyTeam(server);

describe("completing", () => {
  test("the owner completes an action with a note and a photo", async () => {
    const action = await raise();
    const photo = newPhoto("photos");

    await ok(complete(owner, action, { photos: [photo] }));
    await ok(upload(owner, photo));

    const { state, audit } = await readAction(supervisor, action);
    expect(state).toBe("completed");
    expect(audit[1].comment).toBe("New coupler fitted");
    expect(await download(server, audit[1].photos[0].url)).toEqual(
      photo.content,
    );
  });

  test("a completion sent twice at once is stored once", async () => {
    const action = await raise();
    const same = { id: randomUUID(), photos: [newPhoto("photos")] };

    await Promise.all([
      ok(complete(owner, action, same)),
      ok(complete(owner, action, same)),
    ]);

    expect(await stepsOf(supervisor, action)).toEqual(["raised", "completed"]);
  });

  test("another note under a completion's id is a conflict", async () => {
    const action = await raise();
    const { id } = await ok(complete(owner, action));

    expect(
      refusalOf(await complete(owner, action, { id, note: "Other" })),
    ).toBe("409 conflict");
  });

  test("a completion cannot claim another's photo", async () => {
    const action = await raise();
    const photos = [{ ...newPhoto("photos"), id: action.photo_ids[0] }];

    expect(refusalOf(await complete(owner, action, { photos }))).toBe(
      "409 conflict",
    );
  });

  test("someone who never owned it cannot complete it", async () => {
    expect(refusalOf(await complete(inspector, await raise()))).toBe(
      "403 not_assignee",
    );
  });

  test("a former owner's late completion is kept, and the action stays open", async () => {
    const action = await raise();
    await ok(handOver(supervisor, action, inspector));

    expect((await ok(complete(owner, action))).state).toBe("open");
    expect(await stepsOf(supervisor, action)).toEqual([
      "raised",
      "changed",
      "completed_late",
    ]);
  });

  test("a completion counts though the due date was changed meanwhile", async () => {
    const action = await raise();
    await ok(
      supervisor.patch(`/actions/${action.id}`, { due_on: "2099-01-01" }),
    );

    expect((await ok(complete(owner, action))).state).toBe("completed");
  });

  test("a completion written before a reopening does not answer it", async () => {
    const action = await raiseAndComplete();
    await ok(reopen(supervisor, action));

    expect((await ok(complete(owner, { ...action, revision: 1 }))).state).toBe(
      "open",
    );
  });
});

describe("supervising", () => {
  test("a reopened action is open with the comment", async () => {
    expect(
      await ok(reopen(supervisor, await raiseAndComplete())),
    ).toMatchObject({
      state: "open",
      reopen_comment: "Still loose",
    });
  });

  test("the trail holds each step of an action that took two goes", async () => {
    const action = await ok(reopen(supervisor, await raiseAndComplete()));
    await ok(complete(owner, action));
    await ok(verify(supervisor, await readAction(supervisor, action)));

    expect(await stepsOf(owner, action)).toEqual([
      "raised",
      "completed",
      "reopened",
      "completed",
      "verified",
    ]);
  });

  test("an open action cannot be verified", async () => {
    expect(refusalOf(await verify(supervisor, await raise()))).toBe(
      "409 conflict",
    );
  });

  test("of a verification and a reopening at once, one wins", async () => {
    const action = await raiseAndComplete();

    const replies = await Promise.all([
      verify(supervisor, action),
      reopen(supervisor, action),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a change is recorded with its old and new values", async () => {
    const { id } = await raise();

    const { audit } = await ok(
      supervisor.patch(`/actions/${id}`, {
        owner_id: inspector.id,
        priority: "low",
      }),
    );

    expect(audit[1].changes).toEqual([
      { term: "owner_id", before: "Owen Owner", after: "Ines Inspector" },
      { term: "priority", before: "high", after: "low" },
    ]);
  });

  test("the database refuses to change the trail", async () => {
    await expect(
      server.parts.db.deleteFrom("action_events").execute(),
    ).rejects.toThrow("append-only");
  });
});

describe("who sees what", () => {
  test("an owner sees the finding, and no other answer of the submission", async () => {
    const seen = await readAction(owner, await raise());

    expect((await fetch(seen.photos[0].url)).status).toBe(200);
    expect(JSON.stringify(seen)).not.toContain("SC-07");
    expect((await owner.get(`/submissions/${seen.submission_id}`)).status).toBe(
      403,
    );
  });

  test("another operator sees a site's open action in outline only", async () => {
    const { id, site_id } = await raise();
    const visitor = await server.colleague(supervisor, ["operator"]);

    expect((await ok(visitor.get("/site-actions"))).items).toContainEqual({
      id,
      site_id,
      title: "Refit the rail",
      state: "open",
      owner_id: owner.id,
      owner_name: "Owen Owner",
      due_on: "2099-03-01",
      priority: "high",
    });
    expect(refusalOf(await visitor.get(`/actions/${id}`))).toBe(
      "404 not_found",
    );
    expect((await ok(visitor.get("/actions"))).items).toEqual([]);
  });
});

describe("a supervisor's list", async () => {
  const team = await safetyTeam(server);
  await team.raise({ title: "Later", due_on: "2099-05-01" });
  await team.raise({
    title: "Overdue",
    due_on: "2020-01-01",
    owner_id: team.inspector.id,
  });
  await team.raiseAndComplete();
  const list = (query) => ok(team.supervisor.get(`/actions?${query}`));

  test.each([
    ["by due date", "", ["Overdue", "Refit the rail", "Later"]],
    ["by state", "state=completed", ["Refit the rail"]],
    ["of what is overdue", "only=overdue", ["Overdue"]],
    ["by owner", `owner_id=${team.inspector.id}`, ["Overdue"]],
    ["by site", `site_id=${randomUUID()}`, []],
  ])("%s", async (_, query, titles) => {
    expect((await list(query)).items.map(({ title }) => title)).toEqual(titles);
  });

  test("goes on from its cursor", async () => {
    const { next_cursor } = await list("limit=2");

    expect((await list(`cursor=${next_cursor}`)).items).toMatchObject([
      { title: "Later" },
    ]);
  });

  test("has counts by state", async () => {
    expect(await ok(team.supervisor.get("/action-counts"))).toEqual({
      open: 2,
      overdue: 1,
      completed: 1,
      verified: 0,
      cancelled: 0,
    });
  });
});
