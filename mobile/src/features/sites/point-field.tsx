import { readCoordinates } from "@fieldwork/core/form/typed-coordinates";
import { useState, type ReactNode } from "react";
import type { Region } from "../../device/place";
import { useDevice } from "../../runtime-context";
import { Button } from "../../ui/button";
import { TextField } from "../../ui/text-field";
import { PlacesMap } from "../map/places-map";
import { regionAround } from "../map/region";
import { pointOf, pointText } from "./typed-point";
import { useHere } from "./use-here";
import { useSites } from "./use-sites";

type Props = {
  typed: string;
  error: string | undefined;
  onChange: (typed: string) => void;
};

/** Typed coordinates, which a tap on the map fills in. */
export function PointField({ typed, error, onChange }: Props): ReactNode {
  const { MapView } = useDevice();
  const sites = useSites().data ?? [];
  const here = useHere(MapView !== null);
  const [region, setRegion] = useState<Region>();
  const read = readCoordinates(typed);
  const pins = read.ok
    ? [{ id: "point", label: "Chosen point", lat: read.lat, lng: read.lng }]
    : [];

  function openMap(): void {
    const landmarks = [here, ...sites.map(({ lat, lng }) => pointOf(lat, lng))];
    setRegion(
      regionAround(
        read.ok ? pins : landmarks.filter((point) => point !== null),
      ),
    );
  }

  function type(text: string): void {
    const point = readCoordinates(text);
    if (region && point.ok) setRegion(regionAround([point]));
    onChange(text);
  }

  return (
    <>
      <TextField
        label="Coordinates"
        hint={
          region
            ? "Type them, or tap the map."
            : "Optional. They give a map and directions."
        }
        placeholder="Latitude, longitude"
        error={error}
        value={typed}
        onChangeText={type}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {region && (
        <PlacesMap
          interactive
          region={region}
          pins={pins}
          onPress={(point) => onChange(pointText(point))}
        />
      )}
      {MapView && !region && (
        <Button
          kind="secondary"
          icon="map-marker-plus"
          label="Choose on the map"
          onPress={openMap}
        />
      )}
    </>
  );
}
