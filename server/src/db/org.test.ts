import { sql } from "kysely";
import { expect, test } from "vitest";
import { serverForFile } from "../../test/harness";
import { findOrg } from "./org";

const server = await serverForFile();
const us = await server.founder();
const them = await server.founder();
const { db } = await findOrg(server.parts, us.org_id);

test("a select sees only this organization's rows", async () => {
  expect(await db.selectFrom("members").select("id").execute()).toEqual([
    { id: us.id },
  ]);
});

test("an `or` cannot reach past the organization", async () => {
  const rows = await db
    .selectFrom("members")
    .select("id")
    .where(sql`false or true`)
    .execute();

  expect(rows).toEqual([{ id: us.id }]);
});

test("a joined table is filtered too", async () => {
  const rows = await db
    .selectFrom("organizations")
    .innerJoin("members as m", (join) => join.onTrue())
    .select("m.id")
    .execute();

  expect(rows).toEqual([{ id: us.id }]);
});

test("a subquery is filtered too", async () => {
  const row = await db
    .selectNoFrom((eb) =>
      eb.selectFrom("members").select(eb.fn.countAll().as("n")).as("members"),
    )
    .executeTakeFirst();

  expect(row).toEqual({ members: 1 });
});

test("an update cannot touch another organization's row", async () => {
  const result = await db
    .updateTable("members")
    .set({ active: false })
    .where("id", "=", them.id)
    .executeTakeFirst();

  expect(result.numUpdatedRows).toBe(0n);
});

test("a delete in a transaction cannot touch another organization's row", async () => {
  const result = await db
    .transaction()
    .execute((inside) =>
      inside
        .deleteFrom("refresh_tokens")
        .where("member_id", "=", them.id)
        .executeTakeFirst(),
    );

  expect(result.numDeletedRows).toBe(0n);
});
