import { dateIn } from "@fieldwork/core/calendar";
import type { Session } from "./session";

/** The organization's date at this moment. `useToday` is the one that follows midnight. */
export function todayOf({ device, organization }: Session): string {
  return dateIn(device.clock.now(), organization.time_zone);
}
