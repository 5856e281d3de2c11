import { site, type Site } from "@fieldwork/core/api/sites";
import type { Sql } from "../device/storage";
import { getMirrored, listMirrored, type Mirror } from "./mirror";
import { sortedByName } from "./sorted-by-name";

export const sitesMirror: Mirror<Site> = {
  name: "sites",
  entities: ["site"],
  path: () => "/sites",
  item: site,
};

/** By name, archived ones too. */
export async function listSites(sql: Sql): Promise<Site[]> {
  return sortedByName(await listMirrored(sql, sitesMirror), ({ name }) => name);
}

export function getSite(sql: Sql, id: string): Promise<Site | null> {
  return getMirrored(sql, sitesMirror, id);
}
