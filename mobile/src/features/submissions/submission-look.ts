import type { SubmissionSummary } from "@fieldwork/core/api/submissions";
import { counted } from "@fieldwork/core/wording";
import {
  SUBMISSION_STATE_NAMES,
  type SubmissionState,
} from "@fieldwork/core/workflow/submission";
import type { StampProps } from "../../ui/stamp";
import type { Band } from "../../ui/tag";

export const STATE_LOOKS: Record<SubmissionState, Band> = {
  synced: { icon: "inbox-arrow-down", tone: "info" },
  approved: { icon: "check-decagram", tone: "go" },
  returned: { icon: "undo-variant", tone: "stop" },
};

/** Its state, then its findings if it has any. */
export function resultStamps({
  state,
  findings_count,
}: SubmissionSummary): StampProps[] {
  const stamps: StampProps[] = [
    { label: SUBMISSION_STATE_NAMES[state], tone: STATE_LOOKS[state].tone },
  ];
  if (findings_count > 0)
    stamps.push({ label: counted(findings_count, "finding"), tone: "stop" });
  return stamps;
}

export function warningStamps({
  flags,
  media_received,
  media_declared,
}: SubmissionSummary): StampProps[] {
  const stamps: StampProps[] = [];
  if (media_received < media_declared) {
    const label = `${media_received} of ${counted(media_declared, "file")}`;
    stamps.push({ label, tone: "caution" });
  }
  if (flags.length > 0) stamps.push({ label: "Flagged", tone: "caution" });
  return stamps;
}
