import type { PermissionResponse } from "expo";
import type { Permission } from "../system";

type Query = () => Promise<PermissionResponse>;

/** On Android even a needless request puts the app in the background for a moment. */
export async function requestUnlessGranted(
  read: Query,
  request: Query,
): Promise<Permission> {
  const granted = (await read()).granted || (await request()).granted;
  return granted ? "granted" : "denied";
}
