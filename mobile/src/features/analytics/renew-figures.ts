import type { Entity } from "@fieldwork/core/api/events";
import type { QueryKey } from "@tanstack/react-query";
import { coalesce } from "../../coalesce";
import type { Unsubscribe } from "../../device/system";
import type { Queries } from "../../queries";

const QUIET_MS = 10_000;

/**
 * Reads figures again when one of `entities` changes. The server counts every
 * submission for them, so a crew's sync causes one read each ten seconds.
 */
export function renewFigures(
  { client, onRemoteChange }: Queries,
  entities: Entity[],
  queryKey: QueryKey,
): Unsubscribe {
  const reads = coalesce(QUIET_MS, () => {
    // A read that is under way may miss the change, so another follows it.
    if (client.isFetching({ queryKey }) > 0) reads.add(["figures"]);
    else void client.invalidateQueries({ queryKey });
  });
  const stopListening = onRemoteChange((changed) => {
    if (changed.some((entity) => entities.includes(entity)))
      reads.add(["figures"]);
  });
  return () => {
    stopListening();
    reads.stop();
  };
}
