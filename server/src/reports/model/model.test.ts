import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { serverForFile } from "../../../test/harness";
import {
  CHECK,
  REPEAT,
  sceneWith,
  storeCopies,
  TEXT,
} from "../../../test/reports";
import { findOrg } from "../../db/org";
import { writeReport } from "../write";
import { openModel } from "./model";

const server = await serverForFile();

async function modelOf(scene, format) {
  const org = await findOrg(server.parts, scene.fran.org_id);
  return openModel(server.parts, org, await scene.report(format));
}

test("large submissions are read one at a time, however well they compress", async () => {
  const scene = await sceneWith(server, [REPEAT, TEXT]);
  const units = Array(30).fill({ text: "ok".repeat(5_000) });
  await storeCopies(server, await scene.submit({ units }), 2);
  const model = await modelOf(scene, "csv");

  const batches = await Readable.from(model.batches()).toArray();

  expect(batches).toHaveLength(3);
});

test("a submission that arrives while a document is written is not in its totals", async () => {
  const scene = await sceneWith(server, [CHECK]);
  await scene.submit({ rail: "pass" });
  const model = await modelOf(scene, "html");

  await scene.submit({ rail: "fail" });

  expect(await text(writeReport(model))).toContain("1 of 1 point");
});
