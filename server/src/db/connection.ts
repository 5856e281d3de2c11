import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { loggable } from "../loggable";
import { isoInstant } from "./iso-instant";
import type { Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 10_000;

export type Db = Kysely<Tables>;

/** Rows come back as the API sends them: instants and dates as ISO text, counts as numbers. */
function wireTypes(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, isoInstant);
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(INT8, Number);
  return types;
}

export async function connect(
  url: string,
  log: Logger,
): Promise<{ pool: pg.Pool; db: Db }> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: wireTypes(),
  });

  // Without listeners, a cut connection would end the process. The pool
  // reports only the idle ones, and replaces both kinds by itself.
  const logCut = (error: Error): void =>
    log.warn(loggable(error), "database connection lost");
  pool.on("error", logCut);
  pool.on("connect", (client) => client.on("error", logCut));

  try {
    await pool.query("select 1");
  } catch (cause) {
    await pool.end();
    throw new Error(
      `PostgreSQL does not answer at DATABASE_URL (${String(cause)}).`,
      { cause },
    );
  }
  return {
    pool,
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
  };
}
