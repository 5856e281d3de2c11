import { sql, type RawBuilder } from "kysely";
import type { Org } from "../db/org";

/** The date of a column's instant, in the organization's time zone. */
export function localDay(org: Org, column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone ${org.time_zone})::date`;
}
