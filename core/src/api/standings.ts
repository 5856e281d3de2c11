import { z } from "zod";
import { calendarDate, id } from "./common";
import { submissionSummary } from "./submissions";

/** For this long a phone keeps what it sent, and checks that the server still has it. */
export const SENT_KEPT_DAYS = 30;

/** How one of a member's own submissions stands on the server. */
export const standing = submissionSummary
  .pick({
    id: true,
    revision: true,
    state: true,
    review_comment: true,
    submitted_at: true,
    received_at: true,
  })
  .extend({ first_submitted_on: calendarDate, missing_media: z.array(id) });
export type Standing = z.infer<typeof standing>;
