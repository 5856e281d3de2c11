import type { Entity } from "@fieldwork/core/api/events";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { z } from "zod";
import { useSession } from "../../account/session-context";
import { renewFigures } from "./renew-figures";

/** Half a million submissions can take a busy server longer than the usual wait. */
const COUNTING_TIMEOUT_MS = 60_000;

/** Like `useRemote`, for an answer that is costly to count. It rests while its screen is covered. */
export function useFigures<Answer>(
  entities: Entity[],
  path: string,
  schema: z.ZodType<Answer>,
): UseQueryResult<Answer> {
  const { api, queries } = useSession();
  useEffect(
    () => renewFigures(queries, entities, ["figures", path]),
    [queries, entities, path],
  );
  return useQuery({
    queryKey: ["figures", path],
    queryFn: () =>
      api.request(
        { method: "GET", path, timeoutMs: COUNTING_TIMEOUT_MS },
        schema,
      ),
    enabled: useIsFocused(),
  });
}
