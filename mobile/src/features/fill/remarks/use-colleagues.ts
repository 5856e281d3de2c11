import type { Colleague } from "@fieldwork/core/api/accounts";
import { listColleagues } from "../../../store/colleagues";
import { useStored } from "../../../store/use-stored";

export function useColleagues(): Colleague[] {
  return useStored(["colleagues"], ["colleagues"], listColleagues).data ?? [];
}
