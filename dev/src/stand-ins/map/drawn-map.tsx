import type { Size } from "@fieldwork/mobile/src/device/capture";
import type { MapViewProps } from "@fieldwork/mobile/src/device/place";
import {
  useRef,
  useState,
  type PointerEvent,
  type ReactNode,
  type WheelEvent,
} from "react";
import { StyleSheet, View } from "react-native";
import { FILL_PARENT } from "../fill-parent";
import { Marker } from "./marker";
import { Streets } from "./streets";
import {
  dragged,
  pixelOf,
  pointAt,
  regionOf,
  viewportShowing,
  zoomed,
  type Pixel,
  type Viewport,
} from "./viewport";

const TAP_SLOP_PIXELS = 5;
const WHEEL_PIXELS_PER_DOUBLING = 250;
const WHEEL_REST_MS = 200;

/** A map that needs no tiles. Drag to pan, and turn the wheel to zoom. */
export function DrawnMap(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>();

  function measure({ width, height }: Size): void {
    // A screen that another one covers measures nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => measure(event.nativeEvent.layout)}
    >
      {/* A new region is a new key, so the map starts afresh there. */}
      {size && (
        <SizedMap key={JSON.stringify(props.region)} {...props} size={size} />
      )}
    </View>
  );
}

function SizedMap({
  region,
  size,
  pins,
  interactive,
  onPress,
  onPinPress,
  onRegionChange,
}: MapViewProps & { size: Size }): ReactNode {
  const [shown, setShown] = useState(region);
  const grip = useRef<{ at: Pixel; viewport: Viewport }>(null);
  const wheelRest = useRef<number>(undefined);
  const viewport = viewportShowing(shown, size);

  function grab(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    grip.current = { at: pixelUnder(event), viewport };
  }

  function drag(event: PointerEvent): void {
    if (!grip.current) return;
    setShown(
      regionOf(
        dragged(grip.current.viewport, travelFrom(grip.current.at, event)),
      ),
    );
  }

  function release(event: PointerEvent): void {
    if (!grip.current) return;
    const { x, y } = travelFrom(grip.current.at, event);
    grip.current = null;
    if (Math.hypot(x, y) > TAP_SLOP_PIXELS) onRegionChange?.(shown);
    else onPress?.(pointAt(viewport, pixelUnder(event)));
  }

  function zoom(event: WheelEvent): void {
    const next = regionOf(
      zoomed(viewport, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    );
    setShown(next);
    window.clearTimeout(wheelRest.current);
    wheelRest.current = window.setTimeout(
      () => onRegionChange?.(next),
      WHEEL_REST_MS,
    );
  }

  return (
    <svg
      role="group"
      aria-label="Map"
      textAnchor="middle"
      style={{
        ...FILL_PARENT,
        font: "600 13px system-ui, sans-serif",
        userSelect: "none",
        touchAction: "none",
        pointerEvents: interactive ? "auto" : "none",
      }}
      onPointerDown={grab}
      onPointerMove={drag}
      onPointerUp={release}
      onWheel={zoom}
    >
      <Streets viewport={viewport} />
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          pin={pin}
          at={pixelOf(viewport, pin)}
          onPress={() => onPinPress?.(pin)}
        />
      ))}
    </svg>
  );
}

function pixelUnder(event: PointerEvent): Pixel {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function travelFrom(start: Pixel, event: PointerEvent): Pixel {
  const { x, y } = pixelUnder(event);
  return { x: x - start.x, y: y - start.y };
}
