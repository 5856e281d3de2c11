import { sql } from "kysely";
import type { Org } from "../db/org";
import type { Notice } from "./tables";

/** Call it in the transaction that makes the change. `sendNoticesJob` mails what has gathered. */
export async function notify(org: Org, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = notices.map((notice) => ({ ...notice, org_id: org.id }));
  await sql`
    insert into notices
    select * from jsonb_populate_recordset(null::notices, ${JSON.stringify(rows)})
  `.execute(org.db);
}
