import { signIn, type SignIn } from "@fieldwork/core/api/accounts";
import type { Secrets } from "../device/storage";

const KEY = "sign-in";

export async function readSavedSignIn(
  secrets: Secrets,
): Promise<SignIn | null> {
  const saved = await secrets.get(KEY);
  return saved === null ? null : signIn.parse(JSON.parse(saved));
}

export function saveSignIn(secrets: Secrets, value: SignIn): Promise<void> {
  return secrets.set(KEY, JSON.stringify(value));
}

export function forgetSignIn(secrets: Secrets): Promise<void> {
  return secrets.remove(KEY);
}
