import type { Org } from "../db/org";
import type { MediaRow } from "../media/tables";

function announce(org: Org, id: string, memberId: string): void {
  org.announce({
    entity: "submission",
    id,
    roles: ["supervisor"],
    members: [memberId],
  });
}

export function announceSubmission(
  org: Org,
  submission: { id: string; author_id: string },
): void {
  announce(org, submission.id, submission.author_id);
}

export function announceFileArrived(org: Org, media: MediaRow): void {
  announce(org, media.submission_id, media.uploader_id);
}
