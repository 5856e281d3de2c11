import type { Member } from "@fieldwork/core/api/accounts";
import { instant, type Page, type PageQuery } from "@fieldwork/core/api/common";
import { SENT_KEPT_DAYS, type Standing } from "@fieldwork/core/api/standings";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { pageByColumn } from "../http/paging";
import { missingMedia } from "../media/queries";

/** Oldest first, so that a new submission changes only the last page's ETag. */
export function listStandings(
  org: Org,
  author: Member,
  page: PageQuery,
  now: Date,
): Promise<Page<Standing>> {
  const keptSince = sql<string>`${now}::timestamptz - make_interval(days => ${SENT_KEPT_DAYS})`;
  const query = org.db
    .selectFrom("submissions")
    .select([
      "id",
      "revision",
      "state",
      "review_comment",
      "submitted_at",
      "received_at",
      "today as first_submitted_on",
      missingMedia("submissions", "media_ids").as("missing_media"),
    ])
    .where("author_id", "=", author.id)
    .where((eb) =>
      eb("received_at", ">", keptSince).or("state", "=", "returned"),
    );
  return pageByColumn(query, page, {
    table: "submissions",
    column: "received_at",
    schema: instant,
    direction: "asc",
  });
}
