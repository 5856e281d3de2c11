import type { Member } from "@fieldwork/core/api/accounts";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { activeMembership } from "../accounts/authorize";
import type { Parts } from "../parts";
import type { Change, Subscriber } from "./fan-out";

function mayHear(member: Member, { roles, members = [] }: Change): boolean {
  return (
    members.includes(member.id) || roles.some((role) => hasRole(member, role))
  );
}

/**
 * Passes on the changes that a member may hear of, by their present roles. It
 * asks the database only when a change names the member themselves.
 */
export function subscribeMember(
  parts: Parts,
  { id, org_id }: Member,
  subscriber: Subscriber,
): () => void {
  async function readMember(): Promise<Member | undefined> {
    try {
      return (await activeMembership(parts, org_id, id)).member;
    } catch {
      // Deactivated, or it cannot be told. Connecting again gives the reason.
      subscriber.end();
      return undefined;
    }
  }

  const unsubscribe = parts.live.subscribe(org_id, {
    hear(change) {
      if (change.entity === "member" && change.id === id)
        reading = readMember();
      void reading.then((member) => {
        if (member && mayHear(member, change)) subscriber.hear(change);
      });
    },
    end: subscriber.end,
  });
  // Again, since the roles may have changed between the request's check and subscribing.
  let reading = readMember();
  return unsubscribe;
}
