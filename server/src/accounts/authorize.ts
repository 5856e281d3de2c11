import type { Member, Organization } from "@fieldwork/core/api/accounts";
import { hasRole, type Role } from "@fieldwork/core/workflow/roles";
import type { MiddlewareHandler } from "hono";
import { createMiddleware } from "hono/factory";
import { batched } from "../db/batched";
import { openOrg } from "../db/org";
import type { MemberEnv } from "../http/env";
import { Problem } from "../http/problem";
import type { Parts } from "../parts";
import { ACCESS_TOKEN } from "./tokens";

type Membership = { member: Member; organization: Organization };

type MembershipRow = Member & Omit<Organization, "id">;

export function accountInactive(): Problem {
  return new Problem("account_inactive", "Account inactive");
}

const activeMembers = batched((pool, memberIds: string[]) =>
  pool.query<MembershipRow>({
    name: "active-members",
    // The subquery hides how many there are, so that one plan serves every call.
    text: `
      select m.id, m.org_id, m.auth_subject, m.email, m.display_name, m.roles, m.active,
             o.name, o.time_zone, o.created_at
      from members m join organizations o on o.id = m.org_id
      where m.id = any(array(select unnest($1::uuid[]))) and m.active`,
    values: [memberIds],
  }),
);

/** Runs on every request, so that a change of roles or a deactivation holds at once. */
export async function activeMembership(
  parts: Parts,
  orgId: string,
  memberId: string,
): Promise<Membership> {
  const { rows } = await activeMembers(parts.pool, memberId);
  const row = rows.find(
    ({ org_id, id }) => org_id === orgId && id === memberId,
  );
  if (!row) throw accountInactive();

  const { name, time_zone, created_at, ...member } = row;
  return { member, organization: { id: orgId, name, time_zone, created_at } };
}

export const requireMember = createMiddleware<MemberEnv>(async (c, next) => {
  const token = c.req.header("authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  const claims =
    token && (await c.var.parts.tokens.verify(ACCESS_TOKEN, token));
  if (!claims) throw new Problem("unauthorized", "Sign in first.");

  const { member, organization } = await activeMembership(
    c.var.parts,
    claims.org_id,
    claims.sub,
  );
  c.set("member", member);
  c.set("org", openOrg(c.var.parts, organization));
  await next();
});

/** Lets in a member who has any of these roles. */
export function requireRole(...roles: Role[]): MiddlewareHandler<MemberEnv> {
  return async (c, next) => {
    if (!roles.some((role) => hasRole(c.var.member, role))) {
      throw new Problem(
        "forbidden",
        `This needs the ${roles.join(" or ")} role.`,
      );
    }
    await next();
  };
}
