import { sql, type RawBuilder } from "kysely";
import type { Org } from "../db/org";
import { fieldProblem, notFound } from "../http/problem";

/** Whether the row of `members` can be given a task. */
export const CAN_FILL_IN = sql<boolean>`(members.active and 'operator' = any(members.roles))`;

export async function requireAssignable(
  org: Org,
  memberId: string,
): Promise<void> {
  const member = await org.db
    .selectFrom("members")
    .select(["display_name", CAN_FILL_IN.as("can_fill_in")])
    .where("id", "=", memberId)
    .executeTakeFirstOrThrow(() => notFound("member"));
  if (!member.can_fill_in) {
    throw fieldProblem(
      "broken_rule",
      "assignee_id",
      `${member.display_name} is not an active operator. Choose someone who is.`,
    );
  }
}

export async function requirePublished(
  org: Org,
  templateId: string,
): Promise<void> {
  const template = await org.db
    .selectFrom("templates")
    .select("state")
    .where("id", "=", templateId)
    .executeTakeFirstOrThrow(() => notFound("template"));
  if (template.state !== "published") {
    throw fieldProblem(
      "broken_rule",
      "template_id",
      "This template is not published. Choose one that is.",
    );
  }
}

/** The columns to set when a task goes to someone else. */
export function handedTo(assigneeId: string): {
  assignee_id: string;
  former_assignee_ids: RawBuilder<string[]>;
} {
  return {
    assignee_id: assigneeId,
    former_assignee_ids: sql`array_remove(former_assignee_ids || assignee_id, ${assigneeId}::uuid)`,
  };
}
