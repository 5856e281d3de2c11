import type { FormContext } from "@fieldwork/core/formula/context";
import type { Device } from "../../device/device";
import { localInstant } from "../../store/local-instant";
import { formContextOf } from "../../store/submit";

/** Its clock runs, so that an entry added an hour into the form gets that time from `now()`. */
export function runningContext(
  device: Device,
  draft: Parameters<typeof formContextOf>[1],
): FormContext {
  return {
    ...formContextOf(device, draft),
    get now() {
      return localInstant(device);
    },
    get today() {
      return formContextOf(device, draft).today;
    },
  };
}
