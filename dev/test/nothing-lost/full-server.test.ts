import { memoryStore } from "@fieldwork/server/test/memory-store";
import { afterAll, afterEach, expect, test } from "vitest";
import { publish } from "../../../core/test/people";
import { stopAllPhones } from "../../../mobile/test/phone";
import {
  FIELDS,
  fillIn,
  outboxOf,
  settle,
  syncedPhoneOf,
  uploadStatesOf,
} from "../../../mobile/test/steps/fieldwork";
import { openStage } from "./stage";

const { server, newTeam, close } = await openStage();
afterEach(stopAllPhones);
afterAll(close);

async function sendPhotoToFullServer() {
  const disk = Object.assign(memoryStore(), { capacityBytes: 0 });
  server.parts.mediaStore = disk;
  const { supervisor, operators } = await newTeam();
  await publish(supervisor, FIELDS);
  const phone = await syncedPhoneOf(operators[0], { serverUrl: server.url });
  const sent = await fillIn(phone, { photos: 1 });
  await settle(phone);
  return { disk, supervisor, phone, sent };
}

test("the Outbox says that the server's storage is full", async () => {
  const { phone } = await sendPhotoToFullServer();

  expect(await outboxOf(phone)).toMatchObject([
    {
      lastError: "The server has no room for more files. Tell whoever runs it.",
    },
  ]);
});

test("a photo that found the server full arrives with no tap once there is room", async () => {
  const { disk, supervisor, phone, sent } = await sendPhotoToFullServer();

  disk.capacityBytes = Infinity;
  phone.system.pass(60_000);
  await settle(phone);

  expect(await uploadStatesOf(supervisor, sent)).toEqual(["uploaded"]);
});
