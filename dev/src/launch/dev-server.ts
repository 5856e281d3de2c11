import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { createApp } from "@fieldwork/server/app";
import type { PublicEnv } from "@fieldwork/server/http/env";
import { openMediaStore } from "@fieldwork/server/media/open-store";
import { readSettings } from "@fieldwork/server/settings";
import {
  startServer,
  type RunningServer,
} from "@fieldwork/server/start-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { pino } from "pino";
import { consoleMailer } from "./console-mailer";
import { ensureDatabase } from "./database";
import { dataFolderOf } from "./folders";

export type DevServerOptions = {
  host: string;
  port: number;
  publicUrl: string;
  /** The web pages that may call the API. A phone needs no such leave. */
  allowedOrigins: string[];
};

export async function startDevServer(
  options: DevServerOptions,
): Promise<RunningServer> {
  const database = await ensureDatabase(process.env.DATABASE_URL);
  const folder = dataFolderOf(database.name);
  await mkdir(folder, { recursive: true });

  const settings = readSettings({
    DATABASE_URL: database.url,
    HOST: options.host,
    PORT: String(options.port),
    PUBLIC_URL: options.publicUrl,
    SECRET_KEY: await keptSecretKey(path.join(folder, "secret-key")),
    STORAGE_DIR: path.join(folder, "files"),
    // Required, but only the SMTP mailer reads them.
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "fieldwork@example.com",
  });

  return startServer(
    {
      settings,
      mailer: consoleMailer,
      mediaStore: await openMediaStore(settings),
      log: pino({ level: "warn" }),
      now: () => new Date(),
    },
    (parts) => allowOrigins(createApp(parts), options.allowedOrigins),
  );
}

/** Made once, so that a restart leaves tokens and file links valid. */
async function keptSecretKey(file: string): Promise<string> {
  if (!existsSync(file))
    await writeFile(file, randomBytes(32).toString("hex"), { mode: 0o600 });
  return readFile(file, "utf8");
}

function allowOrigins(
  api: Hono<PublicEnv>,
  origins: string[],
): Hono<PublicEnv> {
  const app = new Hono<PublicEnv>();
  app.use(cors({ origin: origins, exposeHeaders: ["etag"] }));
  app.all("*", (c) => api.fetch(c.req.raw, c.env));
  return app;
}
