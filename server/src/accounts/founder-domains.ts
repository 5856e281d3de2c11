import type { Settings } from "../settings";

/** A subdomain counts only if it is listed itself. Invitations are not affected. */
export function mayFound(
  { FOUNDER_DOMAINS }: Settings,
  email: string,
): boolean {
  if (FOUNDER_DOMAINS === undefined) return true;
  return FOUNDER_DOMAINS.some((domain) => email.endsWith(`@${domain}`));
}
