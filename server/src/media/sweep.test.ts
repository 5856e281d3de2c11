import { expect, test } from "vitest";
import { newPhoto, send, upload } from "../../../core/test/submissions";
import { DAY_MS, ok, publish, serverForFile } from "../../test/harness";
import { partsFolder } from "./keys";
import { sweepUploadsJob } from "./sweep-job";

const server = await serverForFile();
const fran = await server.founder();
const form = await publish(fran, [
  { key: "photos", label: "Photos", type: "photo" },
]);

async function halfSent() {
  const photo = newPhoto("photos", 2_000);
  const { id } = await ok(
    send(fran, form, { photos: [photo.id] }, { files: [photo] }),
  );
  await ok(
    fran.put(`/media/${photo.id}`, photo.content.subarray(0, 1_000), {
      "content-range": "bytes 0-999/2000",
    }),
  );
  return { ...photo, org_id: fran.org_id, submission_id: id };
}

function sweepAfter(days) {
  const now = () => new Date(Date.now() + days * DAY_MS);
  return sweepUploadsJob.run({ ...server.parts, now });
}

const progressOf = (file) => ok(fran.get(`/media/${file.id}`));

test("an upload that stopped 29 days ago can go on", async () => {
  const photo = await halfSent();

  await sweepAfter(29);

  expect((await progressOf(photo)).received_bytes).toBe(1_000);
  expect(await server.parts.mediaStore.list(partsFolder(photo))).toHaveLength(
    1,
  );
});

test("an upload that stopped 31 days ago loses its parts, and can start over", async () => {
  const photo = await halfSent();

  await sweepAfter(31);

  expect((await progressOf(photo)).received_bytes).toBe(0);
  expect(await server.parts.mediaStore.list(partsFolder(photo))).toEqual([]);
  expect((await ok(upload(fran, photo))).upload_state).toBe("uploaded");
});

test("a file that arrived in parts stays uploaded", async () => {
  const photo = await halfSent();
  await ok(upload(fran, photo));

  await sweepAfter(31);

  expect((await progressOf(photo)).upload_state).toBe("uploaded");
});
