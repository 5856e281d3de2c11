import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { peopleOf } from "../../core/test/people";
import { createSmtpMailer } from "../src/mail/mailer";
import { openMediaStore } from "../src/media/open-store";
import { readSettings } from "../src/settings";
import { startServer } from "../src/start-server";
import { createThrowawayDatabase } from "./database";
import { openInbox } from "./inbox";

/** A database, a folder and an inbox for one server, and the settings that name them. */
export async function openServices({ env = {}, onMail } = {}) {
  const database = await createThrowawayDatabase();
  const inbox = await openInbox(onMail);
  const storageDir = await mkdtemp(path.join(tmpdir(), "fieldwork-storage-"));
  const variables = {
    DATABASE_URL: database.url,
    PUBLIC_URL: "http://127.0.0.1",
    PORT: "0",
    SECRET_KEY: "a test key of at least thirty-two characters",
    SMTP_URL: inbox.url,
    MAIL_FROM: "Fieldwork <fieldwork@example.com>",
    STORAGE_DIR: storageDir,
    // Set only by `npm run check:s3`, so that no test reaches a real bucket.
    S3_BUCKET: process.env.TEST_S3_BUCKET,
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    TRUSTED_PROXIES: "1",
    ...env,
  };
  async function close() {
    await inbox.close();
    await database.drop();
    await rm(storageDir, { recursive: true });
  }
  return { database, inbox, variables, close };
}

/** The real server on loopback, inside this process. */
export async function startTestServer(options?) {
  const { inbox, variables, close } = await openServices(options);
  const settings = readSettings(variables);

  const logLines = [];
  const clock = { aheadMs: 0 };
  const running = await startServer({
    settings,
    mailer: createSmtpMailer(settings),
    mediaStore: await openMediaStore(settings),
    log: pino({}, { write: (line) => logLines.push(line) }),
    now: () => new Date(Date.now() + clock.aheadMs),
  });
  // The port is known only once the server listens.
  settings.PUBLIC_URL = `http://127.0.0.1:${running.port}`;

  const reach = { url: settings.PUBLIC_URL, fetch, mailsTo: inbox.mailsTo };
  return {
    ...reach,
    ...peopleOf(reach),
    parts: running.parts,
    variables,
    inbox,
    logLines,
    clock,
    async stop() {
      await running.stop();
      await close();
    },
  };
}
