import { timingSafeEqual } from "node:crypto";
import { VIEW_LINK_SECONDS } from "@fieldwork/core/api/media";
import { REPORT_LINK_DAYS } from "@fieldwork/core/api/reports";
import { DAY_SECONDS } from "@fieldwork/core/calendar";
import { z } from "zod";
import type { TokenKind } from "../accounts/tokens";
import { findOrg, type Org } from "../db/org";
import { Problem } from "../http/problem";
import type { Parts } from "../parts";

export const LONG_LINK_SECONDS = REPORT_LINK_DAYS * DAY_SECONDS;

/** 128 bits, in hex. */
const SEAL_CHARACTERS = 32;

/** `member_id` is whoever was given the link, or mailed it. */
type FileClaims = { org_id: string; id: string; member_id: string };

const FILE_TOKEN: TokenKind<FileClaims> = {
  audience: "report",
  lifeSeconds: VIEW_LINK_SECONDS,
  claims: z.object({
    org_id: z.string(),
    id: z.string(),
    member_id: z.string(),
  }),
};

/** A link to the report's own file. */
export async function fileLink(
  { tokens, settings }: Parts,
  claims: FileClaims,
  lifeSeconds = FILE_TOKEN.lifeSeconds,
): Promise<string> {
  const token = await tokens.sign({ ...FILE_TOKEN, lifeSeconds }, claims);
  return `${settings.PUBLIC_URL}/reports/${claims.id}/file?token=${token}`;
}

/** Gives the report's organization if the link holds. */
export async function openFileLink(
  parts: Parts,
  reportId: string,
  token: string,
): Promise<Org> {
  const claims = await parts.tokens.verify(FILE_TOKEN, token);
  if (claims?.id !== reportId) throw deadLink();
  return orgOfActiveMember(parts, claims.org_id, claims.member_id);
}

// Not a JWT: a report can hold many thousands of these, and a spreadsheet
// opens only short links. The report's row says whether one still holds.
function sealOf(parts: Parts, reportId: string, mediaId: string): string {
  return parts.tokens
    .keyedHash(`report ${reportId} shows ${mediaId}`)
    .slice(0, SEAL_CHARACTERS);
}

/** A link, inside a report, to one photo, video or recording. */
export function mediaLink(
  parts: Parts,
  reportId: string,
  mediaId: string,
): string {
  const seal = sealOf(parts, reportId, mediaId);
  return `${parts.settings.PUBLIC_URL}/reports/${reportId}/media/${mediaId}?token=${seal}`;
}

/** Gives the report's organization if the link holds. */
export async function openMediaLink(
  parts: Parts,
  reportId: string,
  mediaId: string,
  token: string,
): Promise<Org> {
  const seal = Buffer.from(sealOf(parts, reportId, mediaId));
  const given = Buffer.from(token);
  if (given.length !== seal.length || !timingSafeEqual(given, seal))
    throw deadLink();

  const oldest = new Date(parts.now().getTime() - LONG_LINK_SECONDS * 1000);
  const report = await parts.db
    .selectFrom("reports")
    .select(["org_id", "created_by"])
    .where("id", "=", reportId)
    .where("created_at", ">", oldest.toISOString())
    .executeTakeFirstOrThrow(() => deadLink());
  return orgOfActiveMember(parts, report.org_id, report.created_by);
}

async function orgOfActiveMember(
  parts: Parts,
  orgId: string,
  memberId: string,
): Promise<Org> {
  const org = await findOrg(parts, orgId);
  const member = await org?.db
    .selectFrom("members")
    .select("active")
    .where("id", "=", memberId)
    .executeTakeFirst();
  if (!org || !member?.active) throw deadLink();
  return org;
}

function deadLink(): Problem {
  return new Problem(
    "unauthorized",
    "This link is wrong or has expired. Ask whoever sent the report for a new one.",
  );
}
