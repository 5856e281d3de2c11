import type { Role } from "@fieldwork/core/workflow/roles";
import type { Generated } from "kysely";

export type AccountTables = {
  organizations: {
    id: Generated<string>;
    name: string;
    time_zone: string;
    created_at: Generated<string>;
  };
  members: {
    id: Generated<string>;
    org_id: string;
    auth_subject: Generated<string>;
    email: string;
    display_name: string;
    roles: Role[];
    active: Generated<boolean>;
    /** Set if the member left, and so was not deactivated by anyone. */
    left_at: string | null;
  };
  invitations: {
    id: Generated<string>;
    org_id: string;
    email: string;
    roles: Role[];
    sent_at: Generated<string>;
  };
  sign_in_codes: {
    email: string;
    code_hash: string;
    tries: number;
    expires_at: string;
  };
  refresh_tokens: {
    token_hash: string;
    org_id: string;
    member_id: string;
    /** One sign-in on one phone: a first token and all its successors. */
    chain_id: string;
    generation: number;
    expires_at: string;
  };
  rate_limits: { key: string; points: number; expire: number | null };
};
