import type { Unsubscribe } from "@fieldwork/mobile/src/device/system";
import { z } from "zod";

const STORAGE_KEY = "preview.conditions";

const permission = z.enum(["granted", "denied"]).catch("granted");

const conditions = z.object({
  network: z.enum(["wifi", "cellular", "offline"]).catch("wifi"),
  gps: z.enum(["good", "poor", "no_fix", "turned_off"]).catch("good"),
  camera: permission,
  microphone: permission,
  location: permission,
  notifications: permission,
  gallery: z.enum(["drawn", "files"]).catch("drawn"),
  app: z.enum(["foreground", "background"]).catch("foreground"),
  map: z.enum(["drawn", "none"]).catch("drawn"),
});

/**
 * What the panel sets and the stand-ins obey. They run in different frames,
 * which share localStorage and hear of each other's writes to it.
 */
export type Conditions = z.infer<typeof conditions>;

function parse(stored: string | null): Conditions {
  return conditions.parse(JSON.parse(stored ?? "{}"));
}

export function readConditions(): Conditions {
  return parse(localStorage.getItem(STORAGE_KEY));
}

export function setCondition(name: string, value: string): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...readConditions(), [name]: value }),
  );
}

export function onConditionChange<Name extends keyof Conditions>(
  name: Name,
  listener: (value: Conditions[Name]) => void,
): Unsubscribe {
  function compare({ key, oldValue, newValue }: StorageEvent): void {
    if (key !== STORAGE_KEY) return;
    const value = parse(newValue)[name];
    if (value !== parse(oldValue)[name]) listener(value);
  }
  window.addEventListener("storage", compare);
  return () => window.removeEventListener("storage", compare);
}
