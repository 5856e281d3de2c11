import {
  actionStanding,
  type ActionStanding,
} from "@fieldwork/core/api/actions";
import { SENT_KEPT_DAYS } from "@fieldwork/core/api/standings";
import { DAY_MS } from "@fieldwork/core/calendar";
import {
  discardCompletion,
  listSentCompletions,
  queueCompletion,
  type Completion,
} from "../store/completions";
import { getMirrored, type Mirror } from "../store/mirror";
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
  // Read first: whatever had its receipt by now must be in the list that follows.
  const sent = await parts.store.read(listSentCompletions);
  if (sent.length === 0) return;

  await pullMirror(parts, actionStandingsMirror);
  for (const completion of sent) await reconcile(parts, completion);
}

async function reconcile(parts: SyncParts, sent: Completion): Promise<void> {
  const { device, store } = parts;
  const standing = await store.read((sql) =>
    getMirrored(sql, actionStandingsMirror, sent.actionId),
  );

  if (!standing) {
    // The action ended long ago, or a restored server has yet to get it again.
    const ageMs = device.clock.now().getTime() - Date.parse(sent.savedAt);
    if (ageMs > SENT_KEPT_DAYS * DAY_MS)
      await discardCompletion(parts, sent.id);
  } else if (standing.completion_ids.includes(sent.id)) {
    await resendLostFiles(parts, sent.title, standing.missing_media);
  } else {
    await store.write(["completions", "outbox"], (sql) =>
      queueCompletion(sql, sent),
    );
  }
}
