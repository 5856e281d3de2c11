import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
  download,
  newPhoto,
  read,
  send,
  upload,
} from "../../../core/test/submissions";
import { ok, publish, refusalOf, serverForFile } from "../../test/harness";
import { memoryStore } from "../../test/memory-store";

const server = await serverForFile();
const fran = await server.founder();
const sam = await server.colleague(fran, ["operator"]);
const form = await publish(fran, [
  { key: "photos", label: "Photos", type: "photo" },
]);

/** A photo that a submission has declared, with its links. */
async function declared(bytes = 2_000, author = sam) {
  const photo = newPhoto("photos", bytes);
  const receipt = await ok(
    send(author, form, { photos: [photo.id] }, { files: [photo] }),
  );
  return { ...photo, ...(await read(fran, receipt)).media[0] };
}

function sendPart(
  file,
  start,
  end,
  content = file.content.subarray(start, end),
) {
  return sam.put(`/media/${file.id}`, content, {
    "content-range": `bytes ${start}-${end - 1}/${file.bytes}`,
  });
}

async function receivedBytes(file) {
  return (await ok(sam.get(`/media/${file.id}`))).received_bytes;
}

/** An upload whose body the test writes by hand. */
function openUpload(file, headers = {}) {
  return request(`${server.url}/media/${file.id}`, {
    method: "PUT",
    headers: { authorization: `Bearer ${sam.signIn.access_token}`, ...headers },
  }).on("error", () => {});
}

describe.each([
  ["a small file", 900_000],
  ["a large file", 3_000_000],
])("%s", (_, bytes) => {
  test("arrives whole", async () => {
    const file = await declared(bytes);

    expect((await upload(sam, file)).body).toEqual({
      id: file.id,
      received_bytes: bytes,
      upload_state: "uploaded",
    });
    expect(file.content.equals(await download(server, file.url))).toBe(true);
  });

  test("that is cut halfway is not served, and resumes where it stopped", async () => {
    const file = await declared(bytes);
    const cut = openUpload(file, { "content-length": bytes });
    cut.write(file.content.subarray(0, bytes / 2), () => cut.socket.end());
    await expect.poll(() => receivedBytes(file)).toBeGreaterThan(0);
    expect((await fetch(file.url)).status).toBe(404);

    await ok(sendPart(file, await receivedBytes(file), bytes));

    expect(file.content.equals(await download(server, file.url))).toBe(true);
  });

  test("that is sent five times at once gets five receipts", async () => {
    const file = await declared(bytes);

    const receipts = await Promise.all(
      Array.from({ length: 5 }, () => ok(upload(sam, file))),
    );

    expect(receipts).toMatchObject(Array(5).fill({ upload_state: "uploaded" }));
    expect(file.content.equals(await download(server, file.url))).toBe(true);
  });

  test("that runs past its declared size, with no Content-Length, is too large", async () => {
    const file = await declared(bytes);
    const chunked = openUpload(file);
    chunked.write(file.content);

    const [reply] = await once(chunked.end("more"), "response");

    expect(reply.resume().statusCode).toBe(413);
    expect(await receivedBytes(file)).toBe(0);
  });
});

describe("parts", () => {
  test("may repeat, overlap and come at once", async () => {
    const file = await declared();
    await ok(sendPart(file, 0, 800));
    await Promise.all([
      ok(sendPart(file, 0, 800)),
      ok(sendPart(file, 500, 1_500)),
      ok(sendPart(file, 800, 1_200)),
    ]);
    expect(await receivedBytes(file)).toBe(1_500);

    await ok(sendPart(file, 1_400, 2_000));

    expect(await download(server, file.url)).toEqual(file.content);
  });

  test("are cleared away once the file is whole", async () => {
    const file = await declared();
    await ok(sendPart(file, 0, 800));
    await ok(sendPart(file, 800, 2_000));

    const folder = `org/${sam.org_id}/sub/${file.submission_id}`;
    expect(await server.parts.mediaStore.list(folder)).toEqual([file.id]);
  });

  test("must leave no gap", async () => {
    const file = await declared();
    await ok(sendPart(file, 0, 800));

    expect(refusalOf(await sendPart(file, 801, 2_000))).toBe("409 conflict");
  });

  test("that add up to another file start over", async () => {
    const file = await declared();
    await ok(sendPart(file, 0, 800, randomBytes(800)));

    expect(refusalOf(await sendPart(file, 800, 2_000))).toBe(
      "422 hash_mismatch",
    );
    expect(await receivedBytes(file)).toBe(0);

    await ok(sendPart(file, 0, 800));
    await ok(sendPart(file, 800, 2_000));
    expect(await download(server, file.url)).toEqual(file.content);
  });

  test.each([
    "bytes 0-9/1999",
    "bytes 1995-2004/2000",
    "bytes 9-0/2000",
    "bytes 0-10/2000",
    "bytes */2000",
  ])("of 10 bytes cannot be %s", async (range) => {
    const file = await declared();

    const reply = await sam.put(`/media/${file.id}`, randomBytes(10), {
      "content-range": range,
    });

    expect(refusalOf(reply)).toBe("400 malformed_request");
  });
});

test("other bytes than were declared are refused and never served", async () => {
  const file = await declared();

  const reply = await upload(sam, { ...file, content: randomBytes(2_000) });

  expect(refusalOf(reply)).toBe("422 hash_mismatch");
  expect((await fetch(file.url)).status).toBe(404);
});

test("an uploaded file cannot be replaced", async () => {
  const file = await declared();
  await ok(upload(sam, file));

  await upload(sam, { ...file, content: randomBytes(2_000) });

  expect(await download(server, file.url)).toEqual(file.content);
});

test("more stalled uploads than there are database connections hold nothing up", async () => {
  const file = await declared(3_000_000);
  const write = vi.spyOn(server.parts.mediaStore, "write");
  onTestFinished(() => write.mockRestore());
  const stalled = Array.from({ length: 15 }, () => openUpload(file));
  stalled.forEach((upload) => upload.write(file.content.subarray(0, 1)));
  await expect.poll(() => write.mock.calls.length).toBe(15);

  expect((await send(sam, form, {})).status).toBe(200);

  await Promise.all(stalled.map((upload) => once(upload.end(), "close")));
});

describe("storage that runs full", () => {
  function storeWithRoomFor(capacityBytes) {
    const { mediaStore } = server.parts;
    onTestFinished(() => void Object.assign(server.parts, { mediaStore }));
    server.parts.mediaStore = Object.assign(memoryStore(), { capacityBytes });
    return server.parts.mediaStore;
  }

  test("is named", async () => {
    storeWithRoomFor(1_000);

    expect(refusalOf(await upload(sam, await declared()))).toBe(
      "507 storage_full",
    );
  });

  test("keeps the parts that it cannot join, until there is room", async () => {
    const store = storeWithRoomFor(3_000);
    const file = await declared();
    await ok(sendPart(file, 0, 800));
    await sendPart(file, 800, 2_000);
    expect(await receivedBytes(file)).toBe(1_999);

    store.capacityBytes = Infinity;
    await ok(sendPart(file, 1_999, 2_000));

    expect(await download(server, file.url)).toEqual(file.content);
  });
});

test("only its uploader can send a file, though a supervisor sees its progress", async () => {
  const file = await declared();

  expect(refusalOf(await upload(fran, file))).toBe("404 not_found");
  expect((await fran.get(`/media/${file.id}`)).status).toBe(200);
});

test("another operator and another organization cannot see that a file exists", async () => {
  const file = await declared(2_000, fran);
  const rival = await server.founder();

  expect(refusalOf(await sam.get(`/media/${file.id}`))).toBe("404 not_found");
  expect(refusalOf(await rival.get(`/media/${file.id}`))).toBe("404 not_found");
});

test("someone who is no longer an operator can finish their uploads", async () => {
  const lee = await server.colleague(fran, ["operator"]);
  const file = await declared(2_000, lee);
  await ok(fran.patch(`/members/${lee.id}`, { roles: ["designer"] }));

  expect((await upload(lee, file)).body.upload_state).toBe("uploaded");
});
