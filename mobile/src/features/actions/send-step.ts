import { action } from "@fieldwork/core/api/actions";
import type { Session } from "../../account/session";

/** A supervisor's step. Screens read again after a refusal too, since one means that the action has moved on. */
export async function sendStep(
  { api, queries, sync }: Session,
  method: "POST" | "PATCH",
  path: string,
  json: object,
): Promise<void> {
  try {
    await api.request({ method, path, json }, action);
  } finally {
    void sync.catchUp(["action"]);
    await queries.remoteChanged(["action"]);
  }
}
