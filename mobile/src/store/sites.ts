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

/** The sites in use, by name. */
export async function listSites(sql: Sql): Promise<Site[]> {
  return (await listAllSites(sql)).filter(({ archived }) => !archived);
}

export async function listAllSites(sql: Sql): Promise<Site[]> {
  return sortedByName(await listMirrored(sql, sitesMirror), ({ name }) => name);
}

export function getSite(sql: Sql, id: string): Promise<Site | null> {
  return getMirrored(sql, sitesMirror, id);
}
