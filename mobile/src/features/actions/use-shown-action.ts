import {
  action,
  type Action,
  type ActionSummary,
} from "@fieldwork/core/api/actions";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSession } from "../../account/session-context";
import { Refusal } from "../../api/http";
import {
  ACTION_TABLES,
  getOwnAction,
  type OwnAction,
} from "../../store/actions";
import { useStored } from "../../store/use-stored";
import { READ_AGAIN_MS } from "../submissions/detail/steady-links";

type Reading = {
  summary: ActionSummary | undefined;
  /** The server's copy, which adds the audit trail and links to the photos. */
  remote: UseQueryResult<Action>;
};

/** Null if it is not one of the member's current actions. */
export function useOwnAction(id: string): OwnAction | null | undefined {
  return useStored(ACTION_TABLES, ["own-action", id], (sql) =>
    getOwnAction(sql, id),
  ).data;
}

/** A member's own action is read from the phone too, so that it opens without signal. */
export function useShownAction(id: string): Reading {
  const { api } = useSession();
  const own = useOwnAction(id);
  const remote = useQuery({
    queryKey: ["remote", "action", id],
    meta: { watches: ["action", "member"] },
    refetchInterval: READ_AGAIN_MS,
    queryFn: () => api.get(`/actions/${encodeURIComponent(id)}`, action),
  });

  const isGone = remote.error instanceof Refusal && remote.error.isFinal;
  const onServer = isGone ? undefined : remote.data;
  const isOwnLatest =
    own && (own.isQueued || own.revision >= (onServer?.revision ?? 0));
  return { summary: isOwnLatest ? own : onServer, remote };
}
