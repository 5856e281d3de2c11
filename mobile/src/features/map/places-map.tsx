import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import type { MapViewProps, Pin } from "../../device/place";
import { useDevice } from "../../runtime-context";
import { LinkRow } from "../../ui/link-row";
import { Fact } from "../../ui/panel";
import { themedStyles } from "../../ui/theme";
import { border, radius, space } from "../../ui/tokens";
import { regionAround } from "./region";

const STILL_MAP_HEIGHT = 160;
const INTERACTIVE_MAP_HEIGHT = 320;
const COORDINATE_DECIMALS = 5;

/** Without a `region`, the map shows all its pins. */
type Props = Partial<MapViewProps> & { pins: Pin[]; height?: number };

/** Pins on a map or, on a phone that can draw none, as a list of places. */
export function PlacesMap({
  pins,
  region,
  interactive = false,
  height = interactive ? INTERACTIVE_MAP_HEIGHT : STILL_MAP_HEIGHT,
  ...handlers
}: Props): ReactNode {
  const styles = useStyles();
  const { MapView } = useDevice();
  const aroundPins = useMemo(() => regionAround(pins), [pins]);

  if (!MapView) {
    return (
      <View style={styles.list}>
        {pins.map((pin) => (
          <Place key={pin.id} pin={pin} onPress={handlers.onPinPress} />
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        pins={pins}
        region={region ?? aroundPins}
        interactive={interactive}
        {...handlers}
      />
    </View>
  );
}

type PlaceProps = { pin: Pin; onPress: MapViewProps["onPinPress"] };

function Place({ pin, onPress }: PlaceProps): ReactNode {
  const coordinates = [pin.lat, pin.lng]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS))
    .join(", ");
  if (!onPress) return <Fact label={pin.label} value={coordinates} />;
  return (
    <LinkRow
      icon={(pin.count ?? 1) > 1 ? "map-marker-multiple" : "map-marker"}
      label={pin.label}
      detail={coordinates}
      onPress={() => onPress(pin)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.s },
  frame: {
    overflow: "hidden",
    backgroundColor: colors.pressed,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
}));
