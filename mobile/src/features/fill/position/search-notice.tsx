import { MAX_GOOD_ACCURACY_METRES } from "@fieldwork/core/limits";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Fix } from "../../../device/place";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Row } from "../../../ui/row";
import { Text } from "../../../ui/text";
import { useColors } from "../../../ui/theme";
import { DeniedBanner } from "../../media/denied-banner";
import type { Locator } from "./locator";
import type { Search } from "./watch-position";

function warningFor({ accuracyMetres }: Fix): string {
  if (accuracyMetres === null)
    return "The phone does not say how accurate this reading is.";
  return `This reading may be ${Math.ceil(accuracyMetres)} m off, and ${MAX_GOOD_ACCURACY_METRES} m or less is wanted. Open sky helps, as does allowing precise location.`;
}

/** How the search for a position is going, or why it ended without one. */
export function SearchNotice({
  search: { status, rough },
  locator,
}: {
  search: Search;
  locator: Locator;
}): ReactNode {
  const colors = useColors();
  if (status === "denied") return <DeniedBanner denied="location" />;
  if (status === "turned_off")
    return (
      <Banner
        tone="caution"
        message="Location is turned off on this phone. Turn it on and retry, or enter the place yourself."
      />
    );
  if (status === "timed_out" && !rough)
    return (
      <Banner
        tone="caution"
        message="No position was found. Retry under open sky, or enter the place yourself."
      />
    );

  return (
    <>
      {status === "searching" && (
        <Row>
          <ActivityIndicator color={colors.action} />
          <Text variant="detail" aria-live="polite" style={styles.searching}>
            Finding your position. You can carry on meanwhile.
          </Text>
          <Button kind="plain" label="Cancel" onPress={locator.cancel} />
        </Row>
      )}
      {rough && (
        <Banner tone="caution" message={warningFor(rough)}>
          <Button
            kind="secondary"
            label="Keep this reading"
            onPress={() => void locator.keepFix(rough)}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ searching: { flex: 1 } });
