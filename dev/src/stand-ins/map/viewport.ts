import type { Size } from "@fieldwork/mobile/src/device/capture";
import type { Point, Region } from "@fieldwork/mobile/src/device/place";

const MIN_PIXELS_PER_DEGREE = 2;
const MAX_PIXELS_PER_DEGREE = 1_000_000;
const MAX_LATITUDE = 85;

export type Pixel = { x: number; y: number };

/** What the map shows. `scale` is in pixels to a degree of latitude. */
export type Viewport = Size & { centre: Point; scale: number };

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Meridians draw together toward the poles. Whole degrees keep this steady in a drag. */
function narrowingAt({ lat }: Point): number {
  return Math.cos(
    (Math.round(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)) * Math.PI) / 180,
  );
}

export function viewportShowing(region: Region, size: Size): Viewport {
  const scale = Math.min(
    size.height / region.latSpan,
    size.width / (region.lngSpan * narrowingAt(region)),
  );
  return zoomed(
    { ...size, centre: { lat: region.lat, lng: region.lng }, scale },
    1,
  );
}

export function regionOf({ centre, scale, width, height }: Viewport): Region {
  return {
    ...centre,
    latSpan: height / scale,
    lngSpan: width / (scale * narrowingAt(centre)),
  };
}

export function pixelOf(
  { centre, scale, width, height }: Viewport,
  point: Point,
): Pixel {
  return {
    x: width / 2 + (point.lng - centre.lng) * scale * narrowingAt(centre),
    y: height / 2 - (point.lat - centre.lat) * scale,
  };
}

export function pointAt(
  { centre, scale, width, height }: Viewport,
  { x, y }: Pixel,
): Point {
  return {
    lat: clamp(
      centre.lat - (y - height / 2) / scale,
      -MAX_LATITUDE,
      MAX_LATITUDE,
    ),
    lng: clamp(
      centre.lng + (x - width / 2) / (scale * narrowingAt(centre)),
      -180,
      180,
    ),
  };
}

export function dragged(viewport: Viewport, by: Pixel): Viewport {
  const centre = pointAt(viewport, {
    x: viewport.width / 2 - by.x,
    y: viewport.height / 2 - by.y,
  });
  return { ...viewport, centre };
}

export function zoomed(viewport: Viewport, factor: number): Viewport {
  return {
    ...viewport,
    scale: clamp(
      viewport.scale * factor,
      MIN_PIXELS_PER_DEGREE,
      MAX_PIXELS_PER_DEGREE,
    ),
  };
}
