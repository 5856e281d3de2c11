import type { Colleague } from "@fieldwork/core/api/accounts";
import { listColleagues } from "./colleagues";
import { useStored } from "./use-stored";

export function useColleagues(): Colleague[] {
  return useStored(["colleagues"], ["colleagues"], listColleagues).data ?? [];
}
