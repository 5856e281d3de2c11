import { expect, test } from "vitest";
import { askForReport, finished } from "../../../core/test/reports";
import { newPhoto } from "../../../core/test/submissions";
import {
  DAY_MS,
  MINUTE_MS,
  ok,
  refusalOf,
  serverForFile,
} from "../../test/harness";
import { PHOTO, sceneWith, storeCopies, TEXT } from "../../test/reports";
import { jobFor } from "./make-job";

const server = await serverForFile();

async function statusOf(url) {
  return (await fetch(url, { method: "HEAD" })).status;
}

/** A CSV report by a second supervisor, and the link to the one photo in it. */
async function reportWithPhoto() {
  const scene = await sceneWith(server, [PHOTO]);
  const author = await server.colleague(scene.fran, ["supervisor"]);
  const photo = newPhoto("photo");
  await scene.submit({ photo: [photo.id] }, { files: [photo] });
  const report = await finished(
    author,
    await ok(askForReport(author, scene.version, "csv")),
  );
  const [link] = (await (await fetch(report.url)).text()).match(/http[^,]+/);
  return { scene, author, photo, report, link };
}

/** Hands a report's job out again, as the queue does when the process that had it dies. */
async function interrupted(report, attempts) {
  const { db, jobs, mediaStore } = server.parts;
  await mediaStore.remove(report.file_key);
  await db
    .updateTable("reports")
    .set({ state: "pending", attempts })
    .where("id", "=", report.id)
    .execute();
  await jobs.enqueue(db, jobFor(report), {
    orgId: report.org_id,
    reportId: report.id,
  });
  return report;
}

test("asking for a report answers at once, with the key of its file", async () => {
  const { fran, version } = await sceneWith(server, [TEXT]);

  const { body } = await askForReport(fran, version, "csv");

  expect(body).toMatchObject({
    state: "pending",
    url: null,
    title: "Site check",
    file_key: `reports/${fran.org_id}/${body.id}.csv`,
  });
});

test("a report downloads under a name made from its title", async () => {
  const scene = await sceneWith(server, [TEXT]);

  const { url } = await scene.report("html", { title: '../Città "A"\r\n1' });

  expect((await fetch(url)).headers.get("content-disposition")).toMatch(
    /^attachment; filename\*=UTF-8''Citt%C3%A0-A-1-[\d-]{10}\.html$/,
  );
});

test("reports are listed newest first, a page at a time", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.report("csv", { title: "Older" });
  await scene.report("csv", { title: "Newer" });

  const first = await ok(scene.fran.get("/reports?limit=1"));
  const second = await ok(
    scene.fran.get(`/reports?cursor=${first.next_cursor}`),
  );

  expect(first.items).toMatchObject([{ title: "Newer" }]);
  expect(second.items).toMatchObject([{ title: "Older" }]);
});

test("5,000 submissions make a report, and one more is refused", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await storeCopies(server, await scene.submit({ text: "Pump" }), 4_999);

  const full = String(await scene.file("csv"));
  await scene.submit({ text: "One more" });

  expect(full.match(/Pump/g)).toHaveLength(5_000);
  expect(refusalOf(await askForReport(scene.fran, scene.version, "csv"))).toBe(
    "422 too_many_submissions",
  );
});

test("a field that no version has is refused by name", async () => {
  const { fran, version } = await sceneWith(server, [TEXT]);

  const { body } = await askForReport(fran, version, "csv", {
    fields: ["txet"],
  });

  expect(body.error.message).toBe(
    'No version of this template has the field "txet".',
  );
});

test("a report that was cut short is made when its job runs again", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const report = await interrupted(await scene.report("csv"), 1);

  expect(await statusOf((await finished(scene.fran, report)).url)).toBe(200);
});

test("a report that was cut short five times fails, and says so", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const report = await interrupted(await scene.report("csv"), 5);

  expect(await finished(scene.fran, report)).toMatchObject({
    state: "failed",
    failure: "The server could not make this report. Try again.",
  });
});

test("only a supervisor asks for reports", async () => {
  const { fran, version } = await sceneWith(server, [TEXT]);
  const other = await server.colleague(fran, ["admin", "designer", "operator"]);

  expect(refusalOf(await askForReport(other, version, "csv"))).toBe(
    "403 forbidden",
  );
});

test("another organization can neither ask for, read nor delete a report", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const { id } = await scene.report("csv");
  const stranger = await server.founder();

  expect((await askForReport(stranger, scene.version, "csv")).status).toBe(404);
  expect((await stranger.get(`/reports/${id}`)).status).toBe(404);
  expect((await stranger.delete(`/reports/${id}`)).status).toBe(404);
});

test("the link to a report's own file ends after 15 minutes", async () => {
  const { report } = await reportWithPhoto();

  server.clock.aheadMs = 16 * MINUTE_MS;

  expect(await statusOf(report.url)).toBe(401);
});

test.each([
  [89, 200],
  [91, 401],
])("after %i days, a link inside a report answers %i", async (days, status) => {
  const { link } = await reportWithPhoto();

  server.clock.aheadMs = days * DAY_MS;

  expect(await statusOf(link)).toBe(status);
});

test("deleting a report removes its file and ends its links", async () => {
  const { author, report, link } = await reportWithPhoto();

  await ok(author.delete(`/reports/${report.id}`));

  expect(await server.parts.mediaStore.size(report.file_key)).toBeUndefined();
  expect(await statusOf(link)).toBe(401);
});

test("deactivating a report's author ends its links", async () => {
  const { scene, author, report, link } = await reportWithPhoto();

  await ok(scene.fran.patch(`/members/${author.id}`, { active: false }));

  expect(await statusOf(link)).toBe(401);
  expect(await statusOf(report.url)).toBe(401);
});

test("a link inside a report opens no other file", async () => {
  const { scene, photo, link } = await reportWithPhoto();
  const later = newPhoto("photo");
  await scene.submit({ photo: [later.id] }, { files: [later] });

  expect(await statusOf(link.replace(photo.id, later.id))).toBe(401);
});
