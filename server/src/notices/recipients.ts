import type { Member } from "@fieldwork/core/api/accounts";
import type { NoticeKind } from "@fieldwork/core/api/notices";
import { sql } from "kysely";
import type { Org } from "../db/org";

export type Recipient = Pick<Member, "id" | "email" | "roles"> & {
  muted: NoticeKind[];
};

/** The active members, since nobody else is mailed. */
export function listRecipients(org: Org): Promise<Recipient[]> {
  return org.db
    .selectFrom("members")
    .select([
      "id",
      "email",
      "roles",
      sql<NoticeKind[]>`array(
        select kind from muted_notices where org_id = members.org_id and member_id = members.id
      )`.as("muted"),
    ])
    .where("active", "=", true)
    .execute();
}
