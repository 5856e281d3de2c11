import type {
  Member,
  Organization,
  SignIn,
} from "@fieldwork/core/api/accounts";
import { ENTITIES } from "@fieldwork/core/api/events";
import { createApi, type Api } from "../api/api";
import { coalesce } from "../coalesce";
import type { Device } from "../device/device";
import { createQueries, type Queries } from "../queries";
import {
  keepReminders,
  type ReminderKeeper,
} from "../reminders/keep-reminders";
import { clearForSignOut, tidy } from "../store/cache";
import type { Table } from "../store/schema";
import { openStore, type Store } from "../store/store";
import { stayCurrent } from "../sync/stay-current";
import { createSync, type Sync } from "../sync/sync";
import {
  createCredentials,
  type CredentialEvents,
  type Credentials,
} from "./credentials";

/** Everything that belongs to the signed-in member, and to nobody else on this phone. */
export type Session = {
  member: Member;
  organization: Organization;
  device: Device;
  credentials: Credentials;
  api: Api;
  store: Store;
  queries: Queries;
  sync: Sync;
  reminders: ReminderKeeper;
  stopWatching: () => void;
};

/** A draining outbox writes many times a second. Screens need not follow each write. */
const REREAD_MS = 200;

export async function openSession(
  device: Device,
  signIn: SignIn,
  events: CredentialEvents,
): Promise<Session> {
  let { member, organization } = signIn;
  const credentials = createCredentials(device, signIn, {
    ...events,
    onRenewed(renewed) {
      const hasNewRoles = renewed.member.roles.join() !== member.roles.join();
      ({ member, organization } = renewed);
      events.onRenewed(renewed);
      if (hasNewRoles) void sync.catchUp(ENTITIES);
    },
  });
  const api = createApi(device, credentials);
  const queries = createQueries();
  const rereads = coalesce<Table>(REREAD_MS, (tables) => {
    void queries.storedChanged(tables);
    reminders.storedChanged(tables);
  });
  const store = await openStore(device.database, member.id, (tables) => {
    rereads.add(tables);
    if (tables.includes("outbox") || tables.includes("preferences"))
      void sync.catchUp();
  });
  const sync = createSync({ device, store, api, member: () => member });
  // First in the store's queue, and so ahead of any form. It can wait for the next launch.
  void Promise.allSettled([tidy({ device, store })]);

  const reminders = keepReminders(
    { device, store },
    () => organization.time_zone,
  );

  const parts = {
    member,
    organization,
    device,
    credentials,
    api,
    store,
    queries,
    sync,
    reminders,
  };
  const stopStayingCurrent = stayCurrent(parts);
  return {
    ...parts,
    stopWatching() {
      stopStayingCurrent();
      rereads.stop();
    },
  };
}

async function stopWork(session: Session): Promise<void> {
  session.stopWatching();
  await Promise.all([
    session.sync.stop(),
    session.reminders.stop(),
    session.credentials.end(),
  ]);
  session.queries.client.clear();
}

export async function closeSession(session: Session): Promise<void> {
  await stopWork(session);
  await session.store.close();
}

/** Clears the cache. Unsent work stays, for this member's return. */
export async function signOutOf(session: Session): Promise<void> {
  await stopWork(session);
  // Failing to clear these must not keep the member signed in.
  await Promise.allSettled([session.device.reminders.replaceAll([])]);
  try {
    await session.credentials.revoke();
    // A server restored from a backup has lost recent sign-ins along with
    // recent work, of which this phone may hold the only copy.
    await clearForSignOut(session, {
      keepSent: session.credentials.isUnknownToServer(),
    });
  } finally {
    await session.store.close();
  }
}
