import Constants from "expo-constants";
import { lazy, Suspense, type ReactNode } from "react";
import { Platform } from "react-native";
import type { MapView, MapViewProps } from "../place";

const NativeMap = lazy(() => import("./native-map"));

function LazyMap(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <NativeMap {...props} />
    </Suspense>
  );
}

/** Google's map crashes the app without a key. Apple's needs none. */
const canDrawMaps =
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasMapsKey === true;

export const ExpoMapView: MapView | null = canDrawMaps ? LazyMap : null;
