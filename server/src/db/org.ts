import type { Organization } from "@fieldwork/core/api/accounts";
import type { Job } from "../jobs/queue";
import type { Change } from "../live/fan-out";
import type { Parts } from "../parts";
import type { Db } from "./connection";
import { orgScope } from "./org-scope";

/** The only way to an organization's data. */
export type Org = Organization & {
  /**
   * Every select, update and delete built on this sees this organization's
   * rows alone. A table named inside raw `sql` must be filtered by hand.
   */
  db: Db;
  transaction: <Result>(work: (org: Org) => Promise<Result>) => Promise<Result>;
  /** Tells open live streams. In a transaction, this waits for the commit. */
  announce: (change: Change) => void;
  /** In a transaction, the job is stored or rolled back with it. */
  enqueue: <Data extends object>(job: Job<Data>, data: Data) => Promise<void>;
};

export function openOrg(parts: Parts, organization: Organization): Org {
  function handle(db: Db, announce: Org["announce"]): Org {
    const org: Org = {
      db,
      announce,
      ...organization,
      enqueue: (job, data) => parts.jobs.enqueue(db, job, data),
      async transaction(work) {
        if (db.isTransaction) return work(org);

        const changes: Change[] = [];
        const result = await db
          .transaction()
          .execute((transaction) =>
            work(handle(transaction, (change) => changes.push(change))),
          );
        changes.forEach((change) => announce(change));
        return result;
      },
    };
    return org;
  }

  return handle(parts.db.withPlugin(orgScope(organization.id)), (change) =>
    parts.live.announce(organization.id, change),
  );
}

/** For jobs and signed links, which carry an organization's id and no member. */
export async function findOrg(
  parts: Parts,
  id: string,
): Promise<Org | undefined> {
  const organization = await parts.db
    .selectFrom("organizations")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  return organization && openOrg(parts, organization);
}
