import {
  DEEPEST_ZOOM,
  type PinsQuery,
  type SubmissionPin,
} from "@fieldwork/core/api/analytics";
import type { Bbox } from "@fieldwork/core/api/bbox";
import { sql } from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import {
  filteredSubmissions,
  type SubmissionsQuery,
} from "../submissions/filter";
import type { TemplateFilter } from "./snapshot";

const MAX_PINS = 200;
const SAMPLE_SIZE = 200;

/** 64 pixels at zoom 0, which leaves room between clusters for a thumb. */
const WIDEST_CELL_DEGREES = 90;

/** Keeps the answer small, whatever the zoom. */
const MAX_CELLS_ACROSS = 13;
const PHONE_CELLS_ACROSS = 7;

export async function findPins(
  org: Org,
  { zoom, ...filter }: PinsQuery & TemplateFilter,
): Promise<SubmissionPin[]> {
  const placed = filteredSubmissions(org, filter).where(
    "gps_lat",
    "is not",
    null,
  );

  const some = await singlePins(org, placed);
  if (some.length <= MAX_PINS) return some;

  // A sample mostly spreads as far as all do, which saves a pass to measure them.
  const sample = sql<
    Tables["submissions"]
  >`${placed.selectAll().limit(SAMPLE_SIZE)}`;
  const sampleSpan = await spanOf(org.db.selectFrom(sample.as("submissions")));
  const guessed = await clusters(placed, cellSize(sampleSpan, zoom));
  if (guessed.length <= MAX_PINS) return guessed;
  return clusters(placed, cellSize(await spanOf(placed), zoom));
}

/** In degrees. With whole zooms the grid stays put, and so do the clusters of a map that is dragged. */
function cellSize(spanDegrees: number, zoom: number | undefined): number {
  const cells = zoom === undefined ? PHONE_CELLS_ACROSS : MAX_CELLS_ACROSS;
  const fitting = Math.log2((WIDEST_CELL_DEGREES * cells) / spanDegrees);
  const deepest = Math.min(fitting, zoom ?? fitting, DEEPEST_ZOOM);
  return WIDEST_CELL_DEGREES / 2 ** Math.floor(deepest);
}

/** At most one more than can be shown. */
function singlePins(
  org: Org,
  placed: SubmissionsQuery,
): Promise<SubmissionPin[]> {
  const some = placed
    .select(["id", "gps_lat", "gps_lng", "filed_at", "author_id"])
    .limit(MAX_PINS + 1);
  return org.db
    .selectFrom(some.as("some"))
    .innerJoin("members", "members.id", "some.author_id")
    .select([
      sql<number>`gps_lat`.as("lat"),
      sql<number>`gps_lng`.as("lng"),
      sql.lit(1).as("count"),
      "some.id as submission_id",
      "filed_at",
      "display_name as author_name",
    ])
    .orderBy("filed_at", "desc")
    .execute();
}

/** How many degrees they cover, across the 180th meridian if that is shorter. */
async function spanOf(placed: SubmissionsQuery): Promise<number> {
  const eastwards = sql`case when gps_lng < 0 then gps_lng + 360 else gps_lng end`;
  const { span } = await placed
    .select(
      sql<number>`greatest(
        max(gps_lat) - min(gps_lat),
        least(max(gps_lng) - min(gps_lng), max(${eastwards}) - min(${eastwards}))
      )`.as("span"),
    )
    .executeTakeFirstOrThrow();
  return span;
}

async function clusters(
  placed: SubmissionsQuery,
  cellDegrees: number,
): Promise<SubmissionPin[]> {
  const cells = await placed
    .select(({ fn }) => [
      fn.avg<number>("gps_lat").as("lat"),
      fn.avg<number>("gps_lng").as("lng"),
      fn.countAll<number>().as("count"),
      sql<Bbox>`array[min(gps_lng), min(gps_lat), max(gps_lng), max(gps_lat)]`.as(
        "bbox",
      ),
      // PostgreSQL has no min() of uuids, but it has one of arrays.
      sql<string>`(min(array[id]))[1]`.as("submission_id"),
    ])
    .groupBy(
      // Counted from -180, since PostgreSQL refuses a quotient that underflows.
      sql`floor((gps_lat + 180) / ${cellDegrees}), floor((gps_lng + 180) / ${cellDegrees})`,
    )
    .limit(MAX_PINS + 1)
    .execute();

  return cells.map(({ bbox, submission_id, ...pin }) =>
    pin.count === 1 ? { ...pin, submission_id } : { ...pin, bbox },
  );
}
