import { afterAll, afterEach, expect, test } from "vitest";
import { ok, publish } from "../../../core/test/people";
import { read, sendBack } from "../../../core/test/submissions";
import {
  getDraft,
  listDrafts,
  saveDraft,
} from "../../../mobile/src/store/drafts";
import { stopAllPhones } from "../../../mobile/test/phone";
import {
  answered,
  begin,
  FIELDS,
  filesOf,
  outboxOf,
  reopen,
  settle,
  stored,
  submissionsOf,
  submitOn,
} from "../../../mobile/test/steps/fieldwork";
import { Killed, mortalPhoneOf } from "./mortal-phone";
import { servedHashes, takePhoto, TWO_CHUNKS_BYTES } from "./photos";
import { openStage } from "./stage";

const { server, newTeam, close } = await openStage();
afterEach(stopAllPhones);
afterAll(close);

/** `saved` has the hashes of the photos, once the app has said that the draft is saved. */
async function newInspection() {
  const { supervisor, operators } = await newTeam();
  await publish(supervisor, FIELDS);
  const phone = await mortalPhoneOf(operators[0], server);

  const job = { supervisor, phone, saved: undefined, fillIn };
  async function fillIn() {
    const draft = (await draftOn(phone)) ?? (await begin(phone));
    const small = await takePhoto(phone, draft.submissionId);
    const large = await takePhoto(phone, draft.submissionId, TWO_CHUNKS_BYTES);
    const answers = { note: "Guard rail loose", photos: [small.id, large.id] };
    await saveDraft(phone.session, answered(draft, answers));
    job.saved = [small.hash, large.hash];
  }
  return job;
}

/** It keeps the first photo and replaces the second. */
async function newCorrection() {
  const first = await newInspection();
  const { supervisor, phone } = first;
  await carryOn(first);
  const [sent] = await submissionsOf(supervisor);
  await ok(sendBack(supervisor, sent));
  await phone.session.sync.catchUp(["submission"]);

  const job = { supervisor, phone, saved: undefined, fillIn };
  async function fillIn() {
    const draft = await reopen(phone, sent);
    const added = await takePhoto(phone, draft.submissionId);
    const photos = [draft.content.values.photos[0], added.id];
    await saveDraft(
      phone.session,
      answered(draft, { note: "North rail", photos }),
    );
    job.saved = [first.saved[0], added.hash];
  }
  return job;
}

async function draftOn(phone) {
  const [draft] = await stored(phone, listDrafts);
  return draft && stored(phone, getDraft, draft.id);
}

/** The operator never types again what the app has called saved. */
async function carryOn({ phone, saved, fillIn }) {
  if (!saved) await fillIn();
  const draft = await draftOn(phone);
  if (draft) await submitOn(phone, draft);
  await settle(phone);
}

/** The moments that an undisturbed job passes through. */
async function momentsOf(job) {
  const moments = [];
  job.phone.onMoment = (name) => moments.push({ step: moments.length, name });
  await carryOn(job);
  await job.phone.stop();
  return moments;
}

/** Does the job until the app is killed, and launches it again. Gives the moment of the kill. */
async function killAt(step, job) {
  const passed = [];
  job.phone.onMoment = (name) => passed.push(name) > step && job.phone.kill();
  await carryOn(job).catch((error) => {
    if (!(error instanceof Killed)) throw error;
  });
  job.phone.onMoment = undefined;
  await job.phone.launch();
  return passed[step];
}

async function outcomeOf({ supervisor, phone }) {
  const arrived = [];
  for (const listed of await submissionsOf(supervisor)) {
    const { values, media, audit } = await read(supervisor, listed);
    arrived.push({
      note: values.note,
      photos: await servedHashes(server, media),
      audit: audit.map((event) => event.action),
    });
  }
  return {
    arrived,
    drafts: await stored(phone, listDrafts),
    outbox: await outboxOf(phone),
    filesOnPhone: (await filesOf(phone)).length,
  };
}

const TIDY_PHONE = { drafts: [], outbox: [], filesOnPhone: 2 };

test.each(await momentsOf(await newInspection()))(
  "a submission arrives once and whole if the app is killed at step $step, $name",
  async ({ step, name }) => {
    const job = await newInspection();
    expect(await killAt(step, job)).toBe(name);

    await carryOn(job);

    expect(await outcomeOf(job)).toEqual({
      arrived: [
        { note: "Guard rail loose", photos: job.saved, audit: ["submitted"] },
      ],
      ...TIDY_PHONE,
    });
  },
);

test.each(await momentsOf(await newCorrection()))(
  "a correction arrives once and whole if the app is killed at step $step, $name",
  async ({ step, name }) => {
    const job = await newCorrection();
    expect(await killAt(step, job)).toBe(name);

    await carryOn(job);

    expect(await outcomeOf(job)).toEqual({
      arrived: [
        {
          note: "North rail",
          photos: job.saved,
          audit: ["submitted", "returned", "resubmitted"],
        },
      ],
      ...TIDY_PHONE,
    });
  },
);
