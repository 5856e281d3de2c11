import type { Device } from "../device/device";
import type { Connection, Database, Sql } from "../device/storage";
import { takeTurns, type InTurn } from "../in-turn";
import { MIGRATIONS, type Table } from "./schema";

/** One member's SQLite file. Never call the store from inside its own `work`: it would wait for itself. */
export type Store = {
  read: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
  /** One transaction. After it, screens that show any of `tables` read again. */
  write: <Result>(
    tables: Table[],
    work: (sql: Sql) => Promise<Result>,
  ) => Promise<Result>;
  memberId: string;
  mediaFolder: string;
  /** Keeps a sweep from seeing a new file before its row is written. */
  withFiles: InTurn;
  close: () => Promise<void>;
};

/** A member's data on this phone. A `Session` is one. */
export type Local = { device: Device; store: Store };

export async function openStore(
  database: Database,
  memberId: string,
  onChange: (tables: Table[]) => void,
): Promise<Store> {
  const connection = await database.open(`member-${memberId}.db`);
  try {
    await connection.exec(
      "pragma journal_mode = wal; pragma foreign_keys = on;",
    );
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  // One queue, so that no statement strays into another's transaction.
  const inTurn = takeTurns();
  const withFiles = takeTurns();

  return {
    read: (work) => inTurn(() => work(connection)),
    async write(tables, work) {
      const result = await inTurn(() => transaction(connection, work));
      onChange(tables);
      return result;
    },
    memberId,
    mediaFolder: `media-${memberId}`,
    withFiles,
    close: () => withFiles(() => inTurn(connection.close)),
  };
}

async function transaction<Result>(
  connection: Connection,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  try {
    await connection.exec("begin immediate");
    const result = await work(connection);
    await connection.exec("commit");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and this one then fails.
    await Promise.allSettled([connection.exec("rollback")]);
    throw error;
  }
}

async function migrate(connection: Connection): Promise<void> {
  const [stored] = await connection.all<{ user_version: number }>(
    "pragma user_version",
  );
  const due = MIGRATIONS.slice(stored?.user_version);
  if (due.length === 0) return;

  await transaction(connection, (sql) =>
    sql.exec(`${due.join("")} pragma user_version = ${MIGRATIONS.length};`),
  );
}
