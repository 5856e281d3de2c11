import type { Org } from "../db/org";
import type { MediaRow } from "../media/tables";
import type { ActionRow } from "./tables";

/** Former owners hear so that it leaves their Home, and operators for their list of its site. */
export function announceAction(org: Org, action: ActionRow): void {
  org.announce({
    entity: "action",
    id: action.id,
    roles: action.site_id ? ["supervisor", "operator"] : ["supervisor"],
    members: [action.owner_id, action.raised_by, ...action.former_owner_ids],
  });
}

/** A finding's photos and a completion's are both stored under the submission. */
export async function announcePhotoToActions(
  org: Org,
  { kind, submission_id }: MediaRow,
): Promise<void> {
  if (kind !== "photo") return;
  const actions = await org.db
    .selectFrom("actions")
    .selectAll()
    .where("submission_id", "=", submission_id)
    .execute();
  // A site's list shows no photos.
  for (const action of actions)
    announceAction(org, { ...action, site_id: null });
}
