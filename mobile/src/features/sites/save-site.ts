import { site, type SiteChange } from "@fieldwork/core/api/sites";
import type { Session } from "../../account/session";
import { putMirrored } from "../../store/mirror";
import { sitesMirror } from "../../store/sites";

/** Without an id, it adds a site. The phone's copy shows the result at once. */
export async function saveSite(
  { api, store }: Session,
  id: string | undefined,
  change: SiteChange,
): Promise<void> {
  const saved = id
    ? await api.patch(`/sites/${id}`, change, site)
    : await api.post("/sites", change, site);
  await store.write(["sites"], (sql) => putMirrored(sql, sitesMirror, saved));
}
