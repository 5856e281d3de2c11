import * as ExpoLocation from "expo-location";
import type { Location } from "../place";
import { requestUnlessGranted } from "./permission";

const WATCH: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.Highest,
  // Fixes must keep coming, and improving, while the user stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would insist on Google's network location, where GPS alone does.
  mayShowUserSettingsDialog: false,
};

export const expoLocation: Location = {
  hasPermission: async () =>
    (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPermission: () =>
    requestUnlessGranted(
      ExpoLocation.getForegroundPermissionsAsync,
      ExpoLocation.requestForegroundPermissionsAsync,
    ),
  async watch(listener) {
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return "turned_off";

    const subscription = await ExpoLocation.watchPositionAsync(
      WATCH,
      ({ coords, timestamp, mocked = false }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMetres: coords.accuracy,
          takenAt: new Date(timestamp),
          mocked,
        }),
    );
    return () => subscription.remove();
  },
};
