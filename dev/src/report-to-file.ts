// The report stand-in: `npm run report -- request.json`. It takes the body of
// `POST /reports`, reads the dev database, and writes the file to the current
// folder. Nothing is stored, so the links inside the file do not open.

import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { reportRequest } from "@fieldwork/core/api/reports";
import { findOrg } from "@fieldwork/server/db/org";
import type { Parts } from "@fieldwork/server/parts";
import { openModel } from "@fieldwork/server/reports/model/model";
import { orderReport } from "@fieldwork/server/reports/order";
import { fileNameOf } from "@fieldwork/server/reports/queries";
import { writeReport } from "@fieldwork/server/reports/write";
import { z } from "zod";
import { startDevServer } from "./launch/dev-server";

/** npm runs scripts at the repository's root, and says here where it was called. */
const CALLED_IN = process.env.INIT_CWD ?? ".";

async function writeLocalReport(
  parts: Parts,
  requestFile: string,
): Promise<string> {
  const json = await readFile(path.resolve(CALLED_IN, requestFile), "utf8");
  const request = reportRequest.parse(JSON.parse(json));

  const template = await parts.db
    .selectFrom("templates")
    .select("org_id")
    .where("id", "=", request.template_id)
    .executeTakeFirst();
  const org = template && (await findOrg(parts, template.org_id));
  if (!org)
    throw new Error(`There is no such template.\n${await usage(parts)}`);

  const order = await orderReport(org, request, parts.now());
  const file = path.resolve(CALLED_IN, fileNameOf(org, order));
  await writeFile(file, writeReport(await openModel(parts, org, order)));
  return file;
}

async function usage({ db }: Parts): Promise<string> {
  const templates = await db
    .selectFrom("templates")
    .select(["id", "name"])
    .where("current_version", ">", 0)
    .execute();
  return [
    "Usage: npm run report -- request.json",
    'The file holds a request such as {"template_id": "…", "format": "pdf"}. The templates are:',
    ...templates.map(({ id, name }) => `  ${id}  ${name}`),
  ].join("\n");
}

const server = await startDevServer({
  host: "127.0.0.1",
  port: 0,
  publicUrl: "http://127.0.0.1",
  allowedOrigins: [],
});
try {
  const requestFile = process.argv[2];
  if (!requestFile) throw new Error(await usage(server.parts));
  console.log(await writeLocalReport(server.parts, requestFile));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(
    error instanceof z.ZodError ? z.prettifyError(error) : error.message,
  );
  process.exitCode = 1;
} finally {
  await server.stop();
}
