import type { Page, PageQuery } from "@fieldwork/core/api/common";
import type { z } from "zod";
import { Problem } from "./problem";
import { parseStorableJson } from "./storable-text";

/** Where the previous page ended: what `positionOf` gave for its last row. */
export function readCursor<Position>(
  query: PageQuery,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (query.cursor === undefined) return undefined;
  try {
    return schema.parse(
      parseStorableJson(Buffer.from(query.cursor, "base64url").toString()),
    );
  } catch {
    throw new Problem(
      "malformed_request",
      "This cursor is not from this list.",
    );
  }
}

/** Select `limit + 1` rows: the extra one shows that there is another page. */
export function toPage<Row>(
  rows: Row[],
  query: PageQuery,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, query.limit);
  const last = items.at(-1);
  if (last === undefined || rows.length <= query.limit)
    return { items, next_cursor: null };

  const position = JSON.stringify(positionOf(last));
  return { items, next_cursor: Buffer.from(position).toString("base64url") };
}
