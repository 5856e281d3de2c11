import { describe, expect, test } from "vitest";
import {
  approve,
  download,
  newPhoto,
  read,
  revisionOf,
  send,
  sendBack,
  submit,
  upload,
} from "../../../core/test/submissions";
import { ok, publish, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const fran = await server.founder();
const ana = await server.colleague(fran, ["supervisor"], {
  display_name: "Ana",
});
const sam = await server.colleague(fran, ["operator"], { display_name: "Sam" });
const form = await publish(fran, [
  { key: "leaks", label: "Leaks", type: "number", acceptable: { max: 0 } },
  { key: "where", label: "Where", type: "gps" },
  { key: "photos", label: "Photos", type: "photo" },
]);

async function returned(values = {}, details?) {
  const receipt = await submit(sam, form, values, details);
  return ok(sendBack(ana, receipt, "Count again"));
}

function correct({ id }, values, details?) {
  return send(sam, form, values, { id, revision: 2, ...details });
}

const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

describe("review", () => {
  test("a return carries its comment to the author", async () => {
    expect(await read(sam, await returned())).toMatchObject({
      state: "returned",
      review_comment: "Count again",
    });
  });

  test("a return needs a comment", async () => {
    const { body } = await sendBack(ana, await submit(sam, form, {}), "  ");

    expect(body.error.fields).toEqual({
      comment: "Say what needs to be corrected.",
    });
  });

  test("a returned record can be approved as it stands", async () => {
    expect((await approve(ana, await returned())).body).toMatchObject({
      state: "approved",
      review_comment: null,
    });
  });

  test("an approved record cannot be returned", async () => {
    const approved = await ok(approve(ana, await submit(sam, form, {})));

    expect(refusalOf(await sendBack(fran, approved))).toBe("409 conflict");
  });

  test("of two approvals at once, one counts", async () => {
    const sent = await submit(sam, form, {});

    expect(await statusesOf([approve(ana, sent), approve(fran, sent)])).toEqual(
      [200, 409],
    );
    expect((await read(ana, sent)).audit).toHaveLength(2);
  });

  test("of a return and an approval at once, one counts", async () => {
    const sent = await submit(sam, form, {});

    const reviews = [
      sendBack(fran, sent),
      approve(ana, sent, { state: "synced" }),
    ];

    expect(await statusesOf(reviews)).toEqual([200, 409]);
  });

  test("a revision that has been corrected since cannot be approved", async () => {
    const seen = await returned({ leaks: 1 });
    await ok(correct(seen, { leaks: 9 }));

    expect(refusalOf(await approve(ana, seen))).toBe("409 conflict");
  });

  test("neither an operator nor another organization can review", async () => {
    const sent = await submit(sam, form, {});

    expect(refusalOf(await approve(sam, sent))).toBe("403 forbidden");
    expect(refusalOf(await approve(await server.founder(), sent))).toBe(
      "404 not_found",
    );
  });

  test("approving without every file must be meant, is flagged, and still lets the file in", async () => {
    const photo = newPhoto("photos");
    const sent = await ok(
      send(sam, form, { photos: [photo.id] }, { files: [photo] }),
    );

    expect(refusalOf(await approve(ana, sent))).toBe("422 media_missing");
    expect(
      (await approve(ana, sent, { accept_missing_media: true })).body,
    ).toMatchObject({
      state: "approved",
      flags: ["media_missing"],
    });
    expect((await upload(sam, photo)).body.upload_state).toBe("uploaded");
  });
});

describe("a correction", () => {
  test("replaces the answers and what follows from them", async () => {
    const first = await returned({
      leaks: 2,
      where: { source: "manual", lat: 1, lng: 2 },
    });

    await ok(correct(first, { leaks: 0 }));

    expect(await read(ana, first)).toMatchObject({
      revision: 2,
      state: "synced",
      values: { leaks: 0 },
      findings: [],
      flags: [],
      gps_lat: null,
      review_comment: null,
      filed_at: first.filed_at,
    });
  });

  test("is in the audit trail, with each answer and remark before and after", async () => {
    const first = await returned({ leaks: 2 });
    await ok(
      correct(
        first,
        { leaks: 3 },
        { remarks: { leaks: { note: "One more" } } },
      ),
    );

    expect((await read(ana, first)).audit).toMatchObject([
      { action: "submitted", actor_name: "Sam", revision: 1 },
      { action: "returned", actor_name: "Ana", comment: "Count again" },
      {
        action: "resubmitted",
        revision: 2,
        changes: [
          {
            label: "Leaks",
            before: 2,
            after: 3,
            remark_after: { note: "One more" },
          },
        ],
      },
    ]);
  });

  test("keeps a kept file, awaits a new one, and leaves a dropped one with its revision", async () => {
    const [kept, dropped, added] = [
      newPhoto("photos"),
      newPhoto("photos"),
      newPhoto("photos"),
    ];
    const first = await returned(
      { photos: [kept.id, dropped.id] },
      { files: [kept, dropped] },
    );

    await ok(
      correct(first, { photos: [kept.id, added.id] }, { files: [kept, added] }),
    );

    const { media, earlier_media } = await read(ana, first);
    expect(media).toMatchObject([
      { id: kept.id, upload_state: "uploaded" },
      { id: added.id, upload_state: "pending" },
    ]);
    expect(await download(server, earlier_media[0].url)).toEqual(
      dropped.content,
    );
  });

  test("cannot put other bytes under a file's id", async () => {
    const photo = newPhoto("photos");
    const first = await returned({ photos: [photo.id] }, { files: [photo] });
    const swapped = { ...newPhoto("photos"), id: photo.id };

    expect(
      refusalOf(
        await correct(first, { photos: [photo.id] }, { files: [swapped] }),
      ),
    ).toBe("409 conflict");
  });

  test("that arrives five times at once is stored once", async () => {
    const first = await returned();
    const request = revisionOf(form, { leaks: 1 }, { revision: 2 });

    const repeats = Array.from({ length: 5 }, () =>
      correct(first, {}, request),
    );

    expect(await statusesOf(repeats)).toEqual([200, 200, 200, 200, 200]);
    expect((await read(ana, first)).audit).toHaveLength(3);
  });

  test("is not undone by a late repeat of the first revision", async () => {
    const request = revisionOf(form, { leaks: 1 });
    const first = await returned({}, request);
    await ok(correct(first, { leaks: 2 }));

    const { body } = await sam.put(`/submissions/${first.id}`, request);

    expect(body).toMatchObject({ revision: 1, received_at: first.received_at });
    expect((await read(ana, first)).values).toEqual({ leaks: 2 });
  });

  test("is refused once the record is no longer returned", async () => {
    const first = await ok(approve(ana, await returned()));

    expect(refusalOf(await correct(first, { leaks: 1 }))).toBe("409 conflict");
  });

  test("cannot skip a revision", async () => {
    expect(
      refusalOf(await correct(await returned(), {}, { revision: 3 })),
    ).toBe("409 conflict");
  });

  test("can come only from the author", async () => {
    const { id } = await returned();

    expect(refusalOf(await send(fran, form, {}, { id, revision: 2 }))).toBe(
      "409 conflict",
    );
  });

  test("keeps the first revision's today()", async () => {
    const dated = await publish(fran, [
      {
        key: "day",
        label: "Day",
        type: "date",
        constraint: { formula: ". = today()" },
      },
    ]);
    const values = { day: "2026-03-01" };
    const { id } = await submit(sam, dated, values, {
      submitted_at: "2026-03-01T00:30:00+13:00",
    });
    await ok(sendBack(ana, { id, revision: 1 }));

    expect((await send(sam, dated, values, { id, revision: 2 })).status).toBe(
      200,
    );
  });
});

test.each([
  "delete from audit_events",
  "update earlier_revisions set duration_s = 0",
])("the database refuses to %s", async (statement) => {
  await expect(server.parts.pool.query(statement)).rejects.toThrow(
    "append-only",
  );
});
