import sharp from "sharp";
import { expect, test } from "vitest";
import {
  download,
  newFile,
  read,
  submit,
} from "../../../core/test/submissions";
import { MINUTE_MS, publish, serverForFile } from "../../test/harness";

const server = await serverForFile();
const fran = await server.founder();
const form = await publish(fran, [
  { key: "photos", label: "Photos", type: "photo" },
]);

async function uploaded(content = "0123456789") {
  const file = newFile("photos", Buffer.from(content));
  const receipt = await submit(
    fran,
    form,
    { photos: [file.id] },
    { files: [file] },
  );
  return (await read(fran, receipt)).media[0];
}

test("a file is served as its declared type, and a browser may run nothing in it", async () => {
  const { headers } = await fetch((await uploaded("<script></script>")).url);

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/jpeg",
    "content-security-policy": "sandbox",
    "x-content-type-options": "nosniff",
  });
});

test.each([
  ["bytes=2-4", 206, "bytes 2-4/10", "234"],
  ["bytes=7-", 206, "bytes 7-9/10", "789"],
  ["bytes=-2", 206, "bytes 8-9/10", "89"],
  ["bytes=10-", 416, "bytes */10", ""],
  ["bytes=0-1,5-6", 200, null, "0123456789"],
])("the range %s answers %d", async (range, status, contentRange, text) => {
  const reply = await fetch((await uploaded()).url, { headers: { range } });

  expect(reply.status).toBe(status);
  expect(reply.headers.get("content-range")).toBe(contentRange);
  expect(await reply.text()).toBe(text);
});

test("HEAD tells a file's size", async () => {
  const { headers } = await fetch((await uploaded()).url, { method: "HEAD" });

  expect(headers.get("content-length")).toBe("10");
});

test.each([
  [14, 200],
  [16, 401],
])("after %d minutes a link answers %d", async (minutes, status) => {
  const { url } = await uploaded();

  server.clock.aheadMs = minutes * MINUTE_MS;

  expect((await fetch(url)).status).toBe(status);
});

test("a link opens no other file", async () => {
  const [first, second] = [await uploaded(), await uploaded()];

  expect((await fetch(first.url.replace(first.id, second.id))).status).toBe(
    401,
  );
});

test("a link's token and an access token cannot stand in for each other", async () => {
  const { id, url } = await uploaded();
  const linkHolder = server.client(new URL(url).searchParams.get("token"));

  expect((await linkHolder.get("/submissions")).status).toBe(401);
  expect(
    (await fran.get(`/media/${id}/file?token=${fran.signIn.access_token}`))
      .status,
  ).toBe(401);
});

test("a thumbnail is a small upright JPEG, and is kept", async () => {
  const sideways = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: "red" },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await uploaded(sideways);

  const thumbnail = await download(server, photo.thumbnail_url);

  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: "jpeg",
    width: 240,
    height: 480,
  });
  expect(
    await server.parts.mediaStore.size(`${photo.object_key}.thumbnail`),
  ).toBe(thumbnail.length);
});

test.each([
  "not a picture",
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
])(
  "the photo %s has no thumbnail, and can still be downloaded",
  async (content) => {
    const photo = await uploaded(content);

    expect((await fetch(photo.thumbnail_url)).status).toBe(422);
    expect(String(await download(server, photo.url))).toBe(content);
  },
);
