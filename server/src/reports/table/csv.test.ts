import Papa from "papaparse";
import { expect, test } from "vitest";
import { download, newPhoto } from "../../../../core/test/submissions";
import { ok, serverForFile } from "../../../test/harness";
import {
  CHECK,
  GPS,
  NUMBER,
  PHOTO,
  REPEAT,
  sceneWith,
  TEXT,
} from "../../../test/reports";

const server = await serverForFile();

async function csvOf(scene, details?) {
  const file = await scene.file("csv", details);
  return Papa.parse(file.toString(), { header: true, skipEmptyLines: true })
    .data;
}

test("each submission is a row, oldest first, timed in the organization's zone", async () => {
  server.clock.aheadMs = Date.parse("2027-01-02") - Date.now();
  const scene = await sceneWith(server, [TEXT]);
  await scene.submit(
    { text: "second" },
    { submitted_at: "2027-01-01T08:00:00Z" },
  );
  await scene.submit(
    { text: "first" },
    { submitted_at: "2027-01-01T07:14:00Z" },
  );

  expect(await csvOf(scene)).toMatchObject([
    {
      Text: "first",
      submitted_at: "2027-01-01 08:14",
      submitted_by: "Fran Founder",
    },
    { Text: "second", state: "To review" },
  ]);
});

test("a removed question and a new one each keep their own answers", async () => {
  const scene = await sceneWith(server, [
    { key: "old_q", label: "Old", type: "text" },
  ]);
  await scene.submit({ old_q: "before" });
  await scene.republish([{ key: "new_q", label: "New", type: "text" }]);
  await scene.submit({ new_q: "after" });

  expect(await csvOf(scene)).toMatchObject([
    { Old: "before", New: "" },
    { Old: "", New: "after" },
  ]);
});

test("the file is UTF-8 with a byte-order mark", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.submit({ text: "Città – Łódź – 安全" });

  const file = await scene.file("csv");

  expect(file.toString("hex", 0, 3)).toBe("efbbbf");
  expect(file.toString()).toContain("Città – Łódź – 安全");
});

test.each([
  ["=2+3", "'=2+3"],
  ["+39 02", "'+39 02"],
  ["@gate", "'@gate"],
  ["-loose bolt", "'-loose bolt"],
])(
  "the text %s is written so that a spreadsheet does not run it",
  async (text, cell) => {
    const scene = await sceneWith(server, [TEXT]);
    await scene.submit({ text });

    expect(await csvOf(scene)).toMatchObject([{ Text: cell }]);
  },
);

test("a negative number stays a plain number", async () => {
  const scene = await sceneWith(server, [NUMBER]);
  await scene.submit({ number: -4.5 });

  expect(await csvOf(scene)).toMatchObject([{ Number: "-4.5" }]);
});

test("the record has lat and lng, and each GPS question a pair of its own", async () => {
  const scene = await sceneWith(server, [
    GPS,
    { key: "exit", label: "Exit", type: "gps" },
  ]);
  await scene.submit({
    gps: { source: "manual", lat: -33.4489, lng: -70.6693 },
    exit: { source: "manual", lat: 0, lng: 9.19 },
  });

  expect(await csvOf(scene)).toMatchObject([
    {
      lat: "-33.4489",
      lng: "-70.6693",
      "Where lat": "-33.4489",
      "Exit lat": "0",
      "Exit lng": "9.19",
    },
  ]);
});

test("a photo is a link that opens without signing in", async () => {
  const scene = await sceneWith(server, [PHOTO]);
  const photo = newPhoto("photo");
  await scene.submit({ photo: [photo.id] }, { files: [photo] });

  const [row] = await csvOf(scene);

  expect(await download(server, row.Photo)).toEqual(photo.content);
});

test("a repeated question has a numbered line for each entry that answers it", async () => {
  const scene = await sceneWith(server, [REPEAT, TEXT, NUMBER]);
  await scene.submit({ units: [{ text: "A1" }, { text: "A2", number: 0 }] });

  expect(await csvOf(scene)).toMatchObject([
    { Text: "#1: A1\n#2: A2", Number: "#2: 0" },
  ]);
});

test("a row carries the score, the findings and the notes", async () => {
  const scene = await sceneWith(server, [
    CHECK,
    { ...CHECK, key: "ties", label: "Ties" },
  ]);
  await scene.submit(
    { rail: "fail", ties: "pass" },
    { remarks: { rail: { note: "Loose" } } },
  );

  expect(await csvOf(scene)).toMatchObject([
    {
      score_percent: "50",
      findings: "Guard rail: Fail",
      notes: "Guard rail: Loose",
    },
  ]);
});

test("a layout gives the questions and their order", async () => {
  const scene = await sceneWith(server, [TEXT, CHECK, NUMBER]);
  await scene.submit(
    { text: "a", rail: "fail", number: 1 },
    { remarks: { rail: { note: "Internal" } } },
  );

  const file = String(await scene.file("csv", { fields: ["number", "text"] }));

  expect(file).toContain("site,Number,Text,lat");
  expect(file).not.toMatch(/Guard rail|Internal/);
});

test.each([
  [["units"], "site,Text,Number,lat"],
  [["units", "number"], "site,Number,lat"],
])("the fields %j give the columns %s", async (fields, headings) => {
  const scene = await sceneWith(server, [CHECK, REPEAT, TEXT, NUMBER]);

  expect(String(await scene.file("csv", { fields }))).toContain(headings);
});

test("a question keeps its heading when a column of the record has the same", async () => {
  const scene = await sceneWith(server, [{ ...TEXT, label: "state" }]);
  await scene.submit({ text: "Ohio" });

  expect(await csvOf(scene)).toMatchObject([
    { state: "Ohio", submission_state: "To review" },
  ]);
});

test("two questions with one label each have a column under it", async () => {
  const scene = await sceneWith(server, [TEXT, { ...TEXT, key: "roof" }]);
  await scene.submit({ text: "Dry", roof: "Leaks" });

  const [headings, row] = (await scene.file("csv")).toString().split("\n");

  expect(headings).toContain(",Text,Text,");
  expect(row).toContain(",Dry,Leaks,");
});

test("a heading shows a gap where the form shows an answer", async () => {
  const age = { ...NUMBER, label: "Age of ${text}" };
  const scene = await sceneWith(server, [TEXT, age]);
  await scene.submit({ text: "Ana", number: 41 });

  expect(await csvOf(scene)).toMatchObject([{ "Age of …": "41" }]);
});

test("ticked options stay apart when a label has a comma", async () => {
  const options = [
    { value: "slips", label: "Slips, trips" },
    { value: "noise", label: "Noise" },
  ];
  const scene = await sceneWith(server, [
    { key: "hazards", label: "Hazards", type: "multichoice", options },
  ]);
  await scene.submit({ hazards: ["slips", "noise"] });

  expect(await csvOf(scene)).toMatchObject([
    { Hazards: "Slips, trips; Noise" },
  ]);
});

test("a site filter keeps that site's submissions", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const site = await ok(scene.fran.post("/sites", { name: "North yard" }));
  await scene.submit({ text: "here" }, { site_id: site.id });
  await scene.submit({ text: "elsewhere" });

  expect(await csvOf(scene, { filter: { site_id: site.id } })).toMatchObject([
    { Text: "here", site: "North yard" },
  ]);
});
