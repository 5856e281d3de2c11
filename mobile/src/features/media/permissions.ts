import type { MediaKind } from "@fieldwork/core/form/field";
import type { Device } from "../../device/device";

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
