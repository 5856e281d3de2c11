import {
  actionStateAfter,
  type ActionStep,
} from "@fieldwork/core/workflow/action-states";
import type { Insertable, Updateable } from "kysely";
import type { Org } from "../db/org";
import { notFound } from "../http/problem";
import { announceAction } from "./announce";
import type { ActionRow, ActionTables } from "./tables";

/** Who takes a step, and when. */
export type Actor = { actor_id: string; at: string };

type Step = Actor & { step: ActionStep } & Pick<
    Insertable<ActionTables["action_events"]>,
    "id" | "comment" | "photo_ids" | "changes"
  >;

export function lockAction(org: Org, id: string): Promise<ActionRow> {
  return org.db
    .selectFrom("actions")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("action"));
}

/** Moves a locked action on, and adds the step to its audit trail. */
export async function takeStep(
  org: Org,
  before: ActionRow,
  step: Step,
  columns: Updateable<ActionTables["actions"]> = {},
): Promise<ActionRow> {
  const revision = before.revision + 1;
  const state = actionStateAfter(before.state, step.step);
  const after = await org.db
    .updateTable("actions")
    .set({
      revision,
      state,
      changed_at: step.at,
      reopen_comment: state === "open" ? before.reopen_comment : null,
      ...columns,
    })
    .where("id", "=", before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await org.db
    .insertInto("action_events")
    .values({ ...step, org_id: org.id, action_id: before.id, revision })
    .execute();
  announceAction(org, after);
  return after;
}
