import type {
  Colleague,
  Member,
  MemberChange,
} from "@fieldwork/core/api/accounts";
import type { Page, PageQuery } from "@fieldwork/core/api/common";
import { hasRole, ROLES } from "@fieldwork/core/workflow/roles";
import { sql } from "kysely";
import { violates } from "../db/constraint";
import type { Org } from "../db/org";
import { pageById } from "../http/paging";
import { notFound, Problem } from "../http/problem";

const COLLEAGUE_COLUMNS = [
  "id",
  "org_id",
  "display_name",
  "roles",
  "active",
] as const;
const PRIVATE_COLUMNS = ["email", "auth_subject"] as const;

const IS_ACTIVE_ADMIN = sql<boolean>`active and 'admin' = any(roles)`;

export function listMembers(
  org: Org,
  reader: Member,
  page: PageQuery,
): Promise<Page<Colleague>> {
  const query = org.db
    .selectFrom("members")
    .select(COLLEAGUE_COLUMNS)
    .$if(hasRole(reader, "admin"), (admin) => admin.select(PRIVATE_COLUMNS));
  return pageById(query, page, "members");
}

export function changeMember(
  org: Org,
  admin: Member,
  memberId: string,
  change: MemberChange,
): Promise<Member> {
  return org.transaction(async (org) => {
    await lockTeam(org, admin);
    const member = await org.db
      .updateTable("members")
      .set((eb) => ({
        roles: change.roles,
        active: change.active ?? eb.ref("active"),
      }))
      .where("id", "=", memberId)
      .returning([...COLLEAGUE_COLUMNS, ...PRIVATE_COLUMNS])
      .executeTakeFirstOrThrow(() => notFound("member"))
      .catch(explainSecondMembership);
    await requireAnActiveAdmin(org);
    if (change.active !== undefined) await dropInvitationOf(org, member);

    org.announce({ entity: "member", id: memberId, roles: ROLES });
    return member;
  });
}

/** An invitation left open would let a member back in after a deactivation. */
async function dropInvitationOf(org: Org, { email }: Member): Promise<void> {
  const dropped = await org.db
    .deleteFrom("invitations")
    .where("email", "=", email)
    .returning("id")
    .executeTakeFirst();
  if (dropped)
    org.announce({ entity: "invitation", id: dropped.id, roles: ["admin"] });
}

/** For a lost phone. An access token that it holds lasts out its 15 minutes. */
export async function signOutEverywhere(
  org: Org,
  memberId: string,
): Promise<void> {
  await org.transaction(async (org) => {
    // Waits for a renewal under way, whose new token would otherwise be missed.
    await org.db
      .selectFrom("members")
      .select("id")
      .where("id", "=", memberId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound("member"));
    await org.db
      .deleteFrom("refresh_tokens")
      .where("member_id", "=", memberId)
      .execute();
  });
}

/** One change to a team at a time, or two admins could demote each other. */
export async function lockTeam(org: Org, admin: Member): Promise<void> {
  await org.db
    .selectFrom("organizations")
    .select("id")
    .forNoKeyUpdate()
    .execute();
  await requireStillAdmin(org, admin);
}

/** Keeps the team as it is until the commit. Any number of requests can hold it at once. */
export async function holdTeam(org: Org, admin: Member): Promise<void> {
  await org.db.selectFrom("organizations").select("id").forShare().execute();
  await requireStillAdmin(org, admin);
}

/** They may have lost the role while their request was on its way. */
async function requireStillAdmin(org: Org, admin: Member): Promise<void> {
  await org.db
    .selectFrom("members")
    .select("id")
    .where("id", "=", admin.id)
    .where(IS_ACTIVE_ADMIN)
    .executeTakeFirstOrThrow(
      () => new Problem("forbidden", "You are no longer an admin."),
    );
}

async function requireAnActiveAdmin(org: Org): Promise<void> {
  const admin = await org.db
    .selectFrom("members")
    .select("id")
    .where(IS_ACTIVE_ADMIN)
    .executeTakeFirst();
  if (!admin) {
    throw new Problem(
      "last_admin",
      "An organization needs an active admin. Make someone else an admin first.",
    );
  }
}

export function explainSecondMembership(error: unknown): never {
  if (violates(error, "one_active_membership")) {
    throw new Problem(
      "already_member",
      "This e-mail address is already active in an organization.",
    );
  }
  throw error;
}
