import type { Org } from "../db/org";
import { notify } from "../notices/notify";

export const AUDIENCE_COLUMNS = [
  "id",
  "assignee_id",
  "former_assignee_ids",
] as const;

type Audience = {
  id: string;
  assignee_id: string;
  former_assignee_ids: string[];
};

/** Former assignees hear too, so that the task leaves their Home. */
export function announceTask(org: Org, task: Audience): void {
  org.announce({
    entity: "task",
    id: task.id,
    roles: ["supervisor"],
    members: [task.assignee_id, ...task.former_assignee_ids],
  });
}

/** Has the assignee mailed. `actorId` is null when a schedule made the task by itself. */
export function tellAssignee(
  org: Org,
  task: Pick<Audience, "id" | "assignee_id">,
  actorId: string | null,
): Promise<void> {
  return notify(org, [
    {
      kind: "task",
      subject_id: task.id,
      member_id: task.assignee_id,
      actor_id: actorId,
    },
  ]);
}
