import { instant, type Page, type PageQuery } from "@fieldwork/core/api/common";
import type { Report } from "@fieldwork/core/api/reports";
import { dateIn } from "@fieldwork/core/calendar";
import type { SelectQueryBuilder } from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import type { MemberEnv } from "../http/env";
import { pageByColumn } from "../http/paging";
import { notFound } from "../http/problem";
import { fileLink } from "./links";
import type { ReportOrder, ReportRow } from "./tables";

/** Even at four bytes each, these fit a file system's 255. */
const MAX_FILE_TITLE_CHARACTERS = 56;

export type Caller = MemberEnv["Variables"];

type AuthoredRow = ReportRow & { author_name: string };

function reports(
  org: Org,
): SelectQueryBuilder<Tables, "reports" | "members", AuthoredRow> {
  return org.db
    .selectFrom("reports")
    .innerJoin("members", "members.id", "reports.created_by")
    .selectAll("reports")
    .select("members.display_name as author_name");
}

export function findReportRow(
  org: Org,
  reportId: string,
): Promise<AuthoredRow | undefined> {
  return reports(org).where("reports.id", "=", reportId).executeTakeFirst();
}

export async function getReportRow(
  org: Org,
  reportId: string,
): Promise<AuthoredRow> {
  const row = await findReportRow(org, reportId);
  if (!row) throw notFound("report");
  return row;
}

export async function getReport(
  caller: Caller,
  reportId: string,
): Promise<Report> {
  return shown(caller, await getReportRow(caller.org, reportId));
}

export async function listReports(
  caller: Caller,
  request: PageQuery,
): Promise<Page<Report>> {
  const page = await pageByColumn(reports(caller.org), request, {
    table: "reports",
    column: "created_at",
    schema: instant,
    direction: "desc",
  });
  const items = await Promise.all(page.items.map((row) => shown(caller, row)));
  return { ...page, items };
}

async function shown(
  { parts, org, member }: Caller,
  { attempts, ...row }: AuthoredRow,
): Promise<Report> {
  const claims = { org_id: org.id, id: row.id, member_id: member.id };
  return {
    ...row,
    file_name: fileNameOf(org, row),
    url: row.state === "ready" ? await fileLink(parts, claims) : null,
  };
}

/** Such as "Site-check-2027-03-01.pdf": safe in a path, a link and a header. */
export function fileNameOf(
  org: Org,
  { title, created_at, format }: ReportOrder,
): string {
  const start = [...title].slice(0, MAX_FILE_TITLE_CHARACTERS).join("");
  const words = start.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Report"];
  return `${words.join("-")}-${dateIn(created_at, org.time_zone)}.${format}`;
}

export function announceReport(org: Org, reportId: string): void {
  org.announce({ entity: "report", id: reportId, roles: ["supervisor"] });
}
