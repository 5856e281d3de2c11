import type { Analytics } from "@fieldwork/core/api/analytics";
import { dateIn } from "@fieldwork/core/calendar";
import type { Org } from "../db/org";
import { analyseFields } from "./fields";
import { countOpenActions, countTimeliness } from "./follow-through";
import { sumOf, tallySubmissions } from "./tallies";
import { timelineOf } from "./timeline";
import type { TemplateFilter } from "./snapshot";

export async function analyse(
  org: Org,
  filter: TemplateFilter,
  now: Date,
): Promise<Analytics> {
  const { days, sites } = await tallySubmissions(org, filter);
  const { count, score } = sumOf(days);
  return {
    total: count,
    score,
    fields: await analyseFields(org, filter),
    timeline: timelineOf(days, filter, dateIn(now, org.time_zone)),
    sites,
    tasks: await countTimeliness(org, filter, now),
    open_actions: await countOpenActions(org, filter, now),
  };
}
