import type { Member } from "@fieldwork/core/api/accounts";
import {
  id,
  instant,
  type Page,
  type PageQuery,
} from "@fieldwork/core/api/common";
import { SENT_KEPT_DAYS, type Standing } from "@fieldwork/core/api/standings";
import { sql } from "kysely";
import { z } from "zod";
import type { Org } from "../db/org";
import { readCursor, toPage } from "../http/paging";

const position = z.tuple([instant, id]);

const MISSING_MEDIA = sql<string[]>`array(
  select id from media
  where org_id = submissions.org_id and id = any(submissions.media_ids) and received_bytes < bytes
  order by id
)`;

/** Oldest first, so that a new submission changes only the last page's ETag. */
export async function listStandings(
  org: Org,
  author: Member,
  page: PageQuery,
  now: Date,
): Promise<Page<Standing>> {
  const keptSince = sql<string>`${now}::timestamptz - make_interval(days => ${SENT_KEPT_DAYS})`;
  let query = org.db
    .selectFrom("submissions")
    .select([
      "id",
      "revision",
      "state",
      "review_comment",
      "received_at",
      "today as first_submitted_on",
      MISSING_MEDIA.as("missing_media"),
    ])
    .where("author_id", "=", author.id)
    .where((eb) =>
      eb("received_at", ">", keptSince).or("state", "=", "returned"),
    );
  const after = readCursor(page, position);
  if (after)
    query = query.where(sql<boolean>`(received_at, id) > (${sql.join(after)})`);

  const rows = await query
    .orderBy("received_at")
    .orderBy("id")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page, (row) => [row.received_at, row.id]);
}
