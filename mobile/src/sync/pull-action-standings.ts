import {
  actionStanding,
  type ActionStanding,
} from "@fieldwork/core/api/actions";
import { SENT_KEPT_DAYS } from "@fieldwork/core/api/standings";
import { DAY_MS } from "@fieldwork/core/calendar";
import { Refusal } from "../api/http";
import {
  completionKind,
  discardCompletion,
  listAwaitingTheirAction,
  listSentCompletions,
  LOST_ACTION_CODES,
  outgoingOf,
  queueCompletion,
  type Completion,
} from "../store/completions";
import { getMirrored, type Mirror } from "../store/mirror";
import { revive } from "../store/outbox-turns";
import type { SyncParts } from "./parts";
import { pullMirror } from "./pull-mirror";
import { resendLostFiles } from "./resend-lost-files";

export const actionStandingsMirror: Mirror<ActionStanding> = {
  name: "action_standings",
  entities: ["action"],
  path: () => "/action-standings",
  item: actionStanding,
};

/** Checks that the server still has the completions that this phone sent. */
export async function pullActionStandings(parts: SyncParts): Promise<void> {
  const { store } = parts;
  // Read first: whatever had its receipt by now must be in the list that follows.
  const sent = await store.read(listSentCompletions);
  const awaiting = await store.read(listAwaitingTheirAction);
  if (sent.length + awaiting.length === 0) return;

  await pullMirror(parts, actionStandingsMirror, async (changed) => {
    const listed = new Set(changed.map((action) => action.id));
    for (const { itemId, actionId } of awaiting)
      if (listed.has(actionId))
        await store.write(["outbox"], (sql) => revive(sql, itemId));
  });
  for (const completion of sent) await reconcile(parts, completion);
}

async function reconcile(parts: SyncParts, sent: Completion): Promise<void> {
  const { device, store } = parts;
  const standing = await store.read((sql) =>
    getMirrored(sql, actionStandingsMirror, sent.actionId),
  );
  if (standing?.completion_ids.includes(sent.id))
    return resendLostFiles(parts, sent.title, standing.missing_media);

  // Without its action it will fail in the Outbox, which is how the member hears of the loss.
  if (standing || (await isActionLost(parts, sent)))
    return store.write(["completions", "outbox"], (sql) =>
      queueCompletion(sql, sent),
    );

  const ageMs = device.clock.now().getTime() - Date.parse(sent.savedAt);
  if (ageMs > SENT_KEPT_DAYS * DAY_MS) await discardCompletion(parts, sent.id);
}

/** An action that ended long ago is unlisted too, but its completion gets its receipt again. */
async function isActionLost(
  { api, store }: SyncParts,
  sent: Completion,
): Promise<boolean> {
  try {
    await completionKind.send(
      api,
      await store.read((sql) => outgoingOf(sql, sent)),
    );
    return false;
  } catch (error) {
    if (error instanceof Refusal && LOST_ACTION_CODES.includes(error.code))
      return true;
    throw error;
  }
}
