import { createThrowawayDatabase } from "@fieldwork/server/test/database";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { ensureDatabase } from "./database";

test("a missing database is created", async () => {
  const database = await createThrowawayDatabase();
  await database.drop();

  await ensureDatabase(database.url);

  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(() => pool.end().then(database.drop));
  expect((await pool.query("select 1 as one")).rows).toEqual([{ one: 1 }]);
});

test("an address without a database's name is refused", async () => {
  await expect(ensureDatabase("postgres://postgres@127.0.0.1")).rejects.toThrow(
    "DATABASE_URL must name a database",
  );
});
