import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { useColors } from "./theme";
import { size, space } from "./tokens";

export type FieldWords = {
  label: string;
  hint?: string;
  error?: string;
  required?: boolean;
  /** A small control at the end of the label. */
  accessory?: ReactNode;
};

/** A control with its label and hint above it, and its error below. */
export function FieldFrame({
  label,
  hint,
  error,
  required,
  accessory,
  children,
}: FieldWords & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text
            variant="strong"
            aria-label={required ? `${label}, required` : undefined}
          >
            <Text variant="strong">{label}</Text>
            {required && (
              <Text variant="strong" tone="stop">
                {"\u00A0*"}
              </Text>
            )}
          </Text>
          {hint ? (
            <Text variant="detail" muted>
              {hint}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color={colors.stop.ink} size={size.smallIcon} />
      <Text
        role="alert"
        aria-live="polite"
        variant="label"
        tone="stop"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.s },
  head: { flexDirection: "row", alignItems: "flex-start" },
  words: { flex: 1 },
  error: { flexDirection: "row", gap: space.xs },
  message: { flex: 1 },
});
