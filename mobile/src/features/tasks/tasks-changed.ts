import type { Session } from "../../account/session";

/** A supervisor may be the assignee too, so the phone's own copy is renewed as well. */
export async function tasksChanged({ queries, sync }: Session): Promise<void> {
  void sync.catchUp(["task"]);
  await queries.remoteChanged(["task", "schedule"]);
}
