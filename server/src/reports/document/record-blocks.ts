import { positionText } from "@fieldwork/core/form/answer-text";
import { shortScoreText } from "@fieldwork/core/form/scoring";
import { counted, durationText, dotted } from "@fieldwork/core/wording";
import {
  FLAG_TEXTS,
  SUBMISSION_STATE_NAMES,
  type SubmissionState,
} from "@fieldwork/core/workflow/submission";
import type { FollowUp } from "../model/follow-ups";
import type { ReportModel } from "../model/model";
import type { ReportedSubmission } from "../model/submissions";
import { momentText } from "../model/wording";
import type { Tone } from "../palette";
import type { Block, Fact, Stamp } from "./blocks";
import { scoreTone } from "./figures";

const STATE_TONES: Record<SubmissionState, Tone> = {
  synced: "caution",
  approved: "go",
  returned: "stop",
};

/** Enough of an id to find its row in a spreadsheet. */
const REFERENCE_CHARACTERS = 8;

export function bannerBlock(
  { org, submissionIds }: ReportModel,
  submission: ReportedSubmission,
  number: number,
): Block {
  const { site_name, filed_at, score, findings_count, state } = submission;
  const stamps: Stamp[] = [];
  if (score)
    stamps.push({
      label: `Score ${shortScoreText(score)}`,
      tone: scoreTone(score),
    });
  if (findings_count > 0)
    stamps.push({ label: counted(findings_count, "finding"), tone: "stop" });
  stamps.push({
    label: SUBMISSION_STATE_NAMES[state],
    tone: STATE_TONES[state],
  });
  return {
    kind: "banner",
    title: dotted(site_name, momentText(filed_at, org.time_zone)),
    subtitle: `Submission ${number} of ${submissionIds.length}`,
    stamps,
  };
}

/** Who, when and where, the review, and whatever a reader should weigh. */
export function recordBlocks(
  { org }: ReportModel,
  submission: ReportedSubmission,
  { approval }: FollowUp,
): Block[] {
  const { id, version, state, review_comment, flags } = submission;
  const facts: Fact[] = [
    { label: "Submitted by", value: submission.author_name },
    {
      label: "Submitted",
      value: momentText(submission.filed_at, org.time_zone),
    },
    { label: "Time spent", value: durationText(submission.duration_s) },
    { label: "Place", value: placeText(submission) },
    {
      label: "Review",
      value: approval
        ? `Approved by ${approval.actor_name}\n${momentText(approval.at, org.time_zone)}`
        : SUBMISSION_STATE_NAMES[state],
    },
    {
      label: "Reference",
      value: dotted(
        id.slice(0, REFERENCE_CHARACTERS),
        `Form version ${version}`,
      ),
    },
  ];

  const notices = flags.map((flag) => FLAG_TEXTS[flag]);
  if (review_comment) notices.unshift(`Returned: ${review_comment}`);
  return [
    { kind: "facts", facts: facts.filter(({ value }) => value !== "") },
    ...notices.map((text): Block => ({ kind: "notice", text })),
  ];
}

function placeText({ address, gps_lat, gps_lng }: ReportedSubmission): string {
  const coordinates = positionText({
    lat: gps_lat ?? undefined,
    lng: gps_lng ?? undefined,
  });
  return [address, coordinates].filter(Boolean).join("\n");
}
