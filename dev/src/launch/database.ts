import { userInfo } from "node:os";
import pg from "pg";

/** Homebrew and Postgres.app make a role that is named after the user. */
const DEFAULT_ROLE =
  process.platform === "darwin" ? userInfo().username : "postgres";
const DEFAULT_URL = `postgres://${DEFAULT_ROLE}@127.0.0.1:5432/fieldwork`;
const EXAMPLE_URL = "postgres://USER:PASSWORD@127.0.0.1:5432/fieldwork";
const CONNECT_TIMEOUT_MS = 5_000;
const NO_SUCH_DATABASE = "3D000";
const NOT_PERMITTED = "42501";

type DevDatabase = { url: string; name: string };

/** The database that DATABASE_URL names, created if it is missing. */
export async function ensureDatabase(
  setting: string | undefined,
): Promise<DevDatabase> {
  const url = setting || DEFAULT_URL;
  const name = nameIn(url);
  try {
    if (!(await exists(url))) await create(url, name);
    await requireRightsIn(url);
  } catch (cause) {
    throw new Error(adviceFor(cause), { cause });
  }
  return { url, name };
}

/** The tests make databases of their own, so this makes one and drops it again. */
export async function requireRightToCreate(
  setting: string | undefined,
): Promise<void> {
  const url = setting || DEFAULT_URL;
  const name = `check_${process.pid}_${nameIn(url)}`;
  try {
    await create(url, name);
    await administer(url, `drop database ${pg.escapeIdentifier(name)}`);
  } catch (cause) {
    throw new Error(adviceFor(cause), { cause });
  }
}

function nameIn(url: string): string {
  if (!URL.canParse(url)) {
    throw new Error(
      `DATABASE_URL must look like ${EXAMPLE_URL}, with any #, / or ? in the password percent-encoded.`,
    );
  }
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (name) return name;
  throw new Error(`DATABASE_URL must name a database, as in ${EXAMPLE_URL}.`);
}

export function adviceFor(error: unknown): string {
  if (error instanceof pg.DatabaseError) {
    return error.code === NOT_PERMITTED
      ? `PostgreSQL refuses (${error.message}): give your role CREATEDB, and name in DATABASE_URL a new database or one that the role owns.`
      : `PostgreSQL refuses (${error.message}): set DATABASE_URL, as in ${EXAMPLE_URL}.`;
  }
  // Asked for a password that it lacks, the driver gives up with an error that has no code.
  if (String(error).includes("client password must be"))
    return `PostgreSQL wants a password: set DATABASE_URL, as in ${EXAMPLE_URL}.`;
  return `PostgreSQL does not answer: start it, or set DATABASE_URL, as in ${EXAMPLE_URL}.`;
}

async function exists(url: string): Promise<boolean> {
  try {
    await runStatement(url, "select 1");
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)
      return false;
    throw error;
  }
}

function create(url: string, name: string): Promise<void> {
  return administer(url, `create database ${pg.escapeIdentifier(name)}`);
}

/** The server makes a schema for its jobs, which takes more than the right to connect. */
function requireRightsIn(url: string): Promise<void> {
  return runStatement(url, "begin; create schema trial; rollback");
}

function administer(url: string, statement: string): Promise<void> {
  const maintenance = new URL(url);
  maintenance.pathname = "postgres";
  return runStatement(maintenance.href, statement);
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
