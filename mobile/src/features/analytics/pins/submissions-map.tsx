import {
  submissionPins,
  type AnalyticsFilter,
  type SubmissionPin,
} from "@fieldwork/core/api/analytics";
import type { Bbox } from "@fieldwork/core/api/bbox";
import type { Entity } from "@fieldwork/core/api/events";
import { counted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { withQuery } from "../../../api/api";
import type { Pin, Region } from "../../../device/place";
import { useDevice } from "../../../runtime-context";
import { Button } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import type { Format } from "../../../ui/format";
import { Loaded } from "../../../ui/loaded";
import { themedStyles } from "../../../ui/theme";
import { space } from "../../../ui/tokens";
import { useFormat } from "../../../ui/use-format";
import { PlacesMap } from "../../map/places-map";
import { useFigures } from "../use-figures";
import { actionOf, boxOf, regionOfPins, zoomOf } from "./pin-rules";
import { SpotSheet } from "./spot-sheet";

const PLACED: Entity[] = ["submission"];

type Props = { templateId: string; filter: AnalyticsFilter };

export function SubmissionsMap({ templateId, filter }: Props): ReactNode {
  const { width } = useWindowDimensions();
  // Until the map is moved, it asks for the whole world.
  const [view, setView] = useState<Region>();
  const [spot, setSpot] = useState<Bbox>();
  const path = withQuery(`/templates/${templateId}/pins`, {
    ...filter,
    bbox: view && boxOf(view).join(),
    zoom: view && zoomOf(view, width),
  });
  const { data, error, refetch } = useFigures(PLACED, path, submissionPins);

  // The map keeps its pins while those of a new view load, or fail to.
  const [pins, setPins] = useState(data?.items);
  if (data && data.items !== pins) setPins(data.items);

  return (
    <>
      <Loaded query={{ data: pins, error, refetch }}>
        {(loaded) =>
          loaded.length === 0 && !view ? (
            <EmptyState
              icon="map-marker-off-outline"
              title="Nothing to put on a map"
              message="A submission is placed by its first GPS answer. Add a GPS question to the form, or widen the filter."
            />
          ) : (
            <PinsMap pins={loaded} onMove={setView} onList={setSpot} />
          )
        }
      </Loaded>
      {spot && (
        <SpotSheet
          filter={{ ...filter, template_id: templateId }}
          bbox={spot}
          onClose={() => setSpot(undefined)}
        />
      )}
    </>
  );
}

type PinsMapProps = {
  pins: SubmissionPin[];
  onMove: (view: Region) => void;
  onList: (spot: Bbox) => void;
};

function PinsMap({ pins, onMove, onList }: PinsMapProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { MapView } = useDevice();
  const [firstView] = useState(() => regionOfPins(pins));
  const [region, setRegion] = useState(firstView);
  const markers = pins.map((pin) => markerOf(pin, format));
  const total = pins.reduce((sum, { count }) => sum + count, 0);

  function moveTo(next: Region): void {
    setRegion(next);
    onMove(next);
  }

  function press({ id }: Pin): void {
    const pin = pins.find((each) => idOf(each) === id);
    if (!pin) return;

    const action = actionOf(pin, pins, { onMap: MapView !== null });
    if ("open" in action) router.navigate(`/submissions/${action.open}`);
    else if ("zoomTo" in action) moveTo(action.zoomTo);
    else onList(action.list);
  }

  if (!MapView) {
    return (
      <ScrollView contentContainerStyle={styles.places}>
        <PlacesMap pins={markers} onPinPress={press} />
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.fill}>
        <MapView
          interactive
          region={region}
          pins={markers}
          onPinPress={press}
          onRegionChange={moveTo}
        />
      </View>
      <View style={styles.legend}>
        <Button
          kind="plain"
          icon="format-list-bulleted"
          label={`${total} in view`}
          spokenLabel={`List ${counted(total, "submission")} in view`}
          disabled={total === 0}
          onPress={() => onList(boxOf(region))}
        />
        <Button
          kind="plain"
          label="Show all"
          onPress={() => moveTo(firstView)}
        />
      </View>
    </>
  );
}

function idOf({ submission_id, lat, lng }: SubmissionPin): string {
  return submission_id ?? `${lat},${lng}`;
}

function markerOf(pin: SubmissionPin, format: Format): Pin {
  const { lat, lng, count, author_name, filed_at } = pin;
  const label = filed_at
    ? `${author_name}, ${format.moment(filed_at)}`
    : counted(count, "submission");
  return { id: idOf(pin), lat, lng, count, label };
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  places: { padding: space.l },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    backgroundColor: colors.surface,
  },
}));
