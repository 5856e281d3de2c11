import { expect, test } from "vitest";
import { read } from "../../../../../core/test/submissions";
import {
  keepPhoto,
  signInOn,
  stored,
  sync,
} from "../../../../test/steps/fieldwork";
import { resumeSitting, startSitting } from "../../../../test/steps/sitting";
import { getDraft, listDrafts } from "../../../store/drafts";
import { listOwnSubmissions } from "../../../store/submissions";

async function savedValues(phone, draftId) {
  return (await stored(phone, getDraft, draftId))?.content.values;
}

async function submitted({ phone, sitting, draftId }, supervisor) {
  await sitting.submit();
  await sync(phone);
  return read(supervisor, { id: draftId });
}

test("typed text is saved with no tap at all", async () => {
  const { phone, session, draftId } = await startSitting();

  session.setAnswer("note", "Guard rail loose");

  await expect
    .poll(() => savedValues(phone, draftId))
    .toEqual({ note: "Guard rail loose" });
});

test("an untouched form leaves no draft, even with defaults", async () => {
  const { phone, leave, whileAway } = await startSitting([
    { key: "day", label: "Day", type: "date", default: { formula: "today()" } },
  ]);

  await whileAway(async () => phone.system.setForeground(false));
  leave();

  expect(await stored(phone, listDrafts)).toEqual([]);
});

test("the draft is whole before the gallery opens", async () => {
  const { phone, session, draftId, whileAway } = await startSitting();
  session.setAnswer("note", "Guard rail loose");

  const savedOnOpening = await whileAway(() => savedValues(phone, draftId));

  expect(savedOnOpening).toEqual({ note: "Guard rail loose" });
});

test("being signed out with a form open keeps its latest answers and its photo", async () => {
  const { phone, operator, supervisor, session, draftId } =
    await startSitting();
  const photo = await keepPhoto(phone, { submissionId: draftId });
  session.setAnswer("photos", [photo]);
  session.setAnswer("note", "Guard rail loose");

  await phone.runtime.signOut();

  await signInOn(phone, operator);
  const resumed = await resumeSitting(phone, draftId);
  expect(await submitted(resumed, supervisor)).toMatchObject({
    values: { note: "Guard rail loose" },
    media: [{ id: photo, upload_state: "uploaded" }],
  });
});

test("a default that was cleared stays cleared when the draft is resumed", async () => {
  const first = await startSitting([
    { key: "n", label: "N", type: "number", default: { formula: "5" } },
  ]);
  first.session.setAnswer("n", undefined);
  await first.sitting.save();

  const { session } = await resumeSitting(first.phone, first.draftId);

  expect(session.field("n").answer).toBeUndefined();
});

test("Submit waits for photos that are still coming in from the gallery", async () => {
  const scene = await startSitting();
  const { phone, session, whileAway, mediaOwnerId } = scene;
  whileAway(async () =>
    session.setAnswer("photos", [
      await keepPhoto(phone, { submissionId: mediaOwnerId }),
    ]),
  );

  const { media } = await submitted(scene, scene.supervisor);

  expect(media).toHaveLength(1);
});

test("a clock that jumps to 1970 halfway through two minutes leaves the duration right", async () => {
  const scene = await startSitting();
  scene.phone.system.pass(60_000);
  scene.phone.system.setClock("1970-01-01T12:00:00Z");
  scene.phone.system.pass(60_000);

  const { duration_s, flags } = await submitted(scene, scene.supervisor);

  expect(Math.round(duration_s / 60)).toBe(2);
  expect(flags).toEqual(["clock_skew"]);
});

test("the duration adds up the sittings, without the night between them", async () => {
  const { phone, sitting, leave, draftId, supervisor } = await startSitting();
  phone.system.pass(120_000);
  await sitting.save();
  leave();
  phone.system.pass(8 * 3_600_000);
  const second = await resumeSitting(phone, draftId);
  phone.system.pass(60_000);

  const { duration_s } = await submitted(second, supervisor);

  expect(Math.round(duration_s / 60)).toBe(3);
});

test("an entry's default time is when it was added, not when the form was opened", async () => {
  const { phone, session } = await startSitting([
    { key: "readings", label: "Readings", type: "section", repeat: {} },
    { key: "at", label: "At", type: "time", default: { formula: "now()" } },
  ]);
  phone.system.setClock("2099-03-01T15:40:00+01:00");

  session.addEntry("readings");

  expect(session.field("readings[0].at").answer).toBe("15:40");
});

test("Submit stops if a photo that it waited for is refused", async () => {
  const { phone, sitting, whileAway } = await startSitting();
  const picking = whileAway(() => Promise.reject(new Error("Too large.")));

  const [, submitting] = await Promise.allSettled([picking, sitting.submit()]);

  expect(submitting.reason.message).toBe("Too large.");
  expect(await stored(phone, listOwnSubmissions)).toEqual([]);
});

test("a photo that was refused earlier does not stop Submit", async () => {
  const { phone, sitting, whileAway } = await startSitting();
  await Promise.allSettled([
    whileAway(() => Promise.reject(new Error("Too large."))),
  ]);

  await sitting.submit();

  expect(await stored(phone, listOwnSubmissions)).toHaveLength(1);
});

test("paging through a form without answering leaves no draft", async () => {
  const { phone, bookmark, whileAway } = await startSitting();

  bookmark.move({ page: 1, part: 0 });

  expect(await whileAway(() => stored(phone, listDrafts))).toEqual([]);
});
