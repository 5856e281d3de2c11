import pg from "pg";

const DEFAULT_URL = "postgres://postgres@127.0.0.1:5432/fieldwork";
const CONNECT_TIMEOUT_MS = 5_000;
const NO_SUCH_DATABASE = "3D000";

export type DevDatabase = { url: string; name: string };

/** The database that DATABASE_URL names, created if it is missing. */
export async function ensureDatabase(
  setting: string | undefined,
): Promise<DevDatabase> {
  const url = setting || DEFAULT_URL;
  const name = URL.canParse(url)
    ? decodeURIComponent(new URL(url).pathname.slice(1))
    : "";
  if (!name)
    throw new Error(`DATABASE_URL must name a database, as in ${DEFAULT_URL}.`);

  try {
    if (!(await exists(url))) await create(url, name);
  } catch (cause) {
    const reason =
      cause instanceof pg.DatabaseError
        ? `refuses (${cause.message})`
        : "does not answer";
    throw new Error(
      `PostgreSQL ${reason}: set DATABASE_URL to a running server, as in postgres://USER:PASSWORD@127.0.0.1:5432/fieldwork.`,
      { cause },
    );
  }
  return { url, name };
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

async function create(url: string, name: string): Promise<void> {
  const maintenance = new URL(url);
  maintenance.pathname = "postgres";
  await runStatement(
    maintenance.href,
    `create database ${pg.escapeIdentifier(name)}`,
  );
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
