import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { newEmail, ok, publish } from "../../core/test/people";
import {
  download,
  newPhoto,
  read,
  revisionOf,
  send,
  upload,
} from "../../core/test/submissions";
import { refusalOf } from "../test/harness";
import { listenAt } from "../test/live-stream";
import { startServerProcess } from "../test/server-process";
import { openServices } from "../test/test-server";

const SENDERS = 8;
const FORMS = 64;
/** A mail job's first retry comes within 10 seconds, and its second within 20 more. */
const MAIL_RETRY = { timeout: 45_000 };

const services = await openServices();
const server = await startServerProcess(services);
afterAll(async () => {
  await server.stop();
  await services.close();
});

async function organization() {
  const fran = await server.founder();
  const version = await publish(fran, [
    { key: "photos", label: "Photos", type: "photo" },
  ]);
  return { fran, version };
}

/** Every other one raises an action, which takes a transaction and not one statement. */
function newForms({ fran, version }) {
  return Array.from({ length: FORMS }, (_, index) => {
    const photo = newPhoto("photos", 50_000);
    const action = {
      id: randomUUID(),
      title: "Fix it",
      owner_id: fran.id,
      due_on: "2099-03-01",
      priority: "low",
    };
    const remarks = index % 2 ? { photos: { action } } : {};
    const body = revisionOf(
      version,
      { photos: [photo.id] },
      { files: [photo], remarks },
    );
    return {
      id: randomUUID(),
      body,
      photo,
      hasReceipt: false,
      isUploaded: false,
    };
  });
}

/** Sends what is not yet acknowledged, and never anything that is. */
async function sendRest(fran, form) {
  if (!form.hasReceipt)
    await ok(fran.put(`/submissions/${form.id}`, form.body));
  form.hasReceipt = true;
  if (!form.isUploaded) await ok(upload(fran, form.photo));
  form.isUploaded = true;
}

/** Each sender gives up at its first failure. `strike` is called when a quarter is through. */
async function sendAll(fran, forms, strike?) {
  const waiting = [...forms];
  let sent = 0;
  let struck;
  async function sender() {
    while (waiting.length > 0) {
      await sendRest(fran, waiting.pop());
      sent += 1;
      if (sent === FORMS / 4) struck = strike?.();
    }
  }
  await Promise.allSettled(Array.from({ length: SENDERS }, sender));
  await struck;
}

async function countStored(fran, forms) {
  let wholePhotos = 0;
  for (const form of forms) {
    const [{ url }] = (await read(fran, form)).media;
    if (form.photo.content.equals(await download(server, url)))
      wholePhotos += 1;
  }
  return {
    submissions: (await ok(fran.get("/submissions?limit=200"))).items.length,
    actions: (await ok(fran.get("/actions?limit=200"))).items.length,
    wholePhotos,
  };
}

function invite(admin, email) {
  return ok(admin.post("/invitations", { email, roles: ["operator"] }));
}

/** The server ends its streams once it is listening to the database again. */
async function cutDatabase(stream) {
  await services.database.cutConnections();
  await expect.poll(() => stream.isOpen).toBe(false);
}

function stopMailServer() {
  services.inbox.setDown(true);
  onTestFinished(() => services.inbox.setDown(false));
}

test("a server killed under load has all that it acknowledged, and takes the rest once", async () => {
  const { fran, version } = await organization();
  const forms = newForms({ fran, version });
  await sendAll(fran, forms, () => server.stop("SIGKILL"));
  expect(forms.every((form) => form.isUploaded)).toBe(false);

  await server.start();
  await sendAll(fran, forms);

  expect(await countStored(fran, forms)).toEqual({
    submissions: 64,
    actions: 32,
    wholePhotos: 64,
  });
});

test("a server cut off from its database under load has all that it acknowledged, and needs no restart", async () => {
  const { fran, version } = await organization();
  const forms = newForms({ fran, version });
  const stream = await listenAt(server.url, fran);

  await sendAll(fran, forms, () => cutDatabase(stream));
  await sendAll(fran, forms);

  expect(await countStored(fran, forms)).toEqual({
    submissions: 64,
    actions: 32,
    wholePhotos: 64,
  });
});

test("the live stream carries changes again after the database was cut off", async () => {
  const { fran, version } = await organization();
  await cutDatabase(await listenAt(server.url, fran));
  const stream = await listenAt(server.url, fran);

  const { id } = await ok(send(fran, version, {}));

  await expect.poll(() => stream.idsOf("submission")).toEqual([id]);
});

test("jobs run again after the database was cut off", async () => {
  const fran = await server.founder();
  const email = newEmail();
  await cutDatabase(await listenAt(server.url, fran));

  await invite(fran, email);

  await expect.poll(() => server.mailsTo(email), MAIL_RETRY).toHaveLength(1);
});

test("with the mail server down, asking for a code says so", async () => {
  stopMailServer();

  const reply = await server.client().post("/auth/code", { email: newEmail() });

  expect(refusalOf(reply)).toBe("503 mail_unavailable");
});

test(
  "an invitation outlasts a dead mail server and a killed process",
  { timeout: 120_000 },
  async () => {
    const fran = await server.founder();
    const email = newEmail();
    stopMailServer();
    await invite(fran, email);
    await expect
      .poll(() =>
        services.database.query(
          "select state from pgboss.job where data ->> 'to' = $1",
          [email],
        ),
      )
      .toEqual([{ state: "retry" }]);

    await server.stop("SIGKILL");
    services.inbox.setDown(false);
    await server.start();

    await expect.poll(() => server.mailsTo(email), MAIL_RETRY).toHaveLength(1);
  },
);

test("on SIGTERM the server ends its streams, finishes an upload under way and exits", async () => {
  const stopping = await startServerProcess(services);
  onTestFinished(() => stopping.stop("SIGKILL"));
  const { fran, version } = await organization();
  const photo = newPhoto("photos");
  await ok(send(fran, version, { photos: [photo.id] }, { files: [photo] }));
  const stream = await listenAt(stopping.url, fran);
  const uploading = request(`${stopping.url}/media/${photo.id}`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${fran.signIn.access_token}`,
      expect: "100-continue",
    },
  });
  await once(uploading, "continue");

  const exitCode = stopping.stop("SIGTERM");
  await expect.poll(() => stream.isOpen).toBe(false);
  const [reply] = await once(uploading.end(photo.content), "response");

  expect(await json(reply)).toMatchObject({ upload_state: "uploaded" });
  expect(await exitCode).toBe(0);
});
