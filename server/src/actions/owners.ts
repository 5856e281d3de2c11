import type { Org } from "../db/org";
import { fieldProblem, notFound } from "../http/problem";

/** The names of those of `ids` who are members, active or not. */
export async function namesOf(
  org: Org,
  ids: string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const members = await org.db
    .selectFrom("members")
    .select(["id", "display_name"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
    .execute();
  return new Map(members.map((member) => [member.id, member.display_name]));
}

/** Any active member can own an action, whatever their roles. */
export async function requireActiveOwner(org: Org, id: string): Promise<void> {
  const member = await org.db
    .selectFrom("members")
    .select(["display_name", "active"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("member"));
  if (!member.active) {
    throw fieldProblem(
      "broken_rule",
      "owner_id",
      `${member.display_name} is deactivated. Choose someone else.`,
    );
  }
}
