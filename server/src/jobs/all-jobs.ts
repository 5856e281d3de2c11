import { sweepSignInsJob } from "../accounts/sweep-job";
import { mailJob } from "../mail/mail-job";
import { planSchedulesJob } from "../schedules/plan-job";
import type { Job } from "./queue";

export const ALL_JOBS: Job<never>[] = [
  mailJob,
  planSchedulesJob,
  sweepSignInsJob,
];
