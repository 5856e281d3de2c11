import { randomUUID } from "node:crypto";
import type { ReportFilter, ReportRequest } from "@fieldwork/core/api/reports";
import { MAX_REPORT_SUBMISSIONS } from "@fieldwork/core/limits";
import { SUBMISSION_STATE_NAMES } from "@fieldwork/core/workflow/submission";
import { dayText } from "@fieldwork/core/formula/calendar";
import { dotted } from "@fieldwork/core/wording";
import type { Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import { AUTHOR_NAME, SITE_NAME } from "../submissions/queries";
import { questionnaireOf } from "./model/questions";
import { selectedSubmissions, type Selection } from "./model/submissions";
import { momentText } from "./model/wording";
import type { ReportOrder } from "./tables";

/** Checks a request against the organization's data, and settles what the report will be. */
export async function orderReport(
  org: Org,
  request: ReportRequest,
  now: Date,
): Promise<ReportOrder> {
  await questionnaireOf(org, request.template_id, request.fields);
  const template = await org.db
    .selectFrom("templates")
    .select("name")
    .where("id", "=", request.template_id)
    .executeTakeFirstOrThrow();

  const id = randomUUID();
  return {
    ...request,
    id,
    org_id: org.id,
    created_at: now.toISOString(),
    template_name: template.name,
    title: request.title || template.name,
    filter_text: request.filter.submission_id
      ? await submissionText(org, request)
      : await filterText(org, request.filter),
    submission_count: await countWithinLimit(org, request),
    file_key: `reports/${org.id}/${id}.${request.format}`,
  };
}

async function countWithinLimit(
  org: Org,
  selection: Selection,
): Promise<number> {
  const enough = selectedSubmissions(org, selection)
    .select("org_id")
    .limit(MAX_REPORT_SUBMISSIONS + 1);
  const { count } = await org.db
    .selectFrom(enough.as("enough"))
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  if (count <= MAX_REPORT_SUBMISSIONS) return count;

  throw new Problem(
    "too_many_submissions",
    `A report holds at most ${MAX_REPORT_SUBMISSIONS.toLocaleString("en")} submissions. Narrow the filter, for example to fewer days.`,
  );
}

async function submissionText(org: Org, selection: Selection): Promise<string> {
  const { site, filed_at, author } = await selectedSubmissions(org, selection)
    .select([SITE_NAME.as("site"), "filed_at", AUTHOR_NAME.as("author")])
    .executeTakeFirstOrThrow(() => notFound("submission"));
  return dotted(site, momentText(filed_at, org.time_zone), author);
}

async function filterText(org: Org, filter: ReportFilter): Promise<string> {
  const parts = [periodText(filter)];
  if (filter.site_id) {
    const site = await org.db
      .selectFrom("sites")
      .select("name")
      .where("id", "=", filter.site_id)
      .executeTakeFirstOrThrow(() => notFound("site"));
    parts.push(site.name);
  }
  if (filter.author_id) {
    const author = await org.db
      .selectFrom("members")
      .select("display_name")
      .where("id", "=", filter.author_id)
      .executeTakeFirstOrThrow(() => notFound("member"));
    parts.push(`By ${author.display_name}`);
  }
  if (filter.state) parts.push(SUBMISSION_STATE_NAMES[filter.state]);
  return dotted(...parts);
}

function periodText({ from, to }: ReportFilter): string {
  if (!from) return to ? `Until ${dayText(to)}` : "All dates";
  if (!to) return `From ${dayText(from)}`;
  return from === to ? dayText(from) : `${dayText(from)} to ${dayText(to)}`;
}
