import type { Member } from "@fieldwork/core/api/accounts";
import type { ActionStanding } from "@fieldwork/core/api/actions";
import type { Page, PageQuery } from "@fieldwork/core/api/common";
import { SENT_KEPT_DAYS } from "@fieldwork/core/api/standings";
import { DAY_MS } from "@fieldwork/core/calendar";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { pageById } from "../http/paging";

/** Lists open actions too, so that a phone can tell a lost completion from an old one. */
export function listActionStandings(
  org: Org,
  member: Member,
  page: PageQuery,
  now: Date,
): Promise<Page<ActionStanding>> {
  const keptSince = new Date(now.getTime() - SENT_KEPT_DAYS * DAY_MS);
  const isOwnCompletion = sql`
    e.org_id = actions.org_id and e.action_id = actions.id and e.actor_id = ${member.id}
    and e.step in ('completed', 'completed_late')`;

  const query = org.db
    .selectFrom("actions")
    .select([
      "id",
      sql<string[]>`array(
        select e.id from action_events e where ${isOwnCompletion} order by e.id
      )`.as("completion_ids"),
      sql<string[]>`array(
        select m.id from action_events e
        join media m on m.org_id = e.org_id and m.id = any(e.photo_ids)
        where ${isOwnCompletion} and m.received_bytes < m.bytes order by m.id
      )`.as("missing_media"),
    ])
    .where(sql<boolean>`${member.id} = any(former_owner_ids || owner_id)`)
    .where((eb) =>
      eb("state", "in", ["open", "completed"]).or(
        "changed_at",
        ">",
        keptSince.toISOString(),
      ),
    );
  return pageById(query, page, "actions");
}
