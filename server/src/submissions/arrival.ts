import { createHash } from "node:crypto";
import type { SubmissionRequest } from "@fieldwork/core/api/submissions";
import { configure } from "safe-stable-stringify";

/** A revision as it reached the server, before any check of its content. */
export type Arrival = SubmissionRequest & {
  id: string;
  author_id: string;
  received_at: string;
  fingerprint: string;
};

/** Deeper than any answer, and too shallow for odd JSON to overflow the stack. */
const MAX_JSON_DEPTH = 16;

const withSortedKeys = configure({ maximumDepth: MAX_JSON_DEPTH });

export function canonicalJson(sent: object): string {
  return withSortedKeys(sent) ?? "";
}

/** The same for the same content, in any order of keys and with or without its empty parts. */
export function fingerprintOf(request: SubmissionRequest): string {
  const { task_id, site_id, remarks, ...rest } = request;
  const json = canonicalJson({
    task_id: task_id ?? null,
    site_id: site_id ?? null,
    remarks: remarks ?? {},
    ...rest,
  });
  return createHash("sha256").update(json).digest("base64url");
}
