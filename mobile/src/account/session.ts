import type {
  Member,
  Organization,
  SignIn,
} from "@fieldwork/core/api/accounts";
import { createApi, type Api } from "../api/api";
import type { Device } from "../device/device";
import { createQueries, type Queries } from "../queries";
import { openStore, type Store } from "../store/store";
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
};

export async function openSession(
  device: Device,
  signIn: SignIn,
  events: CredentialEvents,
): Promise<Session> {
  const { member, organization } = signIn;
  const credentials = createCredentials(device, signIn, events);
  const api = createApi(device, credentials);
  const queries = createQueries();
  const store = await openStore(
    device.database,
    member.id,
    (tables) => void queries.storedChanged(tables),
  );
  const sync = createSync({ device, store, api, member: () => member });
  return {
    member,
    organization,
    device,
    credentials,
    api,
    store,
    queries,
    sync,
  };
}

async function stopWork(session: Session): Promise<void> {
  await session.credentials.end();
  await session.sync.stop();
  session.queries.client.clear();
}

export async function closeSession(session: Session): Promise<void> {
  await stopWork(session);
  await session.store.close();
}

/** Clears the cache. Unsent work stays, for this member's return. */
export async function signOutOf(session: Session): Promise<void> {
  await stopWork(session);
  try {
    await session.credentials.revoke();
    await session.store.write([], (sql) =>
      sql.exec("delete from mirrored; delete from mirrored_pages;"),
    );
  } finally {
    await session.store.close();
  }
}
