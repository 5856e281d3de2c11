import { get } from "node:http";
import pLimit from "p-limit";
import pg from "pg";
import { PgBoss } from "pg-boss";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { newEmail, ok, publish } from "../../../core/test/people";
import { makeReport } from "../../../core/test/reports";
import {
  download,
  newPhoto,
  read,
  send,
  submit,
} from "../../../core/test/submissions";
import { startServerProcess } from "../server-process";
import { openServices } from "../test-server";

// Without a folder, all that the two share is the database and the bucket.
const services = await openServices({ env: { STORAGE_DIR: "" } });
const [east, west] = await Promise.all([
  startServerProcess(services),
  startServerProcess(services),
]);
const database = new pg.Pool({ connectionString: services.database.url });
afterAll(async () => {
  await Promise.all([east.stop(), west.stop(), database.end()]);
  await services.close();
});

const onEast = await east.founder();
const onWest = west.person(onEast.signIn);
const form = await publish(onEast, [
  { key: "pump", label: "Pump", type: "text" },
  { key: "photos", label: "Photos", type: "photo" },
]);

const rowsOf = async (query) => (await database.query(query)).rows;

function queueEmptied(name) {
  const waiting = `select id from pgboss.job where name = '${name}' and state <> 'completed'`;
  return expect.poll(() => rowsOf(waiting)).toEqual([]);
}

test("an upload begun on one finishes on the other", async () => {
  const photo = newPhoto("photos", 12_000_000);
  const receipt = await ok(
    send(onEast, form, { photos: [photo.id] }, { files: [photo] }),
  );
  const sendPart = (member, start, end) =>
    member.put(`/media/${photo.id}`, photo.content.subarray(start, end), {
      "content-range": `bytes ${start}-${end - 1}/${photo.bytes}`,
    });

  await ok(sendPart(onEast, 0, 7_000_000));
  const progress = await ok(sendPart(onWest, 7_000_000, photo.bytes));

  const { media } = await read(onEast, receipt);
  expect(progress.upload_state).toBe("uploaded");
  expect(photo.content.equals(await download(east, media[0].url))).toBe(true);
});

test("each mail is sent once", async () => {
  const emails = Array.from({ length: 20 }, () => newEmail());

  for (const email of emails)
    await ok(onEast.post("/invitations", { email, roles: ["operator"] }));
  await queueEmptied("mail");

  expect(emails.map((email) => east.mailsTo(email).length)).toEqual(
    Array(20).fill(1),
  );
});

test("each report is made once", async () => {
  await submit(onEast, form, { pump: "North" });

  await Promise.all(
    [onEast, onWest, onEast, onWest].map((member) =>
      makeReport(member, form, "csv"),
    ),
  );
  await queueEmptied("small-report");

  expect(await rowsOf("select distinct state, attempts from reports")).toEqual([
    { state: "ready", attempts: 1 },
  ]);
});

test("both serve a report, whichever made it", async () => {
  await submit(onEast, form, { pump: "South" });

  const fromEast = await makeReport(onEast, form, "csv");
  const fromWest = await ok(onWest.get(`/reports/${fromEast.id}`));

  expect(String(await download(east, fromEast.url))).toContain("South");
  expect(String(await download(west, fromWest.url))).toContain("South");
});

test("a schedule's tasks are made once, though both plan it", async () => {
  await ok(
    onEast.post("/schedules", {
      template_id: form.template_id,
      assignee_id: onEast.id,
      site_label: "Yard",
      repeat: { kind: "daily", every: 1 },
      starts_on: "2020-01-01",
      due_time: "00:00",
    }),
  );
  await database.query(
    "delete from tasks; update schedules set planned_through = planned_through - 7",
  );
  const jobs = await new PgBoss(services.database.url).start();
  onTestFinished(() => jobs.stop());

  await jobs.insert("plan-schedules", [{}, {}, {}, {}]);
  await queueEmptied("plan-schedules");

  expect((await ok(onWest.get("/tasks"))).items).toHaveLength(7);
});

/** Gives an object whose `text` grows with all that arrives, once it is subscribed. */
function openStream(server) {
  const headers = { authorization: `Bearer ${onEast.signIn.access_token}` };
  const stream = { text: "" };
  return new Promise((resolve, reject) => {
    get(`${server.url}/events`, { headers }, (response) =>
      response.on("data", (chunk) => {
        stream.text += chunk;
        resolve(stream);
      }),
    ).on("error", reject);
  });
}

test("1,000 streams, half on each, all hear of a submission", async () => {
  const servers = [...Array(500).fill(east), ...Array(500).fill(west)];
  const streams = await pLimit(50).map(servers, openStream);

  const { id } = await submit(onEast, form, {});

  await expect
    .poll(() => streams.filter(({ text }) => text.includes(id)).length)
    .toBe(1_000);
});
