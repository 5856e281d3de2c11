import type {
  CompletionReceipt,
  CompletionRequest,
} from "@fieldwork/core/api/actions";
import { actionAllows } from "@fieldwork/core/workflow/action-states";
import type { Selectable } from "kysely";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { pendingMedia } from "../media/declare";
import { lockAction, takeStep, type Actor } from "./steps";
import type { ActionRow, ActionTables } from "./tables";

type EventRow = Selectable<ActionTables["action_events"]>;

/** Stores a completion once, however often and however late it is sent. */
export function completeAction(
  org: Org,
  actionId: string,
  completion: CompletionRequest,
  sender: Actor,
): Promise<CompletionReceipt> {
  return org.transaction(async (org) => {
    const action = await lockAction(org, actionId);
    const owners = [action.owner_id, ...action.former_owner_ids];
    if (!owners.includes(sender.actor_id))
      throw new Problem("not_assignee", "This action belongs to someone else.");

    const trail = await org.db
      .selectFrom("action_events")
      .selectAll()
      .where("action_id", "=", actionId)
      .execute();
    const receipt = { id: completion.id, action_id: actionId };
    if (isStored(trail, completion, sender))
      return { ...receipt, state: action.state };

    const isInTime =
      action.owner_id === sender.actor_id &&
      actionAllows(action.state, "completed") &&
      !wasReopenedAfter(trail, completion.revision);
    await declarePhotos(org, action, completion, sender);
    const { state } = await takeStep(org, action, {
      ...sender,
      id: completion.id,
      step: isInTime ? "completed" : "completed_late",
      comment: completion.note,
      photo_ids: completion.photos.map(({ id }) => id),
    });
    return { ...receipt, state };
  });
}

/** Refuses other content under a stored completion's id. */
function isStored(
  trail: EventRow[],
  { id, note, photos }: CompletionRequest,
  { actor_id }: Actor,
): boolean {
  const stored = trail.find((event) => event.id === id);
  if (!stored) return false;

  const isSame =
    stored.actor_id === actor_id &&
    stored.comment === note &&
    stored.photo_ids.join() === photos.map((photo) => photo.id).join();
  if (!isSame)
    throw new Problem("conflict", "This id belongs to another completion.");
  return true;
}

/** Work done before a supervisor asked for more cannot be the answer to that. */
function wasReopenedAfter(trail: EventRow[], seen: number): boolean {
  return trail.some(
    ({ step, revision }) => step === "reopened" && revision > seen,
  );
}

async function declarePhotos(
  org: Org,
  { submission_id }: ActionRow,
  { photos }: CompletionRequest,
  { actor_id }: Actor,
): Promise<void> {
  if (photos.length === 0) return;
  const owners = { org_id: org.id, submission_id, uploader_id: actor_id };
  const added = await org.db
    .insertInto("media")
    .values(
      photos.map((photo) =>
        pendingMedia({ ...photo, kind: "photo", field_key: "photos" }, owners),
      ),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .execute();
  if (added.length < photos.length)
    throw new Problem(
      "conflict",
      "A photo's id already belongs to another file.",
    );
}
