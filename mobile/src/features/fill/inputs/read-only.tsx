import { answerText } from "@fieldwork/core/form/answer-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError, FieldFrame } from "../../../ui/field-frame";
import { Icon } from "../../../ui/icon";
import { Text } from "../../../ui/text";
import { useColors } from "../../../ui/theme";
import { space } from "../../../ui/tokens";
import type { InputProps } from "./input-props";

export function Note({ words: { label, hint, error } }: InputProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name="information-outline" color={useColors().info.ink} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="detail" muted>
            {hint}
          </Text>
        ) : null}
        {error ? <FieldError message={error} /> : null}
      </View>
    </View>
  );
}

export function Calculated({ state, words }: InputProps): ReactNode {
  const result = answerText(state.field, state.answer);
  return (
    <FieldFrame {...words}>
      {result ? (
        <Text selectable aria-live="polite">
          {result}
        </Text>
      ) : (
        <Text muted>Worked out from your answers.</Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: space.m },
  words: { flex: 1, gap: space.xs },
});
