import { z } from "zod";
import { ROLES } from "../workflow/roles";
import { email, id, instant, name } from "./common";

const roles = z
  .array(z.enum(ROLES))
  .min(1, "Choose at least one role.")
  .overwrite((chosen) => ROLES.filter((role) => chosen.includes(role)));

const token = z.string().max(2_000);

export const organization = z.object({
  id,
  name: z.string(),
  time_zone: z.string(),
  created_at: instant,
});
export type Organization = z.infer<typeof organization>;

export const member = z.object({
  id,
  org_id: id,
  auth_subject: z.string(),
  email: z.string(),
  display_name: z.string(),
  roles: z.array(z.enum(ROLES)),
  active: z.boolean(),
});
export type Member = z.infer<typeof member>;

/** A member as listed. Only admins are told colleagues' e-mail addresses. */
export const colleague = member.partial({ email: true, auth_subject: true });
export type Colleague = z.infer<typeof colleague>;

export const invitation = z.object({
  id,
  org_id: id,
  email: z.string(),
  roles: z.array(z.enum(ROLES)),
  join_url: z.string(),
  sent_at: instant,
});
export type Invitation = z.infer<typeof invitation>;

export const signIn = z.object({
  status: z.literal("signed_in"),
  access_token: z.string(),
  refresh_token: z.string(),
  member,
  organization,
});
export type SignIn = z.infer<typeof signIn>;

export const newcomer = z.object({
  status: z.literal("new"),
  signup_token: z.string(),
  invitations: z.array(z.object({ id, organization_name: z.string() })),
  /** False where the server lets only other e-mail domains found an organization. */
  may_found: z.boolean(),
});
export type Newcomer = z.infer<typeof newcomer>;

export const verification = z.discriminatedUnion("status", [signIn, newcomer]);
export type Verification = z.infer<typeof verification>;

export const codeRequest = z.object({ email });

export const verifyRequest = z.object({
  email,
  code: z
    .string()
    .max(50)
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "Enter the 6 digits from the e-mail."),
});

export const refreshRequest = z.object({ refresh_token: token });

export const foundingRequest = z.object({
  signup_token: token,
  name,
  display_name: name,
  time_zone: z.string().trim().max(100),
});
export type FoundingRequest = z.infer<typeof foundingRequest>;

export const organizationChange = foundingRequest
  .pick({ name: true, time_zone: true })
  .partial();
export type OrganizationChange = z.infer<typeof organizationChange>;

export const invitationRequest = z.object({ email, roles });
export type InvitationRequest = z.infer<typeof invitationRequest>;

export const acceptRequest = z.object({
  signup_token: token,
  display_name: name,
});
export type AcceptRequest = z.infer<typeof acceptRequest>;

export const memberChange = z.object({
  roles: roles.optional(),
  active: z.boolean().optional(),
});
export type MemberChange = z.infer<typeof memberChange>;
