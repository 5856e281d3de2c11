/** A submission's states on the server. Before that, it is a draft or queued on a phone. */
export const SUBMISSION_STATES = ["synced", "approved", "returned"] as const;
export type SubmissionState = (typeof SUBMISSION_STATES)[number];

export const SUBMISSION_STATE_NAMES: Record<SubmissionState, string> = {
  synced: "To review",
  approved: "Approved",
  returned: "Returned",
};

type SubmissionStep = "approve" | "return" | "resubmit";

const STEPS_FROM: Record<SubmissionState, SubmissionStep[]> = {
  synced: ["approve", "return"],
  // A returned record can be approved as it stands, as when its author has left.
  returned: ["approve", "resubmit"],
  approved: [],
};

export function submissionAllows(
  state: SubmissionState,
  step: SubmissionStep,
): boolean {
  return STEPS_FROM[state].includes(step);
}

export const FLAGS = [
  "manual",
  "low_accuracy",
  "mocked_location",
  "clock_skew",
  "task_changed",
  "template_archived",
  "media_missing",
] as const;
export type Flag = (typeof FLAGS)[number];

/** What each flag tells a reader of the record. */
export const FLAG_TEXTS: Record<Flag, string> = {
  manual: "The location was entered manually.",
  low_accuracy: "The GPS reading has low accuracy.",
  mocked_location: "The phone reported a simulated location.",
  clock_skew:
    "The phone's clock was wrong, so this is filed under the day it arrived.",
  task_changed:
    "Its task was cancelled, reassigned or already done when this arrived.",
  template_archived: "The form had been archived when this arrived.",
  media_missing: "It was approved before all its files had arrived.",
};
