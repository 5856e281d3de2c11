import { randomBytes, randomUUID } from "node:crypto";
import type { SignIn, Verification } from "@fieldwork/core/api/accounts";
import { DAY_MS } from "@fieldwork/core/calendar";
import type { Db } from "../db/connection";
import { Problem } from "../http/problem";
import type { Parts } from "../parts";
import { accountInactive, activeMembership } from "./authorize";
import { mayFound } from "./founder-domains";
import { ACCESS_TOKEN, SIGNUP_TOKEN } from "./tokens";

const REFRESH_TOKEN_LIFE_MS = 90 * DAY_MS;

type MemberKey = { id: string; org_id: string };

type Link = {
  org_id: string;
  member_id: string;
  chain_id: string;
  generation: number;
};

function refreshExpiry(parts: Parts): string {
  return new Date(parts.now().getTime() + REFRESH_TOKEN_LIFE_MS).toISOString();
}

async function newRefreshToken(
  parts: Parts,
  db: Db,
  link: Link,
): Promise<string> {
  const refreshToken = randomBytes(32).toString("base64url");
  await db
    .insertInto("refresh_tokens")
    .values({
      ...link,
      token_hash: parts.tokens.keyedHash(refreshToken),
      expires_at: refreshExpiry(parts),
    })
    .execute();
  return refreshToken;
}

async function signInWith(
  parts: Parts,
  { id, org_id }: MemberKey,
  refreshToken: string,
): Promise<SignIn> {
  return {
    ...(await activeMembership(parts, org_id, id)),
    status: "signed_in",
    access_token: await parts.tokens.sign(ACCESS_TOKEN, { sub: id, org_id }),
    refresh_token: refreshToken,
  };
}

export async function signInMember(
  parts: Parts,
  member: MemberKey,
): Promise<SignIn> {
  const refreshToken = await newRefreshToken(parts, parts.db, {
    org_id: member.org_id,
    member_id: member.id,
    chain_id: randomUUID(),
    generation: 1,
  });
  return signInWith(parts, member, refreshToken);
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
  return {
    status: "new",
    signup_token: signupToken,
    invitations,
    may_found: mayFound(parts.settings, email),
  };
}

function signInEnded(): Problem {
  return new Problem(
    "invalid_refresh_token",
    "Your sign-in has expired. Sign in again.",
  );
}

/** A member's renewals and sign-outs take turns, or a renewal could outlive a sign-out. */
function lockHolder(
  db: Db,
  tokenHash: string,
): Promise<(MemberKey & { active: boolean }) | undefined> {
  return db
    .selectFrom("members")
    .innerJoin("refresh_tokens", "refresh_tokens.member_id", "members.id")
    .select(["members.id", "members.org_id", "members.active"])
    .where("token_hash", "=", tokenHash)
    .forNoKeyUpdate("members")
    .executeTakeFirst();
}

/** The reply may never reach the phone, so the old token ends only when the new one comes back. */
export async function refreshSignIn(
  parts: Parts,
  refreshToken: string,
): Promise<SignIn> {
  const tokenHash = parts.tokens.keyedHash(refreshToken);
  const renewed = await parts.db.transaction().execute(async (db) => {
    const member = await lockHolder(db, tokenHash);
    if (!member) throw signInEnded();
    if (!member.active) throw accountInactive();

    const link = await db
      .updateTable("refresh_tokens")
      .set({ expires_at: refreshExpiry(parts) })
      .where("token_hash", "=", tokenHash)
      .where("expires_at", ">", parts.now().toISOString())
      .returning(["org_id", "member_id", "chain_id", "generation"])
      .executeTakeFirstOrThrow(() => signInEnded());
    await db
      .deleteFrom("refresh_tokens")
      .where("chain_id", "=", link.chain_id)
      .where("generation", "<", link.generation)
      .execute();

    const next = { ...link, generation: link.generation + 1 };
    return { member, successor: await newRefreshToken(parts, db, next) };
  });
  return signInWith(parts, renewed.member, renewed.successor);
}

export function signOut(parts: Parts, refreshToken: string): Promise<void> {
  const tokenHash = parts.tokens.keyedHash(refreshToken);
  return parts.db.transaction().execute(async (db) => {
    await lockHolder(db, tokenHash);
    const chain = db
      .selectFrom("refresh_tokens")
      .select("chain_id")
      .where("token_hash", "=", tokenHash);
    await db
      .deleteFrom("refresh_tokens")
      .where("chain_id", "=", chain)
      .execute();
  });
}
