import type {
  Site,
  Workplace,
  WorkplaceRequest,
} from "@fieldwork/core/api/sites";
import type { Org } from "../db/org";
import { fieldProblem, notFound, Problem } from "../http/problem";

export function workplaceAt(site: Site): Workplace {
  return {
    site_id: site.id,
    site_label: site.name,
    site_lat: site.lat,
    site_lng: site.lng,
  };
}

export function requireWholePoint(
  lat: number | null,
  lng: number | null,
): void {
  if ((lat === null) !== (lng === null))
    throw new Problem(
      "broken_rule",
      "A position needs both a latitude and a longitude.",
    );
}

/** The place that a new task or a schedule names. */
export async function resolveWorkplace(
  org: Org,
  request: WorkplaceRequest,
): Promise<Workplace> {
  if (!request.site_id) {
    const { site_label = "", site_lat = null, site_lng = null } = request;
    requireWholePoint(site_lat, site_lng);
    return { site_id: null, site_label, site_lat, site_lng };
  }

  const site = await org.db
    .selectFrom("sites")
    .selectAll()
    .where("id", "=", request.site_id)
    .executeTakeFirstOrThrow(() => notFound("site"));
  if (site.archived) {
    throw fieldProblem(
      "broken_rule",
      "site_id",
      "This site is archived. Choose another.",
    );
  }
  return workplaceAt(site);
}
