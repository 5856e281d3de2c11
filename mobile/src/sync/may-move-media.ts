import { getPreferences } from "../store/preferences";
import type { Local } from "../store/store";

export async function mayMoveMedia({ device, store }: Local): Promise<boolean> {
  if ((await device.network.state()) === "wifi") return true;
  return !(await store.read(getPreferences)).wifiOnlyMedia;
}
