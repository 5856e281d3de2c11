import { randomBytes, randomUUID } from "node:crypto";
import type { SignIn, Verification } from "@fieldwork/core/api/accounts";
import { Problem } from "../http/problem";
import type { Parts } from "../parts";
import { DAY_SECONDS } from "../rate-limit";
import { accountInactive, activeMembership } from "./authorize";
import { ACCESS_TOKEN, SIGNUP_TOKEN } from "./tokens";

const REFRESH_TOKEN_LIFE_MS = 90 * DAY_SECONDS * 1000;

type Link = {
  org_id: string;
  member_id: string;
  chain_id: string;
  generation: number;
};

function refreshExpiry(parts: Parts): string {
  return new Date(parts.now().getTime() + REFRESH_TOKEN_LIFE_MS).toISOString();
}

async function issue(parts: Parts, link: Link): Promise<SignIn> {
  const membership = await activeMembership(parts, link.org_id, link.member_id);
  const refreshToken = randomBytes(32).toString("base64url");
  await parts.db
    .insertInto("refresh_tokens")
    .values({
      ...link,
      token_hash: parts.tokens.keyedHash(refreshToken),
      expires_at: refreshExpiry(parts),
    })
    .execute();

  return {
    status: "signed_in",
    access_token: await parts.tokens.sign(ACCESS_TOKEN, {
      sub: link.member_id,
      org_id: link.org_id,
    }),
    refresh_token: refreshToken,
    ...membership,
  };
}

export function signInMember(
  parts: Parts,
  member: { id: string; org_id: string },
): Promise<SignIn> {
  return issue(parts, {
    org_id: member.org_id,
    member_id: member.id,
    chain_id: randomUUID(),
    generation: 1,
  });
}

/** What follows once someone has proved that an address is theirs. */
export async function admit(
  parts: Parts,
  email: string,
): Promise<Verification> {
  const member = await parts.db
    .selectFrom("members")
    .select(["id", "org_id", "active"])
    .where("email", "=", email)
    .where("left_at", "is", null)
    .orderBy("active", "desc")
    .executeTakeFirst();
  if (member?.active) return signInMember(parts, member);

  const invitations = await parts.db
    .selectFrom("invitations")
    .innerJoin("organizations", "organizations.id", "invitations.org_id")
    .select(["invitations.id", "organizations.name as organization_name"])
    .where("email", "=", email)
    .orderBy("sent_at", "desc")
    .execute();
  if (member && invitations.length === 0) throw accountInactive();

  const signupToken = await parts.tokens.sign(SIGNUP_TOKEN, { email });
  return { status: "new", signup_token: signupToken, invitations };
}

/** A token stays valid until a successor is used, so a lost reply signs nobody out. */
export async function refreshSignIn(
  parts: Parts,
  refreshToken: string,
): Promise<SignIn> {
  const link = await parts.db
    .updateTable("refresh_tokens")
    .set({ expires_at: refreshExpiry(parts) })
    .where("token_hash", "=", parts.tokens.keyedHash(refreshToken))
    .where("expires_at", ">", parts.now().toISOString())
    .returning(["org_id", "member_id", "chain_id", "generation"])
    .executeTakeFirst();
  if (!link)
    throw new Problem(
      "invalid_refresh_token",
      "Your sign-in has expired. Sign in again.",
    );

  await parts.db
    .deleteFrom("refresh_tokens")
    .where("chain_id", "=", link.chain_id)
    .where("generation", "<", link.generation)
    .execute();
  return issue(parts, { ...link, generation: link.generation + 1 });
}

export async function signOut(
  parts: Parts,
  refreshToken: string,
): Promise<void> {
  const chain = parts.db
    .selectFrom("refresh_tokens")
    .select("chain_id")
    .where("token_hash", "=", parts.tokens.keyedHash(refreshToken));
  await parts.db
    .deleteFrom("refresh_tokens")
    .where("chain_id", "=", chain)
    .execute();
}
