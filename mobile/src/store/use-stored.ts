import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSession } from "../account/session-context";
import type { Sql } from "../device/storage";
import type { Table } from "./schema";

/**
 * Reads SQLite, and again after each write to one of `tables`. `key` names the
 * read and its arguments. For "no such row", `read` gives null, not undefined.
 */
export function useStored<Result>(
  tables: Table[],
  key: unknown[],
  read: (sql: Sql) => Promise<Result>,
): UseQueryResult<Result> {
  const { store } = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["stored", ...key],
    meta: { watches: tables },
    queryFn: () => store.read(read),
    // A covered screen catches up once it shows, or Home would read all its
    // tasks again for each autosave of the form above it.
    enabled: (query) => isFocused || query.state.data === undefined,
    // Reading again is quick, and a screen must never open on an older copy.
    gcTime: 0,
  });
}
