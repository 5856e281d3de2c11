import { dateIn } from "@fieldwork/core/calendar";
import { useSession } from "../account/session-context";
import { useNow } from "./use-now";

/** The date in the organization's time zone, which is what due dates go by. */
export function useToday(): string {
  return dateIn(useNow(), useSession().organization.time_zone);
}
