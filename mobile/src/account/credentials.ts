import { signIn, type SignIn } from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import { Refusal, send } from "../api/http";
import type { Device } from "../device/device";
import { forgetSignIn, saveSignIn } from "./saved-sign-in";

/** No other answer, and no lack of one, signs anybody out. */
const SIGN_OUT_CODES = ["account_inactive", "invalid_refresh_token"];

/** One member's tokens, from sign-in to sign-out. */
export type Credentials = {
  accessToken: () => string;
  /** Callers at the same time share one request. */
  refresh: () => Promise<void>;
  /** Cuts off this member's requests once `end` is called. */
  ended: AbortSignal;
  end: () => Promise<void>;
  /** Removes the tokens from the phone and, if it can be reached, from the server. */
  revoke: () => Promise<void>;
  /** The server no longer knows this sign-in: it lapsed, or a backup was restored. */
  isUnknownToServer: () => boolean;
};

export type CredentialEvents = {
  onRenewed: (signIn: SignIn) => void;
  onRefused: (reason: string) => void;
};

export function createCredentials(
  device: Device,
  first: SignIn,
  events: CredentialEvents,
): Credentials {
  const ending = new AbortController();
  let current = first;
  let refusedWith: string | undefined;
  let renewing: Promise<void> | undefined;

  async function renew(): Promise<void> {
    try {
      const json = { refresh_token: current.refresh_token };
      const renewed = await send(
        device,
        { method: "POST", path: "/auth/refresh", json, signal: ending.signal },
        signIn,
      );
      // Saved before it is used, because using it ends the one saved before.
      await saveSignIn(device.secrets, renewed);
      current = renewed;
      events.onRenewed(renewed);
    } catch (error) {
      if (error instanceof Refusal && SIGN_OUT_CODES.includes(error.code)) {
        refusedWith = error.code;
        events.onRefused(error.message);
      }
      throw error;
    } finally {
      renewing = undefined;
    }
  }

  return {
    accessToken: () => current.access_token,
    refresh: () => (renewing ??= renew()),
    isUnknownToServer: () => refusedWith === "invalid_refresh_token",
    ended: ending.signal,
    async end() {
      ending.abort();
      await renewing?.catch(() => undefined);
    },
    async revoke() {
      await forgetSignIn(device.secrets);
      const json = { refresh_token: current.refresh_token };
      void Promise.allSettled([
        send(device, { method: "POST", path: "/auth/sign-out", json }, nothing),
      ]);
    },
  };
}
