import { nothing } from "@fieldwork/core/api/common";
import type { Api } from "../api/api";

/** Tells a fault of one item from one that every other item would meet too. */
export function isServerUp(api: Api): Promise<boolean> {
  return api.get("/health", nothing).then(
    () => true,
    () => false,
  );
}
