import { randomUUID } from "node:crypto";
import type { Form } from "@fieldwork/core/form/compile";
import { checkSubmission } from "@fieldwork/core/form/check-submission";
import { splitPath, type Path } from "@fieldwork/core/form/path";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { pendingMedia } from "../media/declare";
import type { MediaRow } from "../media/tables";
import type { Arrival } from "./arrival";
import { matchMedia } from "./match-media";
import type { SubmissionRow } from "./tables";

/** The columns that each revision sets anew. */
type Content = Omit<
  SubmissionRow,
  | "org_id"
  | "id"
  | "template_id"
  | "template_version_id"
  | "author_id"
  | "task_id"
  | "site_id"
  | "filed_at"
  | "today"
>;

/** Runs the form engine over a revision, and gives what to store of it. */
export function checkRevision(
  org: Org,
  form: Form,
  arrival: Arrival,
  today: string,
): { content: Content; media: MediaRow[] } {
  const checked = checkSubmission(form, arrival, {
    today,
    now: arrival.submitted_at,
    durationSeconds: arrival.duration_s,
    random: Math.random,
    uuid: randomUUID,
  });
  if (!checked.ok) throw invalidAnswers(form, checked.errors);

  const matched = matchMedia(arrival, checked.media);
  if (!matched.ok) throw invalidAnswers(form, matched.errors);

  const owners = {
    org_id: org.id,
    submission_id: arrival.id,
    uploader_id: arrival.author_id,
  };
  const { values, remarks, findings, score, flags, position } = checked;
  return {
    media: matched.files.map((file) => pendingMedia(file, owners)),
    content: {
      state: "synced",
      review_comment: null,
      revision: arrival.revision,
      received_at: arrival.received_at,
      started_at: arrival.started_at,
      submitted_at: arrival.submitted_at,
      duration_s: arrival.duration_s,
      fingerprint: arrival.fingerprint,
      media_ids: matched.files.map((file) => file.id),
      gps_lat: position?.lat ?? null,
      gps_lng: position?.lng ?? null,
      gps_accuracy_m: position?.accuracy_m ?? null,
      address: position?.address ?? null,
      values,
      remarks,
      findings,
      score,
      flags,
    },
  };
}

function invalidAnswers(form: Form, errors: Record<Path, string>): Problem {
  const [path = "", message = ""] = Object.entries(errors)[0] ?? [];
  const label = form.byKey.get(splitPath(path).key)?.def.label || path;
  // A caller that knows no paths finds an entry's error under its field's key.
  const byKey = Object.fromEntries(
    Object.entries(errors).map(([at, error]) => [splitPath(at).key, error]),
  );
  return new Problem("invalid_answers", `${label}: ${message}`, {
    ...byKey,
    ...errors,
  });
}
