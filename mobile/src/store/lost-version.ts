import type { TemplateVersion } from "@fieldwork/core/api/templates";
import { checkSubmission } from "@fieldwork/core/form/check-submission";
import { compileForm } from "@fieldwork/core/form/compile";
import { splitPath } from "@fieldwork/core/form/path";
import type { Device } from "../device/device";
import type { Sql } from "../device/storage";
import { draftFrom } from "./reopen";
import type { OwnSubmission } from "./submissions";
import { formContextOf } from "./submit";
import { getVersion, listTemplates } from "./templates";

/**
 * The current version of the submission's form, or of a new form of that name.
 * Throws, saying what to publish, unless that version takes every answer.
 */
export async function findReplacement(
  sql: Sql,
  device: Device,
  own: OwnSubmission,
): Promise<TemplateVersion> {
  const published = (await listTemplates(sql)).filter(
    ({ state }) => state === "published",
  );
  const template =
    published.find(({ id }) => id === own.templateId) ??
    published.find(({ name }) => name === own.templateName);
  const current = await getVersion(sql, template?.current_version_id ?? "");
  if (!current) throw askToPublish(`"${own.templateName}" again`);

  const misfit = firstMisfit(device, current, own);
  if (misfit === undefined) return current;

  const lost = await getVersion(sql, own.versionId);
  const field = lost?.fields.find(({ key }) => key === splitPath(misfit).key);
  throw askToPublish(
    field
      ? `"${own.templateName}" with "${field.label}" as it was`
      : `"${own.templateName}" without new required questions`,
  );
}

/** The path of an answer that the version refuses, misses or would drop. */
function firstMisfit(
  device: Device,
  version: TemplateVersion,
  own: OwnSubmission,
): string | undefined {
  const checked = checkSubmission(
    compileForm(version.fields),
    own.request,
    formContextOf(device, draftFrom(device, own)),
  );
  if (!checked.ok) return Object.keys(checked.errors)[0];
  return Object.keys(own.request.values).find(
    (key) => !(key in checked.values),
  );
}

function askToPublish(what: string): Error {
  return new Error(
    `The server has lost this version of the form. Ask a designer to publish ${what}, then try again.`,
  );
}
