import type {
  Member,
  Organization,
  OrganizationChange,
} from "@fieldwork/core/api/accounts";
import { ROLES } from "@fieldwork/core/workflow/roles";
import { sql } from "kysely";
import type { Db } from "../db/connection";
import type { Org } from "../db/org";
import { fieldProblem, Problem } from "../http/problem";
import { lockTeam } from "./members";

/** The zone's proper spelling, if both PostgreSQL and JavaScript can compute with it. */
export async function knownTimeZone(db: Db, typed: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where lower(name) = lower(${typed})`.execute(
    db,
  );
  const zone = rows[0]?.name;
  if (zone !== undefined && isKnownToIntl(zone)) return zone;

  throw fieldProblem(
    "broken_rule",
    "time_zone",
    "Name a time zone, such as Europe/Rome.",
  );
}

function isKnownToIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export async function changeOrganization(
  org: Org,
  change: OrganizationChange,
): Promise<Organization> {
  const timeZone = await knownTimeZone(
    org.db,
    change.time_zone ?? org.time_zone,
  );
  const organization = await org.db
    .updateTable("organizations")
    .set({ name: change.name, time_zone: timeZone })
    .returningAll()
    .executeTakeFirstOrThrow();
  org.announce({ entity: "organization", id: org.id, roles: ROLES });
  return organization;
}

/** For someone who founded an organization when they meant to join one. */
export function leaveOrganization(org: Org, member: Member): Promise<void> {
  return org.transaction(async (org) => {
    await lockTeam(org, member);
    // First, so that an invitation accepted just now shows up as a member below.
    await org.db.deleteFrom("invitations").execute();
    const colleague = await org.db
      .selectFrom("members")
      .select("id")
      .where("id", "!=", member.id)
      .executeTakeFirst();
    if (colleague) {
      throw new Problem(
        "conflict",
        "You can leave only an organization that has no other members.",
      );
    }

    await org.db
      .updateTable("members")
      .set({ active: false, left_at: sql`now()` })
      .where("id", "=", member.id)
      .execute();
    await org.db.deleteFrom("refresh_tokens").execute();
    org.announce({ entity: "member", id: member.id, roles: ROLES });
  });
}
