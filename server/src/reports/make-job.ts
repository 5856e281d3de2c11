import { HOUR_SECONDS } from "@fieldwork/core/calendar";
import { sql, type UpdateObject } from "kysely";
import { findOrg, type Org } from "../db/org";
import type { Tables } from "../db/tables";
import { notFound, Problem } from "../http/problem";
import { CapExceeded } from "../isolate/isolate";
import type { Job } from "../jobs/queue";
import type { Parts } from "../parts";
import { openModel } from "./model/model";
import { announceReport, findReportRow } from "./queries";
import type { ReportOrder, ReportRow } from "./tables";
import { writeReport } from "./write";

const MAX_ATTEMPTS = 5;
const MAX_QUICK_SUBMISSIONS = 25;
const PROGRESS_EVERY_MS = 1_000;
/** What is left of the bar stands for finishing the file. */
const READING_SHARE = 0.9;

type Ticket = { orgId: string; reportId: string };

function queue(name: string, concurrency: number): Job<Ticket> {
  return {
    name,
    concurrency,
    options: {
      // A job whose process was killed is handed on once its heartbeat stops.
      heartbeatSeconds: 10,
      expireInSeconds: 2 * HOUR_SECONDS,
      // The report counts its own attempts. Runs that cannot reach it cost none.
      retryLimit: 4 * MAX_ATTEMPTS,
    },
    run: makeReport,
  };
}

// Separate queues, so that quick work never waits behind a long document.
const smallReportJob = queue("small-report", 2);
const tableReportJob = queue("table-report", 1);
const longReportJob = queue("long-report", 1);

export const MAKE_REPORT_JOBS = [smallReportJob, tableReportJob, longReportJob];

export function jobFor({ format, submission_count }: ReportOrder): Job<Ticket> {
  if (submission_count <= MAX_QUICK_SUBMISSIONS) return smallReportJob;
  return format === "csv" || format === "xlsx" ? tableReportJob : longReportJob;
}

async function makeReport(
  parts: Parts,
  { orgId, reportId }: Ticket,
): Promise<void> {
  const org = await findOrg(parts, orgId);
  if (!org) return;
  const report = await changePending(org, reportId, {
    attempts: sql`attempts + 1`,
    progress: 0,
  });
  if (!report) return;

  try {
    if (report.attempts > MAX_ATTEMPTS)
      throw new Problem(
        "server_error",
        "The server could not make this report. Try again.",
      );
    await storeFile(parts, org, report);
  } catch (error) {
    const failure = lastingFailure(error);
    if (!failure) throw error;
    await changePending(org, reportId, { state: "failed", failure });
  }
}

async function storeFile(
  parts: Parts,
  org: Org,
  report: ReportRow,
): Promise<void> {
  const { mediaStore } = parts;
  const model = await openModel(
    parts,
    org,
    report,
    progressKeeper(org, report.id),
  );
  await mediaStore.write(report.file_key, writeReport(model));

  const ready = await changePending(org, report.id, {
    state: "ready",
    progress: 1,
    submission_count: model.submissionIds.length,
    bytes: await mediaStore.size(report.file_key),
  });
  const wasDeleted = !ready && !(await findReportRow(org, report.id));
  if (wasDeleted) await mediaStore.remove(report.file_key);
}

/** Also stops the work on a report that was deleted meanwhile. */
function progressKeeper(
  org: Org,
  reportId: string,
): (share: number) => Promise<void> {
  let keptAt = performance.now();
  return async (share) => {
    if (performance.now() - keptAt < PROGRESS_EVERY_MS) return;
    keptAt = performance.now();
    const progress = share * READING_SHARE;
    if (!(await changePending(org, reportId, { progress })))
      throw notFound("report");
  };
}

/** What to tell the user, if trying again would not help. */
function lastingFailure(error: unknown): string | undefined {
  if (error instanceof CapExceeded)
    return "This report is too large to make. Narrow the filter, choose fewer fields or use CSV.";
  return error instanceof Problem ? error.message : undefined;
}

/** Undefined if the report is finished or deleted. */
async function changePending(
  org: Org,
  reportId: string,
  change: UpdateObject<Tables, "reports">,
): Promise<ReportRow | undefined> {
  const report = await org.db
    .updateTable("reports")
    .set(change)
    .where("id", "=", reportId)
    .where("state", "=", "pending")
    .returningAll()
    .executeTakeFirst();
  if (report) announceReport(org, reportId);
  return report;
}
