import type { Page, PageQuery } from "@fieldwork/core/api/common";
import type { Site, SiteChange, SiteRequest } from "@fieldwork/core/api/sites";
import { ROLES } from "@fieldwork/core/workflow/roles";
import { TO_DO_STATES } from "@fieldwork/core/workflow/task-states";
import { violates } from "../db/constraint";
import type { Org } from "../db/org";
import { pageById } from "../http/paging";
import { fieldProblem, notFound } from "../http/problem";
import { announceTask, AUDIENCE_COLUMNS } from "../tasks/announce";
import { requireWholePoint, workplaceAt } from "./workplace";

/** Archived sites too, since older tasks and submissions name them. */
export function listSites(org: Org, page: PageQuery): Promise<Page<Site>> {
  const query = org.db.selectFrom("sites").selectAll();
  return pageById(query, page, "sites");
}

export async function createSite(
  org: Org,
  { name, lat = null, lng = null }: SiteRequest,
): Promise<Site> {
  requireWholePoint(lat, lng);
  const site = await org.db
    .insertInto("sites")
    .values({ org_id: org.id, name, lat, lng })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(explainSecondName);
  org.announce({ entity: "site", id: site.id, roles: ROLES });
  return site;
}

export function changeSite(
  org: Org,
  siteId: string,
  change: SiteChange,
): Promise<Site> {
  return org.transaction(async (org) => {
    const site = await org.db
      .updateTable("sites")
      .set((eb) => ({ ...change, name: change.name ?? eb.ref("name") }))
      .where("id", "=", siteId)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound("site"))
      .catch(explainSecondName);
    requireWholePoint(site.lat, site.lng);

    await updateWorkAt(org, site);
    org.announce({ entity: "site", id: site.id, roles: ROLES });
    return site;
  });
}

/** Finished tasks keep the name and the point that they were done under. */
async function updateWorkAt(org: Org, site: Site): Promise<void> {
  await org.db
    .updateTable("schedules")
    .set(workplaceAt(site))
    .where("site_id", "=", site.id)
    .execute();
  const tasks = await org.db
    .updateTable("tasks")
    .set(workplaceAt(site))
    .where("site_id", "=", site.id)
    .where("state", "in", TO_DO_STATES)
    .returning(AUDIENCE_COLUMNS)
    .execute();
  tasks.forEach((task) => announceTask(org, task));
}

function explainSecondName(error: unknown): never {
  if (violates(error, "one_site_a_name")) {
    throw fieldProblem(
      "conflict",
      "name",
      "Another site already has this name.",
    );
  }
  throw error;
}
