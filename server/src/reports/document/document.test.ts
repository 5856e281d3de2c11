import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import {
  approve,
  download,
  newFile,
  newPhoto,
  send,
  upload,
} from "../../../../core/test/submissions";
import { DOCUMENT_FORMATS, readReport } from "../../../test/document-readers";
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

const MARKUP = [
  "Panel }} C:\\par {µg}",
  "<script>alert(1)</script>",
  '#read("x") *a* $b$',
  "Łódź – 安全 👍",
];

function newAction(owner) {
  return {
    id: randomUUID(),
    title: "Refit the rail",
    owner_id: owner.id,
    due_on: "2099-03-01",
    priority: "high",
  };
}

/** A failed check with a photo, and an action that was completed with another and verified. */
async function finishedInspection() {
  const scene = await sceneWith(server, [CHECK]);
  const { fran } = scene;
  const [before, after] = [newPhoto("rail"), newPhoto("rail")];
  const action = newAction(fran);
  const remarks = { rail: { note: "Loose", photos: [before.id], action } };
  const { id } = await scene.submit(
    { rail: "fail" },
    { remarks, files: [before] },
  );

  const { content, ...declared } = after;
  const completion = {
    id: randomUUID(),
    revision: 1,
    note: "Tightened",
    photos: [declared],
  };
  await ok(fran.post(`/actions/${action.id}/complete`, completion));
  await ok(upload(fran, after));
  await ok(fran.post(`/actions/${action.id}/verify`, { revision: 2 }));
  await ok(fran.put("/organization/logo", before.content));
  return { scene, id, before };
}

describe.each(DOCUMENT_FORMATS)("a report as %s", (format) => {
  let text;
  beforeAll(async () => {
    const scene = await sceneWith(server, [GPS, REPEAT, TEXT]);
    const gps = {
      source: "manual",
      lat: 45.46,
      lng: 9.19,
      address: "near Milan",
    };
    const receipt = await scene.submit({
      gps,
      units: MARKUP.map((text) => ({ text })),
    });
    await ok(approve(scene.fran, receipt));
    const filter = { from: "2020-03-01", state: "approved" };
    ({ text } = await readReport(scene, format, {
      title: "March round",
      filter,
    }));
  });

  test("opens with the organization, the title and the filter", () => {
    expect(text).toContain(
      "Acme Safety March round Site check · From 1 Mar 2020 · Approved",
    );
  });

  test("gives each submission's place and review", () => {
    expect(text).toContain(
      "Place near Milan 45.46, 9.19 Review Approved by Fran Founder",
    );
  });

  test("tells the reader that a location was typed", () => {
    expect(text).toContain("The location was entered manually.");
  });

  test("numbers the entries of a repeating section", () => {
    expect(text).toContain("Units Entry 1 of 4 Text Panel");
  });

  test.each(MARKUP)("shows %s as typed", (typed) => {
    expect(text).toContain(typed);
  });
});

describe.each(DOCUMENT_FORMATS)("one inspection as %s", (format) => {
  let inspection, read;
  beforeAll(async () => {
    inspection = await finishedInspection();
    read = await readReport(inspection.scene, format, {
      filter: { submission_id: inspection.id },
    });
  });

  test("leads with the score, the findings and the actions, before the answers", () => {
    expect(read.text).toMatch(
      /Score 0%.*Guard rail.*Loose.*Refit the rail.*Answers/,
    );
  });

  test("says who completed an action and who verified it", () => {
    expect(read.text).toMatch(
      /Completed by Fran Founder.*Tightened Verified by Fran Founder/,
    );
  });

  test("shows the logo, the finding's photo and the completion's", () => {
    expect(read.pictures).toBe(3);
  });

  test("links a photo to its original", async () => {
    expect(await download(server, read.links[0])).toEqual(
      inspection.before.content,
    );
  });
});

test("a layout orders the answers, also across sections", async () => {
  const scene = await sceneWith(server, [CHECK, REPEAT, TEXT, NUMBER]);
  await scene.submit({ rail: "pass", units: [{ text: "A1", number: 7 }] });

  const { text } = await readReport(scene, "html", {
    fields: ["number", "text", "rail"],
  });

  expect(text).toMatch(/Number 7 Text A1 .* Guard rail Pass/);
});

test("a question that the layout leaves out takes its finding, note and action with it", async () => {
  const scene = await sceneWith(server, [CHECK, TEXT]);
  const remarks = { rail: { note: "Loose", action: newAction(scene.fran) } };
  const { id } = await scene.submit({ rail: "fail", text: "A1" }, { remarks });

  const { text } = await readReport(scene, "html", {
    fields: ["text"],
    filter: { submission_id: id },
  });

  expect(text).toContain("Text A1");
  expect(text).not.toMatch(/rail|Loose/);
});

test("a photo that cannot be read is a link alone", async () => {
  const scene = await sceneWith(server, [PHOTO]);
  const broken = newFile("photo", Buffer.from("not a picture"));
  await scene.submit({ photo: [broken.id] }, { files: [broken] });

  const { pictures, links } = await readReport(scene, "html");

  expect(pictures).toBe(0);
  expect(links).toHaveLength(1);
});

test("a photo that has not arrived says so", async () => {
  const scene = await sceneWith(server, [PHOTO]);
  const late = newPhoto("photo");
  await ok(
    send(scene.fran, scene.version, { photo: [late.id] }, { files: [late] }),
  );

  const { text } = await readReport(scene, "html");

  expect(text).toContain("Photo 1 (not received)");
});

test("a calculation that the form does not show is not printed", async () => {
  const scene = await sceneWith(server, [
    TEXT,
    { key: "half", label: "", type: "calculated", formula: "6 div 2" },
    { key: "sum", label: "Sum", type: "calculated", formula: "${half} + 1" },
  ]);
  await scene.submit({});

  expect((await readReport(scene, "html")).text).toContain("Answers Sum 4");
});

test("a signature is drawn", async () => {
  const scene = await sceneWith(server, [
    { key: "signed", label: "Signed", type: "signature" },
  ]);
  await scene.submit({
    signed: { width: 300, height: 100, strokes: [[[5, 5]]] },
  });

  expect((await readReport(scene, "rtf")).pictures).toBe(1);
});

test("a report of nothing says so", async () => {
  const scene = await sceneWith(server, [TEXT]);

  expect((await readReport(scene, "pdf")).text).toContain(
    "No submissions match this filter.",
  );
});
