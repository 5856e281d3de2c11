import type { Bbox } from "@fieldwork/core/api/bbox";
import type { SubmissionFilter } from "@fieldwork/core/api/submissions";
import { addDays, instantAt } from "@fieldwork/core/calendar";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";

export type SubmissionsQuery = SelectQueryBuilder<
  Tables,
  "submissions",
  object
>;

const EXACT_FILTERS = ["template_id", "author_id", "site_id", "state"] as const;

// Nothing is filed outside these, and a zone's offset cannot push them off the calendar.
const EARLIEST_DAY = "1970-01-01";
const LATEST_DAY = "9999-01-01";

/** The submissions that a filter lets through. The caller chooses what to select of them. */
export function filteredSubmissions(
  org: Org,
  filter: SubmissionFilter & { bbox?: Bbox },
): SubmissionsQuery {
  let query: SubmissionsQuery = org.db.selectFrom("submissions");
  for (const column of EXACT_FILTERS) {
    const value = filter[column];
    if (value) query = query.where(`submissions.${column}`, "=", value);
  }
  if (filter.from) {
    query = query
      .where("submissions.filed_at", ">=", startOfDay(org, filter.from))
      // Nothing is filed much later than it arrived. Saying so ends an index scan early.
      .where("submissions.received_at", ">=", startOfDay(org, filter.from, -2));
  }
  if (filter.to)
    query = query.where(
      "submissions.filed_at",
      "<",
      startOfDay(org, filter.to, 1),
    );
  return filter.bbox ? within(query, filter.bbox) : query;
}

/**
 * Splits those filed up to a day in two: the few that arrived over a day after
 * it, and the rest. With these, a list of an old month passes over no newer one.
 */
export function splitByArrival(
  org: Org,
  to: string,
): Record<"late" | "onTime", RawBuilder<boolean>> {
  const limit = sql`${startOfDay(org, to, 1)}::timestamptz + interval '24 hours'`;
  return {
    // The second half follows from the first, and names the index of late arrivals.
    late: sql`received_at >= ${limit} and received_at - filed_at > interval '24 hours'`,
    onTime: sql`received_at < ${limit}`,
  };
}

function within(
  query: SubmissionsQuery,
  [west, south, east, north]: Bbox,
): SubmissionsQuery {
  return query
    .where((eb) => eb.between("gps_lat", south, north))
    .where((eb) =>
      west <= east
        ? eb.between("gps_lng", west, east)
        : eb("gps_lng", ">=", west).or("gps_lng", "<=", east),
    );
}

function startOfDay(org: Org, date: string, daysLater = 0): string {
  const day = addDays(withinReach(date), daysLater);
  return instantAt({ date: day, time: "00:00" }, org.time_zone);
}

function withinReach(date: string): string {
  if (date < EARLIEST_DAY) return EARLIEST_DAY;
  return date > LATEST_DAY ? LATEST_DAY : date;
}
