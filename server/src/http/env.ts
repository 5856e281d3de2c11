import type { Member } from "@fieldwork/core/api/accounts";
import type { HttpBindings } from "@hono/node-server";
import type { Org } from "../db/org";
import type { Parts } from "../parts";

/** What a route that needs no access token can read from `c.var`. */
export type PublicEnv = { Bindings: HttpBindings; Variables: { parts: Parts } };

/** What a route behind `requireMember` can read from `c.var`. */
export type MemberEnv = {
  Bindings: HttpBindings;
  Variables: { parts: Parts; member: Member; org: Org };
};
