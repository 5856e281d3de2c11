import {
  submission,
  type ApproveRequest,
  type ReturnRequest,
} from "@fieldwork/core/api/submissions";
import type { Session } from "../../../account/session";

/** Reads the record again after a refusal too, since one means that it has moved on. */
export async function sendReview(
  { api, queries }: Session,
  id: string,
  step: "approve" | "return",
  request: ApproveRequest | ReturnRequest,
): Promise<void> {
  try {
    await api.post(`/submissions/${id}/${step}`, request, submission);
  } finally {
    await queries.remoteChanged(["submission", "task"]);
  }
}
