import type { Entity } from "@fieldwork/core/api/events";
import { QueryClient, type Query } from "@tanstack/react-query";
import type { Table } from "./store/schema";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { watches: readonly string[] };
  }
}

/** What screens have read, from SQLite or from the API, and the way to renew it. */
export type Queries = {
  client: QueryClient;
  storedChanged: (tables: readonly Table[]) => Promise<void>;
  /** Settles once the screens that show these entities have read them again. */
  remoteChanged: (entities: readonly Entity[]) => Promise<void>;
};

export function createQueries(): Queries {
  // A read fails at once when offline, so that the screen can say so.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });

  async function readAgain(
    source: "stored" | "remote",
    changed: readonly string[],
  ): Promise<void> {
    const affected = {
      queryKey: [source],
      predicate: (query: Query): boolean =>
        changed.some((name) => query.meta?.watches.includes(name)),
    };
    // Invalidating alone would let a first read, begun before the change, stand.
    await client.cancelQueries(affected);
    await client.invalidateQueries(affected);
  }

  return {
    client,
    storedChanged: (tables) => readAgain("stored", tables),
    remoteChanged: (entities) => readAgain("remote", entities),
  };
}
