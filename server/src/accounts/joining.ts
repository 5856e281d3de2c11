import type {
  AcceptRequest,
  FoundingRequest,
  SignIn,
} from "@fieldwork/core/api/accounts";
import { ROLES } from "@fieldwork/core/workflow/roles";
import { v5 as uuidFromName } from "uuid";
import { notFound, Problem } from "../http/problem";
import type { Parts } from "../parts";
import { mayFound } from "./founder-domains";
import { explainSecondMembership } from "./members";
import { knownTimeZone } from "./organization";
import { signInMember } from "./sign-ins";
import { SIGNUP_TOKEN } from "./tokens";

async function provenEmail(parts: Parts, signupToken: string): Promise<string> {
  const claims = await parts.tokens.verify(SIGNUP_TOKEN, signupToken);
  if (!claims)
    throw new Problem(
      "unauthorized",
      "This took too long. Ask for a new code.",
    );
  return claims.email;
}

/** The founder gets every role, so that one person can try everything. */
export async function foundOrganization(
  parts: Parts,
  request: FoundingRequest,
): Promise<SignIn> {
  const email = await provenEmail(parts, request.signup_token);
  if (!mayFound(parts.settings, email))
    throw new Problem(
      "forbidden",
      "This address cannot start an organization here. Ask your team's admin to invite it.",
    );
  const timeZone = await knownTimeZone(parts.db, request.time_zone);

  const founder = await parts.db.transaction().execute(async (db) => {
    const organization = await db
      .insertInto("organizations")
      .values({ name: request.name, time_zone: timeZone })
      .returning("id")
      .executeTakeFirstOrThrow();
    return db
      .insertInto("members")
      .values({
        org_id: organization.id,
        email,
        display_name: request.display_name,
        roles: [...ROLES],
      })
      .returning(["id", "org_id"])
      .executeTakeFirstOrThrow()
      .catch(explainSecondMembership);
  });
  return signInMember(parts, founder);
}

export async function acceptInvitation(
  parts: Parts,
  id: string,
  request: AcceptRequest,
): Promise<SignIn> {
  const email = await provenEmail(parts, request.signup_token);

  const member = await parts.db.transaction().execute(async (db) => {
    const invitation = await db
      .deleteFrom("invitations")
      .where("id", "=", id)
      .where("email", "=", email)
      .returning(["org_id", "roles"])
      .executeTakeFirstOrThrow(() => notFound("invitation"));

    // A former member gets the same record back, and with it their past work.
    const joined = {
      display_name: request.display_name,
      roles: invitation.roles,
      active: true,
      left_at: null,
    };
    // So does one whom a restore from backup has erased: their phone keeps their work under this id.
    const memberId = uuidFromName(email, invitation.org_id);
    return db
      .insertInto("members")
      .values({ id: memberId, org_id: invitation.org_id, email, ...joined })
      .onConflict((conflict) =>
        conflict.columns(["email", "org_id"]).doUpdateSet(joined),
      )
      .returning(["id", "org_id"])
      .executeTakeFirstOrThrow()
      .catch(explainSecondMembership);
  });

  parts.live.announce(member.org_id, {
    entity: "invitation",
    id,
    roles: ["admin"],
  });
  parts.live.announce(member.org_id, {
    entity: "member",
    id: member.id,
    roles: ROLES,
  });
  return signInMember(parts, member);
}
