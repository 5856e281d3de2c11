import type { Report, ReportRequest } from "@fieldwork/core/api/reports";
import { notFound } from "../http/problem";
import { jobFor } from "./make-job";
import { orderReport } from "./order";
import { announceReport, getReport, type Caller } from "./queries";

export async function createReport(
  caller: Caller,
  request: ReportRequest,
): Promise<Report> {
  const { parts, org, member } = caller;
  const order = await orderReport(org, request, parts.now());

  return org.transaction(async (org) => {
    await org.db
      .insertInto("reports")
      .values({
        ...order,
        created_by: member.id,
        filter: JSON.stringify(order.filter),
      })
      .execute();
    await org.enqueue(jobFor(order), { orgId: org.id, reportId: order.id });
    announceReport(org, order.id);
    return getReport({ ...caller, org }, order.id);
  });
}

/** The row stays if the file cannot be removed, so that deleting can be tried again. */
export function deleteReport(
  { parts, org }: Caller,
  reportId: string,
): Promise<void> {
  return org.transaction(async (org) => {
    const { file_key } = await org.db
      .deleteFrom("reports")
      .where("id", "=", reportId)
      .returning("file_key")
      .executeTakeFirstOrThrow(() => notFound("report"));
    await parts.mediaStore.remove(file_key);
    announceReport(org, reportId);
  });
}
