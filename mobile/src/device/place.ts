import type { Point } from "@fieldwork/core/distance";
import type { ComponentType } from "react";
import type { Permission, Unsubscribe } from "./system";

export type { Point };

export type Fix = Point & {
  accuracyMetres: number | null;
  takenAt: Date;
  mocked: boolean;
};

export type Location = {
  /** Never asks the user. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<Permission>;
  /** Reports fixes until it is stopped. The first may be old, and none may come. */
  watch: (listener: (fix: Fix) => void) => Promise<Unsubscribe | "turned_off">;
};

export type Geocoder = {
  /** Such as "near Milan, Italy", or null with no known place in range. */
  placeNear: (point: Point) => Promise<string | null>;
};

/** A centre, and how many degrees are in view around it. */
export type Region = Point & { latSpan: number; lngSpan: number };

/** With a `count` above 1, a pin stands for a cluster. */
export type Pin = Point & { id: string; label: string; count?: number };

export type MapViewProps = {
  /** The map moves here whenever this changes. */
  region: Region;
  pins: Pin[];
  /** A map that is not interactive lets the page scroll over it. */
  interactive: boolean;
  onPinPress?: (pin: Pin) => void;
  onPress?: (point: Point) => void;
  onRegionChange?: (region: Region) => void;
};

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
