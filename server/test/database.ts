import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

/** As for `npm run dev`. */
const ROLE = process.platform === "darwin" ? userInfo().username : "postgres";
const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${ROLE}@127.0.0.1:5432/fieldwork`;

function urlOf(database: string) {
  return Object.assign(new URL(SERVER_URL), { pathname: database }).href;
}

async function query(database: string, statement: string, values?: string[]) {
  const client = new pg.Client(urlOf(database));
  await client.connect().catch((cause) => {
    throw new Error(
      `PostgreSQL cannot be used (${cause.message}): start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  const { rows } = await client
    .query<object>(statement, values)
    .finally(() => client.end());
  return rows;
}

async function administer(statement: string) {
  await query("postgres", statement);
}

export async function createThrowawayDatabase() {
  const name = `fieldwork_test_${randomBytes(6).toString("hex")}`;
  const create = () => administer(`create database ${name}`);
  await create();
  return {
    name,
    url: urlOf(name),
    create,
    query: (statement: string, values?: string[]) =>
      query(name, statement, values),
    cutConnections: () =>
      administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      ),
    drop: () => administer(`drop database ${name}`),
  };
}
