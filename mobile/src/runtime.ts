import type { SignIn } from "@fieldwork/core/api/accounts";
import { atom, createStore } from "jotai/vanilla";
import { readSavedSignIn, saveSignIn } from "./account/saved-sign-in";
import {
  closeSession,
  openSession,
  signOutOf,
  type Session,
} from "./account/session";
import type { Device } from "./device/device";
import { keepShortcutsOf } from "./features/shortcuts/add-shortcut";
import { takeTurns } from "./in-turn";
import { messageOf } from "./message-of";
import { createFormat, type Format } from "./ui/format";

type Account =
  | { status: "starting" }
  /** The saved sign-in or the member's data cannot be read now: the phone is locked, say. */
  | { status: "unavailable"; reason: string }
  | { status: "signed_out"; reason?: string }
  | { status: "signed_in"; session: Session };

export const accountAtom = atom<Account>({ status: "starting" });

/** The app without its screens. The background task and the screens share one. */
export type Runtime = {
  device: Device;
  format: Format;
  atoms: ReturnType<typeof createStore>;
  session: () => Session | undefined;
  /** Takes up the saved sign-in, without waiting for the server. Safe to call again. */
  start: () => Promise<void>;
  signIn: (signIn: SignIn) => Promise<void>;
  signOut: (reason?: string) => Promise<void>;
  syncInBackground: () => Promise<void>;
  stop: () => Promise<void>;
};

export function createRuntime(device: Device): Runtime {
  const atoms = createStore();
  const inTurn = takeTurns();

  function currentSession(): Session | undefined {
    const account = atoms.get(accountAtom);
    return account.status === "signed_in" ? account.session : undefined;
  }

  function takeRenewal({ member, organization }: SignIn): void {
    const session = currentSession();
    if (session?.member.id !== member.id) return;
    // A new session object renders every screen again, so only for real news.
    if (
      JSON.stringify([member, organization]) ===
      JSON.stringify([session.member, session.organization])
    )
      return;

    atoms.set(accountAtom, {
      status: "signed_in",
      session: { ...session, member, organization },
    });
  }

  async function open(signIn: SignIn): Promise<Session> {
    const session = await openSession(device, signIn, {
      onRenewed: takeRenewal,
      // If clearing up fails, the next launch is refused again and has another go.
      onRefused: (reason) => void Promise.allSettled([signOut(reason)]),
    });
    atoms.set(accountAtom, { status: "signed_in", session });
    void session.sync.run();
    return session;
  }

  async function restore(): Promise<void> {
    const { status } = atoms.get(accountAtom);
    if (status === "signed_in" || status === "signed_out") return;
    try {
      const saved = await readSavedSignIn(device.secrets);
      if (!saved) return atoms.set(accountAtom, { status: "signed_out" });

      const session = await open(saved);
      void Promise.allSettled([session.credentials.refresh()]);
    } catch (error) {
      const reason = messageOf(error);
      atoms.set(accountAtom, { status: "unavailable", reason });
    }
  }

  function signOut(reason?: string): Promise<void> {
    return inTurn(async () => {
      const session = currentSession();
      if (!session) return;
      atoms.set(accountAtom, { status: "signed_out", reason });
      await signOutOf(session);
    });
  }

  return {
    device,
    format: createFormat(device.locale),
    atoms,
    session: currentSession,
    start: () => inTurn(restore),
    signIn: (signIn) =>
      inTurn(async () => {
        await saveSignIn(device.secrets, signIn);
        await Promise.allSettled([
          keepShortcutsOf(device.shortcuts, signIn.organization.id),
        ]);
        await open(signIn);
      }),
    signOut,
    async syncInBackground() {
      await inTurn(restore);
      await currentSession()?.sync.run();
      await currentSession()?.reminders.update();
    },
    stop: () =>
      inTurn(async () => {
        const session = currentSession();
        atoms.set(accountAtom, { status: "starting" });
        if (session) await closeSession(session);
      }),
  };
}
