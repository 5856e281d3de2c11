import { isGps, type GpsAnswer } from "@fieldwork/core/form/answer";
import { answerText } from "@fieldwork/core/form/answer-text";
import type { FieldDef } from "@fieldwork/core/form/field";
import { MAX_GOOD_ACCURACY_METRES } from "@fieldwork/core/limits";
import { capitalized } from "@fieldwork/core/wording";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { FieldFrame } from "../../../ui/field-frame";
import { IconButton } from "../../../ui/icon-button";
import { Row } from "../../../ui/row";
import { Stamp } from "../../../ui/stamp";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/tokens";
import { useAction } from "../../../ui/use-action";
import { useFilling } from "../filling-context";
import type { InputProps } from "../inputs/input-props";
import { ManualPositionSheet } from "./manual-position-sheet";
import { SearchNotice } from "./search-notice";

export function GpsInput({ state, words, onAnswer }: InputProps): ReactNode {
  const locator = useFilling().locators.of(state.path);
  const search = useAtomValue(locator.search);
  const start = useAction(locator.start);
  const [typing, setTyping] = useState(false);
  const position = isGps(state.answer) ? state.answer : undefined;
  const startLabel = position ? "Update position" : "Get position";

  return (
    <FieldFrame {...words}>
      {position && (
        <Position
          field={state.field}
          position={position}
          onClear={() => onAnswer(undefined)}
        />
      )}
      {search && <SearchNotice search={search} locator={locator} />}
      <Banner tone="stop" message={start.error} />
      {search?.status !== "searching" && (
        <Button
          kind="secondary"
          icon="crosshairs-gps"
          label={search ? "Retry" : startLabel}
          busy={start.busy}
          onPress={start.run}
        />
      )}
      {search || start.error ? (
        <Button
          kind="secondary"
          icon="pencil-outline"
          label="Enter manually"
          onPress={() => setTyping(true)}
        />
      ) : null}
      {typing && (
        <ManualPositionSheet
          onSave={(typed) => {
            setTyping(false);
            void locator.answer(typed);
          }}
          onClose={() => setTyping(false)}
        />
      )}
    </FieldFrame>
  );
}

type PositionProps = {
  field: FieldDef;
  position: GpsAnswer;
  onClear: () => void;
};

function Position({ field, position, onClear }: PositionProps): ReactNode {
  const { address, accuracy_m, ...point } = position;
  const coordinates = answerText(field, point);
  return (
    <View style={styles.position}>
      <View style={styles.words}>
        {address ? <Text>{capitalized(address)}</Text> : null}
        {coordinates ? (
          <Text variant="detail" muted selectable>
            {coordinates}
          </Text>
        ) : null}
        <Row>
          {accuracy_m !== undefined && <Accuracy metres={accuracy_m} />}
          {position.source === "manual" && (
            <Stamp tone="caution" label="Manual" />
          )}
          {position.mocked && <Stamp tone="caution" label="Mock location" />}
        </Row>
      </View>
      <IconButton icon="close" label="Clear position" onPress={onClear} />
    </View>
  );
}

function Accuracy({ metres }: { metres: number }): ReactNode {
  return metres > MAX_GOOD_ACCURACY_METRES ? (
    <Stamp tone="caution" label={`Low accuracy: ${metres} metres`} />
  ) : (
    <Stamp tone="go" label={`Accurate to ${metres} metres`} />
  );
}

const styles = StyleSheet.create({
  position: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: space.xs,
  },
  words: { flex: 1, gap: space.xs },
});
