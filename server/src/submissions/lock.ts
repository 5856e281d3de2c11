import type { Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import { lockTask } from "../tasks/queries";
import type { TaskRow } from "../tasks/tables";
import type { SubmissionRow } from "./tables";

export type Locked = { submission: SubmissionRow; task: TaskRow | undefined };

/** Holds a record and its task until the transaction ends. */
export async function lockSubmission(
  org: Org,
  id: string,
): Promise<Locked | undefined> {
  const byId = org.db.selectFrom("submissions").where("id", "=", id);
  const found = await byId.select("task_id").executeTakeFirst();
  if (!found) return undefined;

  // The task first, as a first revision takes them, or the two could deadlock.
  const task = found.task_id ? await lockTask(org, found.task_id) : undefined;
  const submission = await byId
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return { submission, task };
}

/** The same, for a supervisor who acts on the revision that they have read. */
export async function lockRevision(
  org: Org,
  id: string,
  revision: number,
): Promise<Locked> {
  const locked = await lockSubmission(org, id);
  if (!locked) throw notFound("submission");
  if (locked.submission.revision !== revision)
    throw new Problem(
      "conflict",
      "This submission has been corrected meanwhile. Read it again first.",
    );
  return locked;
}
