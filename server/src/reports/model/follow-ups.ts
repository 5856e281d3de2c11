import type { ActionSummary } from "@fieldwork/core/api/actions";
import type { ActionStep } from "@fieldwork/core/workflow/action-states";
import { sql } from "kysely";
import { selectActions } from "../../actions/queries";
import type { Org } from "../../db/org";

type Deed = { actor_name: string; at: string };

export type ReportedAction = ActionSummary & {
  /** Oldest first. */
  steps: (Deed & {
    step: ActionStep;
    comment: string | null;
    photo_ids: string[];
  })[];
};

/** What became of a submission after it arrived. */
export type FollowUp = { approval?: Deed; actions: ReportedAction[] };

/** Gives a look-up by submission id. */
export async function readFollowUps(
  org: Org,
  submissionIds: string[],
): Promise<(submissionId: string) => FollowUp> {
  const actions = await readActions(org, submissionIds);
  const approvals = await org.db
    .selectFrom("audit_events")
    .innerJoin("members", "members.id", "actor_id")
    .select(["submission_id", "display_name as actor_name", "at"])
    .where("submission_id", "in", submissionIds)
    .where("action", "=", "approved")
    .execute();

  return (id) => ({
    approval: approvals.find(({ submission_id }) => submission_id === id),
    actions: actions.filter(({ submission_id }) => submission_id === id),
  });
}

async function readActions(
  org: Org,
  submissionIds: string[],
): Promise<ReportedAction[]> {
  const summaries = await selectActions(org)
    .where("submission_id", "in", submissionIds)
    .orderBy("due_on")
    .orderBy("actions.id")
    .execute();
  const actions = new Map<string, ReportedAction>(
    summaries.map((action) => [action.id, { ...action, steps: [] }]),
  );

  const steps = await org.db
    .selectFrom("action_events")
    .innerJoin("members", "members.id", "actor_id")
    .select([
      "action_id",
      "step",
      "display_name as actor_name",
      "at",
      "comment",
      "photo_ids",
    ])
    .where(sql<boolean>`action_id = any(${[...actions.keys()]})`)
    .orderBy("revision")
    .execute();
  for (const step of steps) actions.get(step.action_id)?.steps.push(step);
  return [...actions.values()];
}
