import { pageOf } from "@fieldwork/core/api/common";
import type { Entity } from "@fieldwork/core/api/events";
import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { z } from "zod";
import { useSession } from "../account/session-context";
import { withQuery } from "./api";

// Each of these reads the API, and reads it again whenever one of `entities`
// changes: by the live stream's word, or after `session.queries.remoteChanged`.

export function useRemote<Answer>(
  entities: Entity[],
  path: string,
  schema: z.ZodType<Answer>,
): UseQueryResult<Answer> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["remote", "one", path],
    meta: { watches: entities },
    queryFn: () => api.get(path, schema),
  });
}

/** A whole list, for one that is short enough to sort and search on the phone. */
export function useRemoteList<Item>(
  entities: Entity[],
  path: string,
  item: z.ZodType<Item>,
): UseQueryResult<Item[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["remote", "list", path],
    meta: { watches: entities },
    queryFn: () => api.getAll(path, item),
  });
}

type RemotePages<Item> = {
  data: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
};

/** A list that is loaded a page at a time, as it is scrolled. */
export function useRemotePages<Item>(
  entities: Entity[],
  path: string,
  item: z.ZodType<Item>,
): RemotePages<Item> {
  const { api } = useSession();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: ["remote", "pages", path],
      meta: { watches: entities },
      initialPageParam: "",
      queryFn: ({ pageParam }) =>
        api.get(
          withQuery(path, { cursor: pageParam || undefined }),
          pageOf(item),
        ),
      getNextPageParam: (page) => page.next_cursor,
      select: ({ pages }) => pages.flatMap((page) => page.items),
    },
  );

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, error, hasMore: hasNextPage, loadMore, refetch };
}
