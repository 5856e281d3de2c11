import type { TemplateVersion } from "@fieldwork/core/api/templates";
import { hasRole } from "@fieldwork/core/workflow/roles";
import type { Session } from "../../../account/session";
import type { Sql } from "../../../device/storage";
import {
  getDraft,
  getDraftOfTask,
  newDraft,
  type Draft,
} from "../../../store/drafts";
import { getTemplate, getVersion } from "../../../store/templates";

export type OpenForm = {
  draft: Draft;
  version: TemplateVersion;
  isNew: boolean;
};

export type Obstacle =
  "not_operator" | "archived" | "offline" | "not_found" | "draft_closed";

type FormLink = { templateId: string; taskId?: string; siteId?: string };

async function withVersion(
  sql: Sql,
  draft: Draft,
  isNew: boolean,
): Promise<OpenForm | Obstacle> {
  const version = await getVersion(sql, draft.versionId);
  return version ? { draft, version, isNew } : "not_found";
}

function findOnPhone(
  { device, store }: Session,
  link: FormLink,
): Promise<OpenForm | Obstacle> {
  return store.read(async (sql) => {
    const begun = link.taskId && (await getDraftOfTask(sql, link.taskId));
    if (begun) return withVersion(sql, begun, false);

    const template = await getTemplate(sql, link.templateId);
    if (template?.state === "archived") return "archived";
    if (!template?.current_version_id) return "not_found";

    const draft = newDraft(device, {
      ...link,
      templateName: template.name,
      versionId: template.current_version_id,
    });
    return withVersion(sql, draft, true);
  });
}

/** Starts a form on its current version, or resumes the draft of its task. */
export async function openTemplate(
  session: Session,
  link: FormLink,
): Promise<OpenForm | Obstacle> {
  if (!hasRole(session.member, "operator")) return "not_operator";

  const found = await findOnPhone(session, link);
  if (found !== "not_found") return found;
  if ((await session.device.network.state()) === "offline") return "offline";

  await session.sync.pull();
  return findOnPhone(session, link);
}

/** Resumes a draft on the version that it was begun on. */
export async function openDraft(
  { member, store }: Session,
  id: string,
): Promise<OpenForm | Obstacle> {
  if (!hasRole(member, "operator")) return "not_operator";

  return store.read(async (sql) => {
    const draft = await getDraft(sql, id);
    return draft ? withVersion(sql, draft, false) : "draft_closed";
  });
}
