import type { DeclaredMedia } from "@fieldwork/core/api/media";
import type { SubmissionRequest } from "@fieldwork/core/api/submissions";
import type { UsedMedia } from "@fieldwork/core/form/check-submission";
import type { Path } from "@fieldwork/core/form/path";
import { canonicalJson } from "./arrival";

type Match =
  | { ok: true; files: DeclaredMedia[] }
  | { ok: false; errors: Record<Path, string> };

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Holds the declared files against those that the stored answers and remarks
 * use. A hidden answer's file is left out, as the answer itself is.
 */
export function matchMedia(
  request: SubmissionRequest,
  used: UsedMedia[],
): Match {
  const errors = new Map<Path, string>();

  const declared = new Map<string, DeclaredMedia>();
  for (const file of request.media) {
    if (declared.has(file.id))
      errors.set(file.field_key, "A file is declared twice.");
    declared.set(file.id, file);
  }

  for (const { id, field_key, kind, path } of used) {
    const file = declared.get(id);
    if (file?.field_key !== field_key || file.kind !== kind)
      errors.set(path, `A file is not declared as this question's ${kind}.`);
  }

  const usedIds = new Set(used.map(({ id }) => id));
  const unused = request.media.filter(({ id }) => !usedIds.has(id));
  for (const file of neverMentioned(request, unused))
    errors.set(file.field_key, "A file is declared that no answer uses.");

  return errors.size > 0
    ? { ok: false, errors: Object.fromEntries(errors) }
    : { ok: true, files: request.media.filter(({ id }) => usedIds.has(id)) };
}

function neverMentioned(
  { values, remarks }: SubmissionRequest,
  files: DeclaredMedia[],
): DeclaredMedia[] {
  if (files.length === 0) return [];
  // Hidden answers are never checked, and so can have any shape.
  const sent = canonicalJson([values, remarks]).toLowerCase();
  const mentioned = new Set(sent.match(ANY_ID));
  return files.filter(({ id }) => !mentioned.has(id));
}
