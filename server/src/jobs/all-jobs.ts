import { sweepSignInsJob } from "../accounts/sweep-job";
import { mailJob } from "../mail/mail-job";
import { sweepUploadsJob } from "../media/sweep-job";
import { sendDigestsJob } from "../notices/digest-job";
import { sendNoticesJob } from "../notices/send-job";
import { mailReportJob } from "../reports/mail";
import { MAKE_REPORT_JOBS } from "../reports/make-job";
import { planSchedulesJob } from "../schedules/plan-job";
import type { Job } from "./queue";

export const ALL_JOBS: Job<never>[] = [
  mailJob,
  mailReportJob,
  ...MAKE_REPORT_JOBS,
  planSchedulesJob,
  sendDigestsJob,
  sendNoticesJob,
  sweepSignInsJob,
  sweepUploadsJob,
];
