import type { Standing } from "@fieldwork/core/api/standings";
import {
  receipt,
  type Receipt,
  type SubmissionRequest,
} from "@fieldwork/core/api/submissions";
import type { Values } from "@fieldwork/core/form/answer";
import type { Sql } from "../device/storage";
import { enqueue, type OutboxKind } from "./outbox";
import { keepTaskEvent } from "./tasks";
import { keepSentActions } from "./unsent-actions";

/** One of the member's own submissions, as this phone knows it. */
export type OwnSubmissionSummary = {
  id: string;
  revision: number;
  /** "queued" until the server's receipt for this revision. */
  state: "queued" | Receipt["state"];
  reviewComment: string | null;
  templateId: string;
  templateName: string;
  versionId: string;
  taskId: string | null;
  /** What `today()` means in every revision. */
  firstSubmittedOn: string;
  submittedAt: string;
};

export type CheckedRequest = SubmissionRequest & { values: Values };
export type OwnSubmission = OwnSubmissionSummary & { request: CheckedRequest };

/** A revision, whole, so that its outbox item needs nothing else to be sent or reopened. */
export type Outgoing = Omit<
  OwnSubmission,
  "state" | "revision" | "versionId" | "taskId" | "submittedAt"
>;

const SUMMARY = `
  id, revision, state, review_comment as reviewComment, template_id as templateId,
  template_name as templateName, version_id as versionId, task_id as taskId,
  first_submitted_on as firstSubmittedOn, submitted_at as submittedAt`;

const LAST_FIRST = "order by julianday(submitted_at) desc";

export const submissionKind: OutboxKind<Outgoing, Receipt> = {
  name: "submission",
  label: "Answers",
  send: (api, { id, request }) =>
    api.put(
      `/submissions/${id}`,
      request,
      receipt.refine(
        (answer) => answer.id === id && answer.revision === request.revision,
      ),
    ),
  async keepReceipt(sql, receipt) {
    await saveReview(sql, { ...receipt, review_comment: null });
    await keepSentActions(sql, receipt.id);
    const taskId = (await getOwnSubmission(sql, receipt.id))?.taskId;
    if (taskId && receipt.state === "synced")
      await keepTaskEvent(sql, taskId, "submit");
  },
  tables: ["submissions", "tasks", "actions", "site_actions"],
};

export function listOwnSubmissions(sql: Sql): Promise<OwnSubmissionSummary[]> {
  return sql.all(`select ${SUMMARY} from submissions ${LAST_FIRST}`);
}

/** Each stays listed until its correction is submitted. */
export function listReturned(sql: Sql): Promise<OwnSubmissionSummary[]> {
  return sql.all(
    `select ${SUMMARY} from submissions where state = 'returned' ${LAST_FIRST}`,
  );
}

export async function getOwnSubmission(
  sql: Sql,
  id: string,
): Promise<OwnSubmission | null> {
  const [row] = await sql.all<OwnSubmissionSummary & { request: string }>(
    `select ${SUMMARY}, request from submissions where id = ?`,
    [id],
  );
  if (!row) return null;
  return { ...row, request: JSON.parse(row.request) as CheckedRequest };
}

export async function saveOwnSubmission(
  sql: Sql,
  { request, ...submission }: Outgoing & Pick<OwnSubmission, "state">,
): Promise<void> {
  await sql.run(
    `replace into submissions (
       id, state, review_comment, template_id, template_name, first_submitted_on,
       revision, version_id, task_id, submitted_at, request
     ) values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      submission.id,
      submission.state,
      submission.reviewComment,
      submission.templateId,
      submission.templateName,
      submission.firstSubmittedOn,
      request.revision,
      request.template_version_id,
      request.task_id ?? null,
      request.submitted_at,
      JSON.stringify(request),
    ],
  );
}

/** Stores it, and puts it and its files in the outbox. */
export async function queueSubmission(
  sql: Sql,
  submission: Outgoing,
): Promise<void> {
  const { id, request, templateName } = submission;
  await saveOwnSubmission(sql, { ...submission, state: "queued" });
  await enqueue(sql, submissionKind, {
    refId: `${id}/${request.revision}/${request.submitted_at}`,
    ownerId: id,
    title: templateName,
    payload: submission,
    mediaIds: request.media.map((media) => media.id),
  });
}

export async function saveReview(
  sql: Sql,
  review: Pick<Standing, "id" | "revision" | "state" | "review_comment">,
): Promise<void> {
  await sql.run(
    "update submissions set state = ?, review_comment = ? where id = ? and revision = ?",
    [review.state, review.review_comment, review.id, review.revision],
  );
}

export async function forgetOwnSubmission(
  sql: Sql,
  id: string,
  revision: number,
): Promise<void> {
  await sql.run("delete from submissions where id = ? and revision = ?", [
    id,
    revision,
  ]);
}
