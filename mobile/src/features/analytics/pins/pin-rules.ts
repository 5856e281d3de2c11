import {
  DEEPEST_ZOOM,
  type SubmissionPin,
} from "@fieldwork/core/api/analytics";
import type { Bbox } from "@fieldwork/core/api/bbox";
import type { Point, Region } from "../../../device/place";
import { MIN_SPAN_DEGREES, regionAround } from "../../map/region";

/** The width of the world at zoom 0. */
const WORLD_PIXELS = 256;

/** About 3 metres. Closer pins cover each other at any zoom. */
const SAME_SPOT_DEGREES = 0.00003;

/** The view that shows every submission behind these pins. */
export function regionOfPins(pins: SubmissionPin[]): Region {
  return regionAround(
    pins.flatMap((pin) => (pin.bbox ? cornersOf(pin.bbox) : pin)),
  );
}

function cornersOf([west, south, east, north]: Bbox): Point[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Its longitudes may pass 180 degrees, which the server understands. */
export function boxOf(region: Region): Bbox {
  const { latSpan, lngSpan } = region;
  // A map stretches toward the poles, so a wide view's centre is not midway between its edges.
  const latReach = latSpan * (0.5 + latSpan / 360);
  return boxAround(region, latReach, lngSpan / 2);
}

export function zoomOf({ lngSpan }: Region, widthPixels: number): number {
  const zoom = Math.log2((360 * widthPixels) / (lngSpan * WORLD_PIXELS));
  return Math.min(Math.max(Math.floor(zoom), 0), DEEPEST_ZOOM);
}

function boxAround(
  { lat, lng }: Point,
  latReach: number,
  lngReach: number,
): Bbox {
  return [lng - lngReach, lat - latReach, lng + lngReach, lat + latReach];
}

type PinAction = { open: string } | { zoomTo: Region } | { list: Bbox };

/** What a tap does, on the map or in its list of places. What zooming would not part is listed. */
export function actionOf(
  pin: SubmissionPin,
  all: SubmissionPin[],
  { onMap }: { onMap: boolean },
): PinAction {
  if (pin.bbox) {
    const region = regionOfPins([pin]);
    const canZoom = Math.max(region.latSpan, region.lngSpan) > MIN_SPAN_DEGREES;
    return onMap && canZoom ? { zoomTo: region } : { list: pin.bbox };
  }

  const isCovered =
    onMap &&
    all.some(
      (other) =>
        other !== pin &&
        Math.abs(other.lat - pin.lat) < SAME_SPOT_DEGREES &&
        Math.abs(other.lng - pin.lng) < SAME_SPOT_DEGREES,
    );
  if (pin.submission_id && !isCovered) return { open: pin.submission_id };
  return { list: boxAround(pin, SAME_SPOT_DEGREES, SAME_SPOT_DEGREES) };
}
