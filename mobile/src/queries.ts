import type { Entity } from "@fieldwork/core/api/events";
import { QueryClient, type Query } from "@tanstack/react-query";
import type { Unsubscribe } from "./device/system";
import type { Table } from "./store/schema";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { watches: readonly string[] };
  }
}

type ChangeListener = (entities: readonly Entity[]) => void;

/** What screens have read, from SQLite or from the API, and the way to renew it. */
export type Queries = {
  client: QueryClient;
  storedChanged: (tables: readonly Table[]) => Promise<void>;
  /** Settles once the screens that show these entities have read them again. */
  remoteChanged: (entities: readonly Entity[]) => Promise<void>;
  /** For a screen that decides by itself when to read again. */
  onRemoteChange: (listener: ChangeListener) => Unsubscribe;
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

  const listeners = new Set<ChangeListener>();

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
    remoteChanged(entities) {
      listeners.forEach((listener) => listener(entities));
      return readAgain("remote", entities);
    },
    onRemoteChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
