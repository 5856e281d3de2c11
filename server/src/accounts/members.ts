import type {
  Colleague,
  Member,
  MemberChange,
} from "@fieldwork/core/api/accounts";
import { id, type Page, type PageQuery } from "@fieldwork/core/api/common";
import { hasRole, ROLES } from "@fieldwork/core/workflow/roles";
import { sql } from "kysely";
import pg from "pg";
import type { Org } from "../db/org";
import { readCursor, toPage } from "../http/paging";
import { notFound, Problem } from "../http/problem";

const COLLEAGUE_COLUMNS = [
  "id",
  "org_id",
  "display_name",
  "roles",
  "active",
] as const;
const PRIVATE_COLUMNS = ["email", "auth_subject"] as const;

export async function listMembers(
  org: Org,
  reader: Member,
  page: PageQuery,
): Promise<Page<Colleague>> {
  const after = readCursor(page, id);
  let query = org.db
    .selectFrom("members")
    .select(COLLEAGUE_COLUMNS)
    .$if(hasRole(reader, "admin"), (admin) => admin.select(PRIVATE_COLUMNS));
  if (after) query = query.where("id", ">", after);

  const rows = await query
    .orderBy("id")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page, (row) => row.id);
}

export function changeMember(
  org: Org,
  memberId: string,
  change: MemberChange,
): Promise<Member> {
  return org.transaction(async (org) => {
    await lockTeam(org);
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

    org.announce({ entity: "member", id: memberId, roles: ROLES });
    return member;
  });
}

/** One change to a team at a time, or two admins could demote each other. */
export async function lockTeam(org: Org): Promise<void> {
  await org.db
    .selectFrom("organizations")
    .select("id")
    .forNoKeyUpdate()
    .execute();
}

async function requireAnActiveAdmin(org: Org): Promise<void> {
  const admin = await org.db
    .selectFrom("members")
    .select("id")
    .where("active", "=", true)
    .where(sql<boolean>`'admin' = any(roles)`)
    .executeTakeFirst();
  if (!admin) {
    throw new Problem(
      "last_admin",
      "An organization needs an active admin. Make someone else an admin first.",
    );
  }
}

export function explainSecondMembership(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    error.constraint === "one_active_membership"
  ) {
    throw new Problem(
      "already_member",
      "This e-mail address is already active in an organization.",
    );
  }
  throw error;
}
