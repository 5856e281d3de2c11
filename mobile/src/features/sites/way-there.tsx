import type { ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useAction } from "../../ui/use-action";
import { PlacesMap } from "../map/places-map";

type Props = { label: string; lat: number | null; lng: number | null };

/** A place on a map, with directions. A place without a position shows nothing. */
export function WayThere({ label, lat, lng }: Props): ReactNode {
  const { otherApps } = useDevice();
  const opening = useAction(otherApps.openDirections);
  if (lat === null || lng === null) return null;

  return (
    <>
      <PlacesMap pins={[{ id: "site", label, lat, lng }]} />
      <Banner
        tone="stop"
        message={opening.error && "No maps app could be opened."}
      />
      <Button
        kind="secondary"
        icon="directions"
        label="Directions"
        onPress={() => opening.run({ label, lat, lng })}
      />
    </>
  );
}
