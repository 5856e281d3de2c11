import { randomBytes } from "node:crypto";
import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/fieldwork";

function urlOf(database: string) {
  return Object.assign(new URL(SERVER_URL), { pathname: database }).href;
}

async function administer(statement: string) {
  const client = new pg.Client(urlOf("postgres"));
  await client.connect().catch((cause) => {
    throw new Error(
      "PostgreSQL does not answer: start it, or set DATABASE_URL to its address.",
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

export async function createThrowawayDatabase() {
  const name = `fieldwork_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name}`);
  return {
    name,
    url: urlOf(name),
    cutConnections: () =>
      administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      ),
    drop: () => administer(`drop database ${name}`),
  };
}
