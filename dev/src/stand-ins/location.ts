import type { Fix, Location } from "@fieldwork/mobile/src/device/place";
import { readConditions } from "../preview/conditions";

/** In Salford, at the gate of one of the demo organization's sites. */
const STANDING_AT = { lat: 53.4721, lng: -2.2935 };
const FIX_INTERVAL_MS = 700;
const ACCURACY_METRES = { good: 6, poor: 180 };
const METRES_PER_DEGREE = 111_000;

export const location: Location = {
  hasPermission: async () => readConditions().location === "granted",
  requestPermission: async () => readConditions().location,
  async watch(listener) {
    if (readConditions().gps === "turned_off") return "turned_off";

    const fixes = setInterval(() => {
      const { gps } = readConditions();
      if (gps === "good" || gps === "poor")
        listener(fixWithin(ACCURACY_METRES[gps]));
    }, FIX_INTERVAL_MS);
    return () => clearInterval(fixes);
  },
};

function fixWithin(accuracyMetres: number): Fix {
  const drift = (): number =>
    ((Math.random() - 0.5) * accuracyMetres) / METRES_PER_DEGREE;
  return {
    lat: STANDING_AT.lat + drift(),
    lng: STANDING_AT.lng + drift(),
    accuracyMetres,
    takenAt: new Date(),
    mocked: false,
  };
}
