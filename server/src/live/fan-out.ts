import type { LiveEvent } from "@fieldwork/core/api/events";
import type { Role } from "@fieldwork/core/workflow/roles";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { loggable } from "../loggable";
import { keepListening } from "./listener";

const CHANNEL = "changes";
const BATCH_MS = 20;

/** A change, and who may hear of it: anyone with one of `roles`, and `members`. */
export type Change = LiveEvent & { roles: readonly Role[]; members?: string[] };

export type Subscriber = {
  hear: (change: Change) => void;
  /** Changes may have been missed, or the server is stopping. */
  end: () => void;
};

export type Live = {
  announce: (orgId: string, change: Change) => void;
  subscribe: (orgId: string, subscriber: Subscriber) => () => void;
  endSubscriptions: () => void;
  stop: () => Promise<void>;
};

type Announcement = { orgId: string; change: Change };

/** Carries changes to subscribers in every server process, through PostgreSQL. */
export async function startLive(
  databaseUrl: string,
  pool: Pool,
  log: Logger,
): Promise<Live> {
  const subscribersByOrg = new Map<string, Set<Subscriber>>();
  const waiting: Announcement[] = [];
  let batchTimer: NodeJS.Timeout | undefined;

  function deliver(payload: string): void {
    const { orgId, change } = JSON.parse(payload) as Announcement;
    subscribersByOrg
      .get(orgId)
      ?.forEach((subscriber) => subscriber.hear(change));
  }

  function endSubscriptions(): void {
    for (const subscribers of subscribersByOrg.values()) {
      subscribers.forEach((subscriber) => subscriber.end());
    }
  }

  // NOTIFY makes commits queue, so it runs after them, and once for many.
  async function sendWaiting(): Promise<void> {
    clearTimeout(batchTimer);
    const payloads = waiting.splice(0).map((each) => JSON.stringify(each));
    try {
      await pool.query("select pg_notify($1, unnest($2::text[]))", [
        CHANNEL,
        payloads,
      ]);
    } catch (error) {
      log.warn(loggable(error), "changes were not announced");
    }
  }

  const listener = await keepListening({
    databaseUrl,
    channel: CHANNEL,
    log,
    onPayload: deliver,
    onReconnect: endSubscriptions,
  });

  return {
    announce(orgId, change) {
      if (waiting.length === 0)
        batchTimer = setTimeout(() => void sendWaiting(), BATCH_MS);
      waiting.push({ orgId, change });
      // Ahead of other processes' batches, which a lost role may no longer hear.
      if (change.entity === "member") void sendWaiting();
    },
    subscribe(orgId, subscriber) {
      const subscribers = subscribersByOrg.get(orgId) ?? new Set();
      subscribersByOrg.set(orgId, subscribers.add(subscriber));
      return () => {
        if (subscribers.delete(subscriber) && subscribers.size === 0)
          subscribersByOrg.delete(orgId);
      };
    },
    endSubscriptions,
    async stop() {
      await sendWaiting();
      await listener.stop();
    },
  };
}
