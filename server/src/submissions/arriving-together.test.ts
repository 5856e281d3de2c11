// Called without HTTP, so that they surely arrive in one turn of the event loop.
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { newPhoto, revisionOf, submit } from "../../../core/test/submissions";
import { publish, serverForFile } from "../../test/harness";
import { activeMembership } from "../accounts/authorize";
import { findOrg } from "../db/org";
import { fingerprintOf } from "./arrival";
import { receiveRevision } from "./receive";

const server = await serverForFile();
const { parts } = server;

async function newSender() {
  const member = await server.founder();
  const org = await findOrg(parts, member.org_id);
  const form = await publish(member, [
    { key: "photos", label: "Photos", type: "photo" },
  ]);
  // Its first submission has the server read the form, which takes a turn.
  await submit(member, form, {});

  /** Gives "stored", or the code of the refusal. */
  function send({ id = randomUUID(), files = [], site_id } = {}) {
    const photos = files.map((file) => file.id);
    const request = revisionOf(form, { photos }, { files, site_id });
    return receiveRevision(parts.pool, org, {
      ...request,
      id,
      author_id: member.id,
      received_at: new Date().toISOString(),
      fingerprint: fingerprintOf(request),
    }).then(
      () => "stored",
      (refusal) => refusal.code,
    );
  }
  return { ...member, send };
}

const fran = await newSender();
const stranger = await newSender();

test("one that is refused takes no other with it", async () => {
  const outcomes = await Promise.all([
    fran.send(),
    stranger.send({ site_id: randomUUID() }),
    fran.send(),
  ]);

  expect(outcomes).toEqual(["stored", "not_found", "stored"]);
});

test("of two with one id, one is stored, without the other's file", async () => {
  const id = randomUUID();
  const [first, second] = [newPhoto("photos"), newPhoto("photos")];

  const outcomes = await Promise.all([
    fran.send({ id, files: [first] }),
    fran.send({ id, files: [second] }),
  ]);

  expect(outcomes).toEqual(["conflict", "stored"]);
  expect((await fran.get(`/media/${first.id}`)).status).toBe(404);
  expect((await fran.get(`/media/${second.id}`)).status).toBe(200);
});

test("an id that is new to one organization can be taken in another", async () => {
  const id = randomUUID();
  await fran.send({ id, files: [newPhoto("photos")] });

  const outcomes = await Promise.all([
    fran.send({ id }),
    stranger.send({ id }),
  ]);

  expect(outcomes).toEqual(["conflict", "stored"]);
});

test("members who are looked up together each get their own organization", async () => {
  const found = await Promise.allSettled([
    activeMembership(parts, fran.org_id, fran.id),
    activeMembership(parts, stranger.org_id, stranger.id),
    activeMembership(parts, fran.org_id, stranger.id),
  ]);

  expect(found).toMatchObject([
    { value: { member: { id: fran.id, org_id: fran.org_id } } },
    { value: { member: { id: stranger.id, org_id: stranger.org_id } } },
    { reason: { code: "account_inactive" } },
  ]);
});
