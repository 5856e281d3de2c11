import { createThrowawayDatabase } from "@fieldwork/server/test/database";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { adviceFor, ensureDatabase } from "./database";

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

test("a role that does not exist gets PostgreSQL's reason, and what to set", async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const url = Object.assign(new URL(database.url), {
    username: "no_such_role",
  });

  await expect(ensureDatabase(url.href)).rejects.toThrow(
    /^PostgreSQL refuses \(.*no_such_role.*\): set DATABASE_URL/,
  );
});

test("a missing password is not taken for a stopped server", () => {
  const error = new Error(
    "SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string",
  );

  expect(adviceFor(error)).toContain("PostgreSQL wants a password");
});

test("a role that may not create databases is told which right it needs", () => {
  const error = new pg.DatabaseError("permission denied to create database");
  error.code = "42501";

  expect(adviceFor(error)).toContain("give your role CREATEDB");
});

test("a password that breaks the address gets a hint", async () => {
  await expect(
    ensureDatabase("postgres://me:a#b@127.0.0.1/fieldwork"),
  ).rejects.toThrow("percent-encoded");
});
