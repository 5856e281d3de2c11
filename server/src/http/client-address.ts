import type { Context } from "hono";
import type { PublicEnv } from "./env";

/**
 * Each proxy adds to X-Forwarded-For the address that it heard from. Whatever
 * stands before the trusted proxies' entries was written by the client.
 */
export function clientAddress(c: Context<PublicEnv>): string {
  const forwarded = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const peer = c.env.incoming.socket.remoteAddress ?? "unknown";
  const client = [...forwarded, peer].at(
    -1 - c.var.parts.settings.TRUSTED_PROXIES,
  );
  return (client ?? peer).trim();
}
