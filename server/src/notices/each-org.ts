import type { Organization } from "@fieldwork/core/api/accounts";
import { openOrg, type Org } from "../db/org";
import { loggable } from "../loggable";
import type { Parts } from "../parts";

/** One transaction each, so that one that fails holds up no other. The next run tries it again. */
export async function mailEachOrg(
  parts: Parts,
  organizations: Organization[],
  queueMails: (parts: Parts, org: Org) => Promise<void>,
): Promise<void> {
  for (const organization of organizations) {
    try {
      await openOrg(parts, organization).transaction((org) =>
        queueMails(parts, org),
      );
    } catch (error) {
      parts.log.error(
        { orgId: organization.id, ...loggable(error) },
        "mails were not queued",
      );
    }
  }
}
