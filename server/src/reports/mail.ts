import { buffer } from "node:stream/consumers";
import {
  MAX_ATTACHMENT_BYTES,
  REPORT_LINK_DAYS,
  REPORT_MIMES,
  type ReportMailRequest,
} from "@fieldwork/core/api/reports";
import { DAY_SECONDS } from "@fieldwork/core/calendar";
import { bytesText } from "@fieldwork/core/wording";
import { findOrg, type Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import type { Job } from "../jobs/queue";
import { MAIL_RETRIES } from "../mail/mail-job";
import type { Mail } from "../mail/mailer";
import type { Parts } from "../parts";
import { spend, type RateLimit } from "../rate-limit";
import { fileLink, LONG_LINK_SECONDS } from "./links";
import {
  fileNameOf,
  findReportRow,
  getReportRow,
  type Caller,
} from "./queries";
import type { ReportRow } from "./tables";

const MAILS_A_DAY = 200;

const MAILS_BY_MEMBER: RateLimit = {
  name: "report-mails",
  allowed: MAILS_A_DAY,
  perSeconds: DAY_SECONDS,
  refusal: `You can e-mail reports to ${MAILS_A_DAY} addresses a day. Share this one from your phone, or try tomorrow.`,
};

type Delivery = {
  orgId: string;
  reportId: string;
  sender: { id: string; name: string; email: string };
  to: string;
  message: string;
};

/** One job for each address, so that a refused one neither holds up nor repeats the others. */
export const mailReportJob: Job<Delivery> = {
  name: "mail-report",
  options: MAIL_RETRIES,
  run: deliver,
};

export async function mailReport(
  { parts, org, member }: Caller,
  reportId: string,
  { to, message }: ReportMailRequest,
): Promise<void> {
  const report = await getReportRow(org, reportId);
  if (report.state !== "ready")
    throw new Problem("conflict", "Only a report that is ready can be sent.");

  const addresses = new Set(to);
  await spend(parts, MAILS_BY_MEMBER, member.id, addresses.size);

  const sender = {
    id: member.id,
    name: member.display_name,
    email: member.email,
  };
  await org.transaction(async (org) => {
    for (const to of addresses)
      await org.enqueue(mailReportJob, {
        orgId: org.id,
        reportId,
        sender,
        to,
        message,
      });
  });
}

async function deliver(
  parts: Parts,
  { orgId, reportId, sender, to, message }: Delivery,
): Promise<void> {
  const org = await findOrg(parts, orgId);
  const report = org && (await findReportRow(org, reportId));
  if (!org || !report) return;

  const { text, attachments } = await enclosure(parts, org, report, sender.id);
  const paragraphs = [
    `${sender.name} (${sender.email}) of ${org.name} sent you a report.`,
    message,
    `${report.title}\n${report.filter_text}`,
    text,
  ];
  await parts.mailer.send({
    to,
    replyTo: sender.email,
    subject: `${report.title}, from ${org.name}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
    attachments,
  });
}

/** Mail servers refuse large attachments, so a large report goes as a link. */
async function enclosure(
  parts: Parts,
  org: Org,
  report: ReportRow,
  senderId: string,
): Promise<Pick<Mail, "text" | "attachments">> {
  const bytes = report.bytes ?? 0;
  if (bytes > MAX_ATTACHMENT_BYTES) {
    const claims = { org_id: org.id, id: report.id, member_id: senderId };
    const link = await fileLink(parts, claims, LONG_LINK_SECONDS);
    return {
      text: `Download it (${bytesText(bytes)}) within ${REPORT_LINK_DAYS} days:\n${link}`,
    };
  }

  const file = await parts.mediaStore.read(report.file_key);
  if (!file) throw notFound("file");
  const attachment = {
    filename: fileNameOf(org, report),
    content: await buffer(file),
    contentType: REPORT_MIMES[report.format],
  };
  return { text: "The report is attached.", attachments: [attachment] };
}
