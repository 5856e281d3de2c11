import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  newPhoto,
  read,
  revisionOf,
  send,
  submit,
} from "../../../core/test/submissions";
import {
  DAY_MS,
  ok,
  publish,
  refusalOf,
  serverForFile,
} from "../../test/harness";

const server = await serverForFile();
const fran = await server.founder();
const sam = await server.colleague(fran, ["operator"]);
const form = await publish(fran, [
  { key: "pump", label: "Pump", type: "text" },
  {
    key: "leaks",
    label: "Leaks",
    type: "number",
    max: 100,
    acceptable: { max: 0 },
  },
  {
    key: "guard",
    label: "Guard",
    type: "choice",
    options: [
      { value: "pass", label: "Pass", score: 2 },
      { value: "fail", label: "Fail", score: 0, finding: true },
    ],
  },
  { key: "where", label: "Where", type: "gps" },
  { key: "photos", label: "Photos", type: "photo" },
  {
    key: "damage",
    label: "Damage",
    type: "photo",
    show_if: { key: "guard", equals: "fail" },
  },
]);

async function stored(values, details?) {
  return read(fran, await submit(sam, form, values, details));
}

describe("what is stored", () => {
  test("a submission arrives with its answers, position and photos", async () => {
    const photo = newPhoto("photos");
    const where = {
      source: "device",
      lat: 45.46,
      lng: 9.19,
      accuracy_m: 8,
      address: "near Milan",
    };

    expect(
      await stored({ where, photos: [photo.id] }, { files: [photo] }),
    ).toMatchObject({
      state: "synced",
      template_name: "Site check",
      author_name: "Sam Colleague",
      values: { where, photos: [photo.id] },
      gps_lat: 45.46,
      gps_lng: 9.19,
      address: "near Milan",
      flags: [],
      media: [{ id: photo.id, upload_state: "uploaded" }],
    });
  });

  test("the server works out the score and the findings", async () => {
    expect(await stored({ leaks: 3, guard: "fail" })).toMatchObject({
      score: { earned: 0, possible: 2 },
      findings: [{ key: "leaks" }, { key: "guard" }],
    });
  });

  test("a remark keeps its note and its photo", async () => {
    const photo = newPhoto("guard");
    const remarks = { guard: { note: "Bolt missing", photos: [photo.id] } };

    expect(
      await stored({ guard: "fail" }, { remarks, files: [photo] }),
    ).toMatchObject({
      remarks,
      media_received: 1,
    });
  });

  test("NUL is taken out of text", async () => {
    expect((await stored({ pump: "Pump\u0000 3" })).values).toEqual({
      pump: "Pump 3",
    });
  });

  test("a hidden answer is dropped with its photo", async () => {
    const photo = newPhoto("damage");
    const receipt = await ok(
      send(
        sam,
        form,
        { guard: "pass", damage: [photo.id] },
        { files: [photo] },
      ),
    );

    const { values, media } = await read(fran, receipt);

    expect({ values, media }).toEqual({ values: { guard: "pass" }, media: [] });
  });

  test("a hidden answer of absurd depth is dropped like any other", async () => {
    const photo = newPhoto("damage");
    const json = JSON.stringify(
      revisionOf(form, { damage: [photo.id, "deep"] }, { files: [photo] }),
    );
    const deep = "[".repeat(50_000) + "]".repeat(50_000);

    const reply = await sam.put(
      `/submissions/${randomUUID()}`,
      Buffer.from(json.replace('"deep"', deep)),
    );

    expect(reply.status).toBe(200);
  });

  test("a media id in capitals is the same id", async () => {
    const photo = newPhoto("photos");
    const id = photo.id.toUpperCase();

    const { values } = await stored(
      { photos: [id] },
      { files: [{ ...photo, id }] },
    );

    expect(values).toEqual({ photos: [photo.id] });
  });
});

describe("flags", () => {
  test.each([
    [{ source: "manual", lat: 0, lng: 0 }, "manual"],
    [{ source: "device", lat: 1, lng: 1, accuracy_m: 51 }, "low_accuracy"],
    [{ source: "device", lat: 1, lng: 1, mocked: true }, "mocked_location"],
  ])("the position %j is flagged %s", async (where, flag) => {
    expect((await stored({ where })).flags).toEqual([flag]);
  });

  test.each(["1970-01-01T00:02:00Z", "2999-01-01T00:00:00Z"])(
    "a phone whose clock says %s is flagged, and filed under its arrival",
    async (submitted_at) => {
      const submission = await stored({}, { submitted_at });

      expect(submission).toMatchObject({
        flags: ["clock_skew"],
        duration_s: 120,
        filed_at: submission.received_at,
      });
    },
  );

  test("work sent a month late is filed under the day it was done", async () => {
    const submitted_at = new Date(Date.now() - 30 * DAY_MS).toISOString();

    expect(await stored({}, { submitted_at })).toMatchObject({
      flags: [],
      filed_at: submitted_at,
    });
  });

  test("work on a form that was archived meanwhile is kept and flagged", async () => {
    const old = await publish(fran, [{ key: "a", label: "A", type: "text" }]);
    await ok(fran.post(`/templates/${old.template_id}/archive`));

    expect((await read(fran, await submit(sam, old, {}))).flags).toEqual([
      "template_archived",
    ]);
  });
});

describe("refusals", () => {
  test("a bad answer is named with its field", async () => {
    const { status, body } = await send(sam, form, { leaks: 150 });

    expect(`${status} ${body.error.code}`).toBe("422 invalid_answers");
    expect(Object.keys(body.error.fields)).toEqual(["leaks"]);
    expect(body.error.message).toMatch(/^Leaks: .*100/);
  });

  test("a bad answer in a repeat is named by its key and its path", async () => {
    const round = await publish(fran, [
      { key: "kits", label: "Kits", type: "section", repeat: {} },
      { key: "tag", label: "Tag", type: "text", required: true },
    ]);

    const { body } = await send(sam, round, { kits: [{}] });

    expect(Object.keys(body.error.fields)).toEqual(["tag", "kits[0].tag"]);
  });

  const photo = newPhoto("photos");
  test.each([
    ["is not declared", [], "422 invalid_answers"],
    ["is declared twice", [photo, photo], "422 invalid_answers"],
    [
      "comes with one that nothing uses",
      [photo, newPhoto("photos")],
      "422 invalid_answers",
    ],
    [
      "is declared for another field",
      [{ ...photo, field_key: "pump" }],
      "422 invalid_answers",
    ],
    [
      "is declared as a video",
      [{ ...photo, kind: "video" }],
      "422 invalid_answers",
    ],
    [
      "could carry a script",
      [{ ...photo, mime: "image/svg+xml" }],
      "422 broken_rule",
    ],
    ["is over 20 MB", [{ ...photo, bytes: 20_971_521 }], "413 too_large"],
  ])("a photo that %s is refused", async (_, files, refusal) => {
    expect(
      refusalOf(await send(sam, form, { photos: [photo.id] }, { files })),
    ).toBe(refusal);
  });

  test("another submission's file cannot be claimed, and nothing is stored", async () => {
    const file = newPhoto("photos");
    await submit(fran, form, { photos: [file.id] }, { files: [file] });
    const id = randomUUID();

    expect(
      refusalOf(
        await send(sam, form, { photos: [file.id] }, { id, files: [file] }),
      ),
    ).toBe("409 conflict");
    expect(refusalOf(await fran.get(`/submissions/${id}`))).toBe(
      "404 not_found",
    );
  });

  test("another organization's version is not found, though it is cached", async () => {
    await submit(sam, form, {});

    expect(refusalOf(await send(await server.founder(), form, {}))).toBe(
      "404 not_found",
    );
  });

  test("another organization's site is not found", async () => {
    const rival = await server.founder();
    const site = await ok(rival.post("/sites", { name: "Their yard" }));

    expect(refusalOf(await send(sam, form, {}, { site_id: site.id }))).toBe(
      "404 not_found",
    );
  });

  test("a time that no reader could be sent back is malformed", async () => {
    const submitted_at = "9999-12-31T23:00:00-05:00";

    expect(refusalOf(await send(sam, form, {}, { submitted_at }))).toBe(
      "400 malformed_request",
    );
  });

  test("more than 2 MB of answers is too large", async () => {
    expect(
      refusalOf(await send(sam, form, { pump: "a".repeat(2_100_000) })),
    ).toBe("413 too_large");
  });
});
