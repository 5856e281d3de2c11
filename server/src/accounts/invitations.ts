import type {
  Invitation,
  InvitationRequest,
  Member,
} from "@fieldwork/core/api/accounts";
import type { Page, PageQuery } from "@fieldwork/core/api/common";
import { DAY_SECONDS } from "@fieldwork/core/calendar";
import type { Org } from "../db/org";
import { pageById } from "../http/paging";
import { fieldProblem, notFound } from "../http/problem";
import { mailJob } from "../mail/mail-job";
import type { Parts } from "../parts";
import { spend, type RateLimit } from "../rate-limit";
import { holdTeam } from "./members";

export const INVITATIONS_PER_ORGANIZATION: RateLimit = {
  name: "invitations-per-organization",
  allowed: 500,
  perSeconds: DAY_SECONDS,
  refusal:
    "Your organization has sent too many invitations today. Try again tomorrow.",
};

const INVITATIONS_PER_EMAIL: RateLimit = {
  name: "invitations-per-email",
  allowed: 10,
  perSeconds: DAY_SECONDS,
  refusal:
    "This address has had too many invitations today. Try again tomorrow.",
};

type Inviter = { parts: Parts; org: Org; member: Member };

function withJoinUrl(
  parts: Parts,
  row: Omit<Invitation, "join_url">,
): Invitation {
  return { ...row, join_url: `${parts.settings.PUBLIC_URL}/join/${row.id}` };
}

export async function listInvitations(
  { parts, org }: Inviter,
  page: PageQuery,
): Promise<Page<Invitation>> {
  const query = org.db.selectFrom("invitations").selectAll();
  const { items, next_cursor } = await pageById(query, page, "invitations");
  return { items: items.map((row) => withJoinUrl(parts, row)), next_cursor };
}

/** Inviting an address again replaces its roles and sends the mail again. */
export async function invite(
  inviter: Inviter,
  { email, roles }: InvitationRequest,
): Promise<Invitation> {
  const { parts, org } = inviter;
  const membership = await parts.db
    .selectFrom("members")
    .select("org_id")
    .where("email", "=", email)
    .where("active", "=", true)
    .executeTakeFirst();
  if (membership?.org_id === org.id) {
    throw fieldProblem(
      "already_member",
      "email",
      "This address is already in your team.",
    );
  }
  await spend(parts, INVITATIONS_PER_ORGANIZATION, org.id);
  await spend(parts, INVITATIONS_PER_EMAIL, `${org.id} ${email}`);

  return org.transaction(async (org) => {
    await holdTeam(org, inviter.member);
    const sent = { roles, sent_at: parts.now().toISOString() };
    const row = await org.db
      .insertInto("invitations")
      .values({ org_id: org.id, email, ...sent })
      .onConflict((conflict) =>
        conflict.columns(["email", "org_id"]).doUpdateSet(sent),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const invitation = withJoinUrl(parts, row);

    // Only the invited person learns that they are active elsewhere.
    await org.enqueue(mailJob, {
      to: email,
      subject: `Join ${org.name} on Fieldwork`,
      text: invitationText(inviter, invitation, membership !== undefined),
    });
    org.announce({ entity: "invitation", id: row.id, roles: ["admin"] });
    return invitation;
  });
}

function invitationText(
  { org, member }: Inviter,
  invitation: Invitation,
  activeElsewhere: boolean,
): string {
  const paragraphs = [
    `${member.display_name} invites you to join ${org.name} on Fieldwork.`,
    `Open this link on your phone, then sign in with ${invitation.email}:\n${invitation.join_url}`,
  ];
  if (activeElsewhere) {
    paragraphs.push(
      "This address already belongs to another organization, and it can be in only one. " +
        "First ask that organization's admin to deactivate you or, if you are its only member, leave it in Settings.",
    );
  }
  return paragraphs.join("\n\n");
}

export async function resendInvitation(
  inviter: Inviter,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await inviter.org.db
    .selectFrom("invitations")
    .select(["email", "roles"])
    .where("id", "=", invitationId)
    .executeTakeFirstOrThrow(() => notFound("invitation"));
  return invite(inviter, invitation);
}

export async function withdrawInvitation(
  org: Org,
  invitationId: string,
): Promise<void> {
  await org.db
    .deleteFrom("invitations")
    .where("id", "=", invitationId)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("invitation"));
  org.announce({ entity: "invitation", id: invitationId, roles: ["admin"] });
}
