import type { Org } from "../db/org";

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
