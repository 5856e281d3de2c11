import type { ActionSummary } from "@fieldwork/core/api/actions";
import { compileForm } from "@fieldwork/core/form/compile";
import { answerRows } from "@fieldwork/core/form/read-submission";
import { copyOf } from "@fieldwork/core/workflow/answer-copy";
import type { Sql } from "../device/storage";
import { actionsMirror, siteActionsMirror } from "./actions";
import { colleaguesMirror } from "./colleagues";
import { getMirrored } from "./mirror";
import { getSite } from "./sites";
import type { CheckedRequest } from "./submissions";
import { tasksMirror } from "./tasks";
import { getVersion } from "./templates";
import { addUnsent } from "./unsent-actions";

type Queued = {
  id: string;
  request: CheckedRequest;
  /** The revision that it corrects, whose actions the server has already. */
  corrected: CheckedRequest | undefined;
};

/** Puts the new actions of a queued submission on the member's Home and on their site's list. */
export async function raiseActions(
  sql: Sql,
  memberId: string,
  queued: Queued,
): Promise<void> {
  for (const action of await newActionsOf(sql, queued)) {
    if (action.owner_id === memberId)
      await addUnsent(sql, actionsMirror, action, queued.id);
    if (action.site_id)
      await addUnsent(sql, siteActionsMirror, action, queued.id);
  }
}

function actionIdsIn(request: CheckedRequest | undefined): string[] {
  return Object.values(request?.remarks ?? {}).flatMap(
    ({ action }) => action?.id ?? [],
  );
}

/** As the server will list them. */
async function newActionsOf(
  sql: Sql,
  { id, request, corrected }: Queued,
): Promise<ActionSummary[]> {
  if (actionIdsIn(request).length === 0) return [];
  const version = await getVersion(sql, request.template_version_id);
  if (!version) return [];
  const known = new Set(actionIdsIn(corrected));
  const site_name = await siteNameOf(sql, request);

  const actions: ActionSummary[] = [];
  for (const answer of answerRows(compileForm(version.fields), request)) {
    const raised = answer.remark?.action;
    if (!raised || known.has(raised.id)) continue;
    const owner = await getMirrored(sql, colleaguesMirror, raised.owner_id);
    actions.push({
      ...raised,
      ...copyOf(answer),
      state: "open",
      revision: 1,
      owner_name: owner?.display_name ?? "",
      owner_active: owner?.active ?? true,
      submission_id: id,
      site_id: request.site_id ?? null,
      site_name,
      missing_media: [],
      reopen_comment: null,
    });
  }
  return actions;
}

async function siteNameOf(
  sql: Sql,
  { site_id, task_id }: CheckedRequest,
): Promise<string | null> {
  const site = site_id ? await getSite(sql, site_id) : null;
  const task = task_id ? await getMirrored(sql, tasksMirror, task_id) : null;
  return site?.name || task?.site_label || null;
}
