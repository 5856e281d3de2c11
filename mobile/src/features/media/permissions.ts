import type { MediaKind } from "@fieldwork/core/form/field";
import type { Device } from "../../device/device";

/** Runs around a visit to the gallery or a permission dialog, during which Android may end the app. */
export type WhileAway = <Result>(
  visit: () => Promise<Result>,
) => Promise<Result>;

export type Sensor = "camera" | "microphone";

/** Asks for what capturing this kind needs, and names the first thing that is denied. */
export async function deniedSensor(
  { camera, recorder }: Device,
  kind: MediaKind,
): Promise<Sensor | undefined> {
  if (kind !== "audio" && (await camera.requestPermission()) === "denied")
    return "camera";
  if (kind !== "photo" && (await recorder.requestPermission()) === "denied")
    return "microphone";
  return undefined;
}
