import { randomUUID } from "node:crypto";
import { afterAll, afterEach, expect, test } from "vitest";
import { ok, publish } from "../../../core/test/people";
import { read, sendBack } from "../../../core/test/submissions";
import {
  openCompletion,
  submitCompletion,
} from "../../../mobile/src/store/completions";
import { cutOff } from "../../../mobile/test/device/network";
import { stopAllPhones } from "../../../mobile/test/phone";
import {
  answered,
  begin,
  FIELDS,
  fillIn,
  outboxOf,
  reopen,
  submissionsOf,
  submitOn,
  sync,
  syncedPhoneOf,
} from "../../../mobile/test/steps/fieldwork";
import {
  servedHashes,
  takePhoto,
  TWO_CHUNKS_BYTES,
} from "../nothing-lost/photos";
import { restorableServer } from "./restorable-server";

const { server, backUp, loseAllAndRestore, close } = await restorableServer();
afterEach(stopAllPhones);
afterAll(close);

const phoneOf = (person) => syncedPhoneOf(person, { serverUrl: server.url });

/** One member with every role, a form, and a phone. */
async function soleTrader() {
  const fran = await server.founder();
  const version = await publish(fran, FIELDS);
  return { fran, version, phone: await phoneOf(fran) };
}

async function sendWithPhoto(phone, bytes?) {
  const draft = await begin(phone);
  const { id, hash } = await takePhoto(phone, draft.submissionId, bytes);
  const sent = await submitOn(phone, answered(draft, { photos: [id] }));
  await sync(phone);
  return { ...sent, hash };
}

async function photosOf(reader, sent) {
  return servedHashes(server, (await read(reader, sent)).media);
}

async function correct(phone, sent, note) {
  await sync(phone);
  await submitOn(phone, answered(await reopen(phone, sent), { note }));
  await sync(phone);
}

/** Syncs, and gives the item that the server refused. */
async function refusedOn(phone) {
  await sync(phone);
  return (await outboxOf(phone)).find((item) => item.refusal);
}

test("what came before the backup is restored, with no phone's help", async () => {
  const { fran, phone } = await soleTrader();
  const sent = await sendWithPhoto(phone);
  await phone.stop();
  await backUp();

  await loseAllAndRestore();

  expect(await photosOf(fran, sent)).toEqual([sent.hash]);
});

test("a phone sends again what came after the backup", async () => {
  const { fran, phone } = await soleTrader();
  await backUp();
  const sent = await sendWithPhoto(phone);
  await loseAllAndRestore();
  expect(await submissionsOf(fran)).toEqual([]);

  await sync(phone);

  expect(await photosOf(fran, sent)).toEqual([sent.hash]);
});

test("a file that was half uploaded at the backup starts over", async () => {
  const { fran, phone } = await soleTrader();
  phone.network.interceptOnly("PUT /media", ({ headers }, pass) =>
    headers["content-range"].startsWith("bytes 0-") ? pass() : cutOff(),
  );
  const sent = await sendWithPhoto(phone, TWO_CHUNKS_BYTES);
  await backUp();
  await loseAllAndRestore();
  phone.network.intercept(null);

  // The first try finds the first half gone.
  await sync(phone);
  await sync(phone);

  expect(await photosOf(fran, sent)).toEqual([sent.hash]);
});

test("a correction whose return was lost goes once it is returned again", async () => {
  const { fran, phone } = await soleTrader();
  const sent = await sendWithPhoto(phone);
  await backUp();
  await ok(sendBack(fran, sent));
  await correct(phone, sent, "North rail");
  await loseAllAndRestore();
  expect((await refusedOn(phone)).refusal.code).toBe("conflict");

  await ok(sendBack(fran, sent));
  await phone.session.sync.retry();
  await sync(phone);

  expect((await read(fran, sent)).values.note).toBe("North rail");
});

test("work at a lost site says so, and can be sent without it", async () => {
  const { fran, phone } = await soleTrader();
  await backUp();
  const site = await ok(fran.post("/sites", { name: "North yard" }));
  await fillIn(phone, { siteId: site.id });
  await sync(phone);
  await loseAllAndRestore();
  const refused = await refusedOn(phone);

  await phone.session.sync.sendAsNew(refused);
  await sync(phone);

  expect(refused.lastError).toBe("There is no such site.");
  expect(await submissionsOf(fran)).toMatchObject([{ site_id: null }]);
});

test("work on a lost form goes once the form is published again", async () => {
  const fran = await server.founder();
  await backUp();
  await publish(fran, FIELDS);
  const phone = await phoneOf(fran);
  const { hash } = await sendWithPhoto(phone);
  await loseAllAndRestore();

  await publish(fran, FIELDS);
  await phone.session.sync.sendAsNew(await refusedOn(phone));
  await sync(phone);

  const [arrived] = await submissionsOf(fran);
  expect(await photosOf(fran, arrived)).toEqual([hash]);
});

test("the work of a member who joined after the backup goes once they join again", async () => {
  const { fran } = await soleTrader();
  await backUp();
  const { email, ...sam } = await server.colleague(fran, ["operator"]);
  const phone = await phoneOf(sam);
  const sent = await sendWithPhoto(phone);
  await loseAllAndRestore();
  await sync(phone);

  const rejoined = await server.colleague(fran, ["operator"], { email });
  await phone.runtime.signIn(rejoined.signIn);
  await sync(phone);

  expect(await photosOf(fran, sent)).toEqual([sent.hash]);
});

test("a completion of a lost action says so, and goes by itself once the action is back", async () => {
  const { fran, phone } = await soleTrader();
  const sam = await server.colleague(fran, ["operator"]);
  await backUp();
  const action = {
    id: randomUUID(),
    title: "Refit the rail",
    owner_id: sam.id,
    due_on: "2099-03-01",
    priority: "high",
  };
  const content = { values: { note: "Loose" }, remarks: { note: { action } } };
  await fillIn(phone, { content });
  await sync(phone);
  const samsPhone = await phoneOf(sam);
  const completion = await openCompletion(samsPhone.session, action.id);
  const { hash } = await takePhoto(samsPhone, completion.id);
  await submitCompletion(samsPhone.session, completion.id, "Refitted");
  await sync(samsPhone);
  await loseAllAndRestore();
  expect((await refusedOn(samsPhone)).lastError).toBe(
    "There is no such action.",
  );

  await sync(phone);
  await sync(samsPhone);

  const { state, audit } = await ok(fran.get(`/actions/${action.id}`));
  expect(state).toBe("completed");
  expect(await servedHashes(server, audit.at(-1).photos)).toEqual([hash]);
});
