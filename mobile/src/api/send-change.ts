import { nothing } from "@fieldwork/core/api/common";
import type { Entity } from "@fieldwork/core/api/events";
import type { Session } from "../account/session";
import type { ApiRequest } from "./http";

/** A change to one can reach the others, as a review moves its task on. */
const TEAM_WORK: Entity[] = ["task", "schedule", "submission", "action"];

/**
 * Sends a supervisor's change, and has the screens and the phone's own copies
 * follow. They do after a refusal too, since one means that they are behind.
 */
export async function sendChange(
  { api, queries, sync }: Session,
  method: ApiRequest["method"],
  path: string,
  json?: object,
): Promise<void> {
  try {
    await api.request({ method, path, json }, nothing);
  } finally {
    void sync.catchUp(TEAM_WORK);
    await queries.remoteChanged(TEAM_WORK);
  }
}
