import { colleague, type Colleague } from "@fieldwork/core/api/accounts";
import type { Sql } from "../device/storage";
import { listMirrored, type Mirror } from "./mirror";
import { sortedByName } from "./sorted-by-name";

export const colleaguesMirror: Mirror<Colleague> = {
  name: "colleagues",
  entities: ["member"],
  path: () => "/members",
  item: colleague,
};

/** The member too, and those who were deactivated. */
export async function listColleagues(sql: Sql): Promise<Colleague[]> {
  const colleagues = await listMirrored(sql, colleaguesMirror);
  return sortedByName(colleagues, (member) => member.display_name);
}
