import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  Marker,
  type LatLng,
  type Region as NativeRegion,
} from "react-native-maps";
import { Text } from "../../ui/text";
import { themedStyles, useColors } from "../../ui/theme";
import { border, radius, size, space } from "../../ui/tokens";
import type { MapViewProps, Pin, Region } from "../place";

/** Apple's map throws on a region that is larger than the world. */
function toNative({ lat, lng, latSpan, lngSpan }: Region): NativeRegion {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(latSpan, 2 * (90 - Math.abs(lat))),
    longitudeDelta: Math.min(lngSpan, 359),
  };
}

function fromNative(region: NativeRegion): Region {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latSpan: region.latitudeDelta,
    // Android gives a negative span across the antimeridian.
    lngSpan:
      region.longitudeDelta < 0
        ? region.longitudeDelta + 360
        : region.longitudeDelta,
  };
}

export default function NativeMap({
  region,
  pins,
  interactive,
  onPinPress,
  onPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const shown = useRef(region);
  const [initialRegion] = useState(() => toNative(region));
  const [ready, setReady] = useState(false);

  const { lat, lng, latSpan, lngSpan } = region;
  useEffect(() => {
    // Moving to the region that the map has just reported would make it drift.
    const isShown =
      shown.current.lat === lat &&
      shown.current.lng === lng &&
      shown.current.lngSpan === lngSpan;
    if (ready && !isShown)
      map.current?.animateToRegion(toNative({ lat, lng, latSpan, lngSpan }));
  }, [ready, lat, lng, latSpan, lngSpan]);

  const pressAt = ({ latitude, longitude }: LatLng): void =>
    onPress?.({ lat: latitude, lng: longitude });

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={interactive ? "auto" : "none"}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== "marker-press")
            pressAt(nativeEvent.coordinate);
        }}
        onPoiClick={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
        onRegionChangeComplete={(next) => {
          shown.current = fromNative(next);
          onRegionChange?.(shown.current);
        }}
      >
        {pins.map((pin) => (
          <PinMarker
            // Android draws a marker once, so a new count needs a new marker.
            key={`${pin.id} ${pin.count}`}
            pin={pin}
            onPress={onPinPress}
          />
        ))}
      </MapView>
    </View>
  );
}

function PinMarker({
  pin,
  onPress,
}: {
  pin: Pin;
  onPress: MapViewProps["onPinPress"];
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { lat, lng, label, count = 1 } = pin;
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      accessibilityLabel={label}
      title={onPress ? undefined : label}
      pinColor={colors.action}
      onPress={() => onPress?.(pin)}
    >
      {count > 1 ? (
        <View style={styles.cluster}>
          <Text variant="label" style={styles.count}>
            {count}
          </Text>
        </View>
      ) : null}
    </Marker>
  );
}

const useStyles = themedStyles((colors) => ({
  cluster: {
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.s,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.action,
    borderColor: colors.onAction,
    borderWidth: border.thick,
    borderRadius: radius.tagEnd,
  },
  count: { color: colors.onAction },
}));
