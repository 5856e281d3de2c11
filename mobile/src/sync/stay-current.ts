import { ENTITIES, type Entity } from "@fieldwork/core/api/events";
import type { Session } from "../account/session";
import { coalesce } from "../coalesce";
import type { NetworkState } from "../device/network";
import { keepListening, type StreamListener } from "./event-stream";

const BURST_MS = 500;

/**
 * Syncs when the network or the member comes back, and follows the live stream
 * while the app is in front and online. Gives the way to stop.
 */
export function stayCurrent({
  device,
  credentials,
  member,
  queries,
  sync,
}: Omit<Session, "stopWatching">): () => void {
  let network: NetworkState | undefined;
  let stopListening: (() => void) | undefined;

  const changes = coalesce<Entity>(BURST_MS, (entities) => {
    void queries.remoteChanged(entities);
    void sync.catchUp(entities);
  });

  /** The member's roles and the organization's name come with a sign-in. */
  function renewSignIn(): void {
    void Promise.allSettled([credentials.refresh()]);
  }

  const listener: StreamListener = {
    onOpen(isReconnect) {
      changes.add(ENTITIES);
      renewSignIn();
      if (isReconnect) void sync.run();
    },
    onEvent({ entity, id }) {
      changes.add([entity]);
      if (entity === "organization" || id === member.id) renewSignIn();
    },
  };

  /** A stream opened on another network is dead, so any change opens a new one. */
  function listenIfWanted(): void {
    stopListening?.();
    const isWanted = device.lifecycle.isForeground() && network !== "offline";
    stopListening = isWanted
      ? keepListening(device, credentials, listener)
      : undefined;
  }

  function comeBack(): void {
    void sync.run();
    if (device.lifecycle.isForeground()) void queries.remoteChanged(ENTITIES);
  }

  const stopWatching = [
    device.network.onChange((state) => {
      network = state;
      listenIfWanted();
      if (state !== "offline") comeBack();
    }),
    device.lifecycle.onChange((foreground) => {
      listenIfWanted();
      if (foreground) comeBack();
    }),
  ];
  listenIfWanted();

  return () => {
    stopWatching.forEach((stop) => stop());
    stopListening?.();
    changes.stop();
  };
}
