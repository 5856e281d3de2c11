import { expect, onTestFinished, test } from "vitest";
import {
  approve,
  newPhoto,
  send,
  sendBack,
  submit,
  upload,
} from "../../../core/test/submissions";
import {
  DAY_MS,
  ok,
  publish,
  refusalOf,
  serverForFile,
} from "../../test/harness";

const server = await serverForFile();
const FIELDS = [{ key: "photos", label: "Photos", type: "photo" }];

async function organization(details?) {
  const fran = await server.founder(details);
  return { fran, form: await publish(fran, FIELDS) };
}

async function idsIn(reader, query = "") {
  const { items } = await ok(reader.get(`/submissions?${query}`));
  return items.map(({ id }) => id);
}

test("the last received comes first, and a correction counts as received", async () => {
  const { fran, form } = await organization();
  const first = await submit(fran, form, {});
  const second = await submit(fran, form, {});
  expect(await idsIn(fran)).toEqual([second.id, first.id]);

  await ok(sendBack(fran, first));
  await submit(fran, form, {}, { id: first.id, revision: 2 });

  expect(await idsIn(fran)).toEqual([first.id, second.id]);
});

test("pages lose and repeat nothing, though all arrived in one millisecond", async () => {
  const { fran, form } = await organization();
  const { now } = server.parts;
  onTestFinished(() => void Object.assign(server.parts, { now }));
  const instant = now();
  server.parts.now = () => instant;
  const sent = await Promise.all(
    Array.from({ length: 3 }, () => submit(fran, form, {})),
  );

  const page = await ok(fran.get("/submissions?limit=2"));
  const rest = await idsIn(fran, `cursor=${page.next_cursor}`);

  expect([...page.items.map(({ id }) => id), ...rest].sort()).toEqual(
    sent.map(({ id }) => id).sort(),
  );
});

test("template, author, state and site each narrow the list", async () => {
  const { fran, form } = await organization();
  const sam = await server.colleague(fran, ["operator"]);
  const otherForm = await publish(fran, FIELDS);
  const site = await ok(fran.post("/sites", { name: "Dock 4" }));
  const ofOtherForm = await submit(fran, otherForm, {});
  const bySam = await submit(sam, form, {});
  const approved = await ok(approve(fran, await submit(fran, form, {})));
  const atSite = await submit(fran, form, {}, { site_id: site.id });

  expect(await idsIn(fran, `template_id=${otherForm.template_id}`)).toEqual([
    ofOtherForm.id,
  ]);
  expect(await idsIn(fran, `author_id=${sam.id}`)).toEqual([bySam.id]);
  expect(await idsIn(fran, "state=approved")).toEqual([approved.id]);
  expect(await idsIn(fran, `site_id=${site.id}`)).toEqual([atSite.id]);
});

test.each([
  // A day of 23 hours.
  ["Europe/Rome", "2027-03-28", "2027-03-27T23:59:59+01:00", 0],
  ["Europe/Rome", "2027-03-28", "2027-03-28T00:00:00+01:00", 1],
  ["Europe/Rome", "2027-03-28", "2027-03-28T23:59:59+02:00", 1],
  ["Europe/Rome", "2027-03-28", "2027-03-29T00:00:00+02:00", 0],
  // The phone's own zone does not count.
  ["America/Bogota", "2027-03-27", "2027-03-28T08:00:00+13:00", 1],
  // Midnight comes twice here.
  ["America/Havana", "2026-11-01", "2026-11-01T00:30:00-04:00", 1],
])(
  "in %s, the day %s finds work done at %s %d times",
  async (time_zone, day, submitted_at, found) => {
    server.clock.aheadMs = Date.parse("2027-04-01") - Date.now();
    const { fran, form } = await organization({ time_zone });
    await submit(fran, form, {}, { submitted_at });

    expect(await idsIn(fran, `from=${day}&to=${day}`)).toHaveLength(found);
  },
);

test("a phone whose clock is 23 hours fast files under its own day", async () => {
  server.clock.aheadMs = Date.parse("2027-04-01T01:00:00Z") - Date.now();
  const { fran, form } = await organization({ time_zone: "UTC" });
  await submit(fran, form, {}, { submitted_at: "2027-04-02T00:00:00Z" });

  expect(await idsIn(fran, "from=2027-04-02")).toHaveLength(1);
});

test("an old day's pages go from its late arrivals on to the rest", async () => {
  const { fran, form } = await organization({ time_zone: "UTC" });
  const submitted_at = new Date(Date.now() - 10 * DAY_MS).toISOString();
  server.clock.aheadMs = -10 * DAY_MS;
  const first = await submit(fran, form, {}, { submitted_at });
  const second = await submit(fran, form, {}, { submitted_at });
  server.clock.aheadMs = 0;
  const late = await submit(fran, form, {}, { submitted_at });

  const filter = `to=${submitted_at.slice(0, 10)}&limit=2`;
  const page = await ok(fran.get(`/submissions?${filter}`));

  expect(page.items).toMatchObject([{ id: late.id }, { id: second.id }]);
  expect(await idsIn(fran, `${filter}&cursor=${page.next_cursor}`)).toEqual([
    first.id,
  ]);
});

test("the widest range of dates finds everything", async () => {
  const { fran, form } = await organization();
  await submit(fran, form, {});

  expect(await idsIn(fran, "from=0001-01-01&to=9999-12-31")).toHaveLength(1);
});

test("a row counts the files that have arrived", async () => {
  const { fran, form } = await organization();
  const files = [newPhoto("photos"), newPhoto("photos")];
  await ok(send(fran, form, { photos: files.map(({ id }) => id) }, { files }));
  await ok(upload(fran, files[0]));

  const { items } = await ok(fran.get("/submissions"));

  expect(items).toMatchObject([{ media_received: 1, media_declared: 2 }]);
});

test("an operator reads only their own", async () => {
  const { fran, form } = await organization();
  const sam = await server.colleague(fran, ["operator"]);
  const frans = await submit(fran, form, {});
  const sams = await submit(sam, form, {});

  expect(await idsIn(sam)).toEqual([sams.id]);
  expect(await idsIn(sam, `author_id=${fran.id}`)).toEqual([]);
  expect(refusalOf(await sam.get(`/submissions/${frans.id}`))).toBe(
    "404 not_found",
  );
});

test("another organization reads none", async () => {
  const { fran, form } = await organization();
  const { id } = await submit(fran, form, {});
  const rival = await server.founder();

  expect(await idsIn(rival, `template_id=${form.template_id}`)).toEqual([]);
  expect(refusalOf(await rival.get(`/submissions/${id}`))).toBe(
    "404 not_found",
  );
});
