// Steps that fill in a form on a phone, without its screens.
import { onTestFinished } from "vitest";
import {
  openDraft,
  openTemplate,
} from "../../src/features/fill/sitting/opening";
import { openSitting } from "../../src/features/fill/sitting/sitting";
import { crew } from "./fieldwork";

function sit(phone, form) {
  phone.system.setForeground(true);
  const sitting = openSitting(phone.session, phone.runtime.atoms, form);
  const leave = sitting.enter(() => {});
  onTestFinished(leave);
  return { phone, sitting, leave, draftId: form.draft.id, ...sitting.filling };
}

/** An operator who has just opened a new form with these fields. */
export async function startSitting(fields?) {
  const { phone, version, supervisor, operator } = await crew({ fields });
  const form = await openTemplate(phone.session, {
    templateId: version.template_id,
  });
  return { supervisor, operator, ...sit(phone, form) };
}

export async function resumeSitting(phone, draftId) {
  return sit(phone, await openDraft(phone.session, draftId));
}
