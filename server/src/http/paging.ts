import { id, type Page, type PageQuery } from "@fieldwork/core/api/common";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Tables } from "../db/tables";
import { Problem } from "./problem";
import { parseStorableJson } from "./storable-text";

/** One page of a query's rows, in the order of `table`'s ids. */
export async function pageById<
  Table extends keyof Tables,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  page: PageQuery,
  table: NoInfer<Table>,
): Promise<Page<Row>> {
  const idColumn = sql.id(table, "id");
  const after = readCursor(page, id);
  const rest = after ? query.where(idColumn, ">", after) : query;

  const rows = await rest
    .orderBy(idColumn)
    .limit(page.limit + 1)
    .execute();
  return toPage<Row>(rows, page, (row) => row.id);
}

type Order<Table, Row> = {
  table: Table;
  column: keyof Row & string;
  /** What the column holds, to check a cursor by. */
  schema: z.ZodType<string>;
  direction: "asc" | "desc";
};

/** One page of a query's rows, in the order of a column and then of their ids. */
export async function pageByColumn<
  Table extends keyof Tables,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  page: PageQuery,
  { table, column, schema, direction }: NoInfer<Order<Table, Row>>,
): Promise<Page<Row>> {
  const sortColumn = sql.id(table, column);
  const idColumn = sql.id(table, "id");
  const after = readCursor(page, z.tuple([schema, id]));
  const rest = after
    ? query.where(
        sql`(${sortColumn}, ${idColumn})`,
        direction === "asc" ? ">" : "<",
        sql`(${sql.join(after)})`,
      )
    : query;

  const rows = await rest
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(page.limit + 1)
    .execute();
  return toPage<Row>(rows, page, (row) => [row[column], row.id]);
}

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
