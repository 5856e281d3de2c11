import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  approve,
  download,
  newPhoto,
  read,
  revisionOf,
  send,
  submit,
} from "../../../core/test/submissions";
import { ok, publish, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();
const fran = await server.founder();
const sam = await server.colleague(fran, ["operator"]);
const form = await publish(fran, [
  { key: "pump", label: "Pump", type: "text" },
  { key: "leaks", label: "Leaks", type: "number" },
  { key: "photos", label: "Photos", type: "photo" },
]);

test("five at once and one after approval leave one record, still approved", async () => {
  const id = randomUUID();
  const photo = newPhoto("photos");
  const request = revisionOf(form, { photos: [photo.id] }, { files: [photo] });
  const put = () => ok(sam.put(`/submissions/${id}`, request));

  const receipts = await Promise.all(Array.from({ length: 5 }, put));
  await ok(approve(fran, receipts[0], { accept_missing_media: true }));

  expect(receipts).toEqual(Array(5).fill(receipts[0]));
  expect(await put()).toEqual({ ...receipts[0], state: "approved" });
  expect((await read(fran, { id })).audit).toMatchObject([
    { action: "submitted" },
    { action: "approved" },
  ]);
});

test("the same answers in another order are a repeat", async () => {
  const request = revisionOf(form, { pump: "3", leaks: 0 });
  const { id } = await submit(sam, form, {}, request);

  const reply = await sam.put(`/submissions/${id}`, {
    ...request,
    values: { leaks: 0, pump: "3" },
  });

  expect(reply.status).toBe(200);
});

test("other content under a stored revision is a conflict", async () => {
  const { id } = await submit(sam, form, { pump: "3" });

  expect(refusalOf(await send(sam, form, { pump: "4" }, { id }))).toBe(
    "409 conflict",
  );
  expect((await read(fran, { id })).values).toEqual({ pump: "3" });
});

test("a colleague gets no receipt for someone else's submission", async () => {
  const request = revisionOf(form, {});
  const { id } = await submit(fran, form, {}, request);

  expect(refusalOf(await sam.put(`/submissions/${id}`, request))).toBe(
    "409 conflict",
  );
});

test("another organization's use of the same ids touches nothing of ours", async () => {
  const ours = newPhoto("photos");
  const { id } = await submit(
    sam,
    form,
    { photos: [ours.id] },
    { files: [ours] },
  );
  const rival = await server.founder();
  const theirForm = await publish(rival, [
    { key: "photos", label: "Photos", type: "photo" },
  ]);
  const theirs = { ...newPhoto("photos"), id: ours.id };

  await submit(
    rival,
    theirForm,
    { photos: [ours.id] },
    { id, files: [theirs] },
  );

  const { media } = await read(fran, { id });
  expect(await download(server, media[0].url)).toEqual(ours.content);
});

test("someone who is no longer an operator gets old receipts, and sends nothing new", async () => {
  const lee = await server.colleague(fran, ["operator"]);
  const request = revisionOf(form, {});
  const receipt = await submit(lee, form, {}, request);
  await ok(fran.patch(`/members/${lee.id}`, { roles: ["designer"] }));

  expect((await lee.put(`/submissions/${receipt.id}`, request)).body).toEqual(
    receipt,
  );
  expect(refusalOf(await send(lee, form, {}))).toBe("403 forbidden");
});
