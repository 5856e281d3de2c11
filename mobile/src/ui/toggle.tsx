import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { Text } from "./text";
import { useColors } from "./theme";
import { opacity, size, space } from "./tokens";

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the target, since the system's switch is small for a glove. */
export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="detail" muted>
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          thumbColor={colors.onHolder}
          trackColor={{ true: colors.go.band, false: colors.outline }}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
  },
  pressed: { opacity: opacity.pressed },
  words: { flex: 1 },
  picture: { pointerEvents: "none" },
});
