import { MINUTE_MS } from "@fieldwork/core/calendar";
import type { Device } from "../device/device";

/** Now, in the phone's own offset: "2027-03-28T14:05:00.000+02:00". */
export function localInstant({ clock }: Device): string {
  const offsetMs = clock.offsetMinutes() * MINUTE_MS;
  const wall = new Date(clock.now().getTime() + offsetMs).toISOString();
  const hoursAndMinutes = new Date(Math.abs(offsetMs))
    .toISOString()
    .slice(11, 16);
  return wall.replace("Z", (offsetMs < 0 ? "-" : "+") + hoursAndMinutes);
}
