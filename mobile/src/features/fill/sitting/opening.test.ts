import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok, publish, server } from "../../../../test/server";
import {
  begin,
  crew,
  FIELDS,
  sync,
  syncedPhoneOf,
} from "../../../../test/steps/fieldwork";
import { saveDraft } from "../../../store/drafts";
import { openDraft, openTemplate } from "./opening";

function open(phone, version, link = {}) {
  return openTemplate(phone.session, {
    templateId: version.template_id,
    ...link,
  });
}

test("a form that is not on the phone yet is fetched first", async () => {
  const { phone, supervisor } = await crew();
  const version = await publish(supervisor, FIELDS, { name: "Ladder check" });

  const { draft } = await open(phone, version);

  expect(draft.templateName).toBe("Ladder check");
});

test("offline, a form that is not on the phone says so", async () => {
  const { phone, supervisor } = await crew();
  phone.network.become("offline");

  expect(await open(phone, await publish(supervisor, FIELDS))).toBe("offline");
});

test("another organization's form is not found", async () => {
  const { phone } = await crew();

  expect(await open(phone, await publish(await server.founder(), FIELDS))).toBe(
    "not_found",
  );
});

test("a member who may not fill in is told at the start", async () => {
  const { supervisor, version } = await crew();
  const phone = await syncedPhoneOf(
    await server.colleague(supervisor, ["designer"]),
  );

  expect(await open(phone, version)).toBe("not_operator");
});

test("a task resumes its draft, even after the form was archived", async () => {
  const { phone, supervisor, version } = await crew();
  const taskId = randomUUID();
  await saveDraft(
    phone.session,
    await begin(phone, { note: "Begun" }, { taskId }),
  );
  await ok(supervisor.post(`/templates/${version.template_id}/archive`));
  await sync(phone);

  const { draft } = await open(phone, version, { taskId });

  expect(draft.content.values).toEqual({ note: "Begun" });
});

test("a draft that is gone is said to be closed", async () => {
  const { phone } = await crew();

  expect(await openDraft(phone.session, randomUUID())).toBe("draft_closed");
});
