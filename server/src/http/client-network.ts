import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import type { PublicEnv } from "./env";

/** Of an IPv6 address's eight parts, a subscriber can choose the last four freely. */
const IPV6_NETWORK_PARTS = 4;

/** Some proxies write "203.0.113.7:5120" or "[2001:db8::7]:5120". */
const WITH_PORT = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/;

/** Where a request came from, as limits count it. */
export function clientNetwork(c: Context<PublicEnv>): string {
  const written = clientAddress(c).replace(WITH_PORT, "$1$2");
  if (!ipaddr.isValid(written)) return written;

  const address = ipaddr.process(written);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PARTS).join(":")
    : address.toString();
}

/**
 * Each proxy adds to X-Forwarded-For the address that it heard from. Whatever
 * stands before the trusted proxies' entries was written by the client.
 */
function clientAddress(c: Context<PublicEnv>): string {
  const forwarded = c.req.header("x-forwarded-for")?.split(",") ?? [];
  const peer = c.env.incoming.socket.remoteAddress ?? "unknown";
  const client = [...forwarded, peer].at(
    -1 - c.var.parts.settings.TRUSTED_PROXIES,
  );
  return (client ?? peer).trim();
}
