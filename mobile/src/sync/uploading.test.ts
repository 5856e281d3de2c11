import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { expect, test } from "vitest";
import { read } from "../../../core/test/submissions";
import { cutOff, reply } from "../../test/device/network";
import {
  crew,
  filesOf,
  fillIn,
  fillInOffline,
  outboxOf,
  reconnect,
  settle,
  sync,
  uploadStatesOf,
} from "../../test/steps/fieldwork";
import { setPreference } from "../store/preferences";

/** Each chunk takes the time that it would at this speed, or meets the 10 s time-out. */
function throttle(phone, bytesPerSecond) {
  const link = { timeouts: 0 };
  phone.network.interceptOnly("PUT /media", (request, pass) => {
    const ms = (request.body.length / bytesPerSecond) * 1000;
    phone.system.pass(Math.min(ms, 10_000));
    if (ms < 10_000) return pass();
    link.timeouts += 1;
    cutOff();
  });
  return link;
}

function recordRanges(phone) {
  const ranges = [];
  phone.network.interceptOnly("PUT /media", (request, pass) => {
    ranges.push(request.headers["content-range"]);
    return pass();
  });
  return ranges;
}

/** A phone that lost its signal just as the first chunk of a video had arrived. */
async function crewCutOffMidUpload() {
  const scene = await crew();
  const { phone } = scene;
  phone.network.interceptOnce("PUT /media", async (_request, pass) => {
    await pass();
    phone.network.become("offline");
    cutOff();
  });
  const sent = await fillIn(phone, { videoBytes: 200_000 });
  await settle(phone);
  return { ...scene, sent };
}

test("an upload that was cut resumes where it stopped", async () => {
  const { phone } = await crewCutOffMidUpload();
  const ranges = recordRanges(phone);

  await reconnect(phone);

  expect(ranges).toEqual(["bytes 131072-199999/200000"]);
});

test("an upload resumes at the next start with no tap, and the bytes match", async () => {
  const { phone, supervisor, sent } = await crewCutOffMidUpload();
  await phone.stop();
  phone.network.become("wifi");

  await phone.start();

  await expect.poll(() => outboxOf(phone)).toEqual([]);
  const [{ url }] = (await read(supervisor, sent)).media;
  const served = Buffer.from(await (await fetch(url)).arrayBuffer());
  const [path] = await filesOf(phone);
  expect(createHash("sha256").update(served).digest("hex")).toBe(
    await phone.device.files.sha256(path),
  );
});

test("3 MB over a 50 kB/s link arrive on the first try", async () => {
  const { phone, supervisor } = await crew();
  const link = throttle(phone, 50_000);

  const sent = await fillIn(phone, { videoBytes: 3_000_000 });
  await settle(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
  expect(link.timeouts).toBe(0);
});

test("a link too slow for the first chunk gets smaller ones, without a back-off", async () => {
  const { phone, supervisor } = await crew();
  throttle(phone, 5_000);

  const sent = await fillIn(phone, { videoBytes: 300_000 });
  await settle(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a fast link takes 10 MB in five chunks", async () => {
  const { phone } = await crew();
  phone.device.clock.monotonicMs = () => 0;

  await fillIn(phone, { videoBytes: 10_000_000 });
  await settle(phone);

  expect(phone.network.requestsLike("PUT /media")).toHaveLength(5);
});

test("a video gets past a proxy that refuses bodies over 1 MB", async () => {
  const { phone, supervisor } = await crew();
  phone.network.interceptOnly("PUT /media", (request, pass) =>
    request.body.length > 1_000_000
      ? reply(413, "<html>Too large</html>")
      : pass(),
  );

  const sent = await fillIn(phone, { videoBytes: 6_000_000 });
  await settle(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a second form's answers go between the chunks of the first one's video", async () => {
  const { phone } = await crew();
  phone.network.interceptOnce("PUT /media", (_request, pass) =>
    fillIn(phone).then(() => pass()),
  );

  await fillIn(phone, { videoBytes: 200_000 });
  await settle(phone);

  expect(
    phone.network.requestsLike("PUT").map((line) => line.split("/")[1]),
  ).toEqual(["submissions", "media", "submissions", "media"]);
});

test("with Wi-Fi-only set, answers go over cellular and files wait", async () => {
  const { phone, supervisor } = await crew();
  await setPreference(phone.session, "wifiOnlyMedia", true);
  const sent = await fillInOffline(phone, { photos: 1 });

  await reconnect(phone, "cellular");

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["pending"]);
});

test.each([
  ["on reaching Wi-Fi", (phone) => phone.network.become("wifi")],
  [
    "when the setting is turned off",
    (phone) => setPreference(phone.session, "wifiOnlyMedia", false),
  ],
])("files that waited for Wi-Fi go %s", async (_name, change) => {
  const { phone } = await crew();
  await setPreference(phone.session, "wifiOnlyMedia", true);
  await fillInOffline(phone, { photos: 1 });
  await reconnect(phone, "cellular");

  await change(phone);

  await expect.poll(() => outboxOf(phone)).toEqual([]);
});

test("queued photos upload after the documents folder has moved", async () => {
  const { phone, supervisor } = await crew();
  const sent = await fillInOffline(phone, { photos: 1 });
  await phone.stop();
  phone.storage.moveDocuments();
  await phone.start();

  await reconnect(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test("a file garbled on the way is sent again", async () => {
  const { phone, supervisor } = await crew();
  phone.network.interceptOnce("PUT /media", (_request, pass) =>
    pass({ body: Buffer.alloc(2_000) }),
  );
  const sent = await fillIn(phone, { photos: 1 });
  await settle(phone);

  await sync(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});

test.each([
  [2_000, "This file was damaged on the phone."],
  [0, "This file is no longer on the phone."],
])(
  "a file overwritten with %i zeros fails alone, saying: %s",
  async (zeros, message) => {
    const { phone } = await crew();
    await fillInOffline(phone, { photos: 2 });
    const [path] = await filesOf(phone);
    writeFileSync(new URL(phone.device.files.uriOf(path)), Buffer.alloc(zeros));

    await reconnect(phone);

    expect(await outboxOf(phone)).toMatchObject([{ refusal: { message } }]);
  },
);
