import type { SubmissionSummary } from "@fieldwork/core/api/submissions";
import { counted } from "@fieldwork/core/wording";
import { SUBMISSION_STATE_NAMES } from "@fieldwork/core/workflow/submission";
import type { Sql } from "../../device/storage";
import { listUnsentByOwner } from "../../store/outbox";
import {
  listOwnSubmissions,
  type OwnSubmissionSummary,
} from "../../store/submissions";
import type { IconName } from "../../ui/icon";
import type { StampProps } from "../../ui/stamp";
import { STATE_LOOKS } from "../submissions/submission-look";

export type SentRow = Pick<
  OwnSubmissionSummary,
  "id" | "templateName" | "submittedAt" | "reviewComment"
> & {
  state: OwnSubmissionSummary["state"] | "failed";
  filesToSend: number;
  siteName?: string | null;
};

export const SENT_LOOKS: Record<
  SentRow["state"],
  StampProps & { icon: IconName }
> = {
  queued: { label: "Queued", tone: "caution", icon: "tray-arrow-up" },
  failed: { label: "Failed", tone: "stop", icon: "alert" },
  synced: { label: SUBMISSION_STATE_NAMES.synced, ...STATE_LOOKS.synced },
  returned: { label: SUBMISSION_STATE_NAMES.returned, ...STATE_LOOKS.returned },
  approved: { label: SUBMISSION_STATE_NAMES.approved, ...STATE_LOOKS.approved },
};

export function stampsOf({ state, filesToSend }: SentRow): StampProps[] {
  if (filesToSend === 0) return [SENT_LOOKS[state]];
  const label = `${counted(filesToSend, "file")} to send`;
  return [SENT_LOOKS[state], { label, tone: "caution" }];
}

export async function listSentRows(sql: Sql): Promise<SentRow[]> {
  const unsent = new Map(
    (await listUnsentByOwner(sql)).map((work) => [work.ownerId, work]),
  );
  return (await listOwnSubmissions(sql)).map((own) => ({
    ...own,
    state: unsent.get(own.id)?.refused ? "failed" : own.state,
    filesToSend: unsent.get(own.id)?.files ?? 0,
  }));
}

/** What only the server has joins the phone's own rows, last submitted first. */
export function withServerRows(
  kept: SentRow[],
  onServer: SubmissionSummary[],
): SentRow[] {
  const rows = new Map<string, SentRow>();
  for (const { id, state, ...summary } of onServer) {
    rows.set(id, {
      id,
      state,
      templateName: summary.template_name,
      submittedAt: summary.submitted_at,
      reviewComment: summary.review_comment,
      siteName: summary.site_name,
      filesToSend: 0,
    });
  }
  for (const row of kept) rows.set(row.id, { ...rows.get(row.id), ...row });
  return [...rows.values()].sort(
    (a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt),
  );
}
