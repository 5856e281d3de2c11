import { countOutbox, type OutboxCounts } from "../../store/outbox";
import { useStored } from "../../store/use-stored";

export function useOutboxCounts(): OutboxCounts | undefined {
  return useStored(["outbox"], ["outbox-counts"], countOutbox).data;
}
