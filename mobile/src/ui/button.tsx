import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useColors } from "./theme";
import { border, opacity, radius, size, space, type Colors } from "./tokens";

type Kind = "primary" | "secondary" | "danger" | "plain";

type Props = {
  label: string;
  /** What a screen reader says, where `label` alone would be ambiguous. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Takes the free width in a `Row`. */
  grow?: boolean;
};

type Paint = { fill: string; edge: string; ink: string };

function paintOf(kind: Kind, disabled: boolean, colors: Colors): Paint {
  if (kind === "plain") {
    return {
      fill: "transparent",
      edge: "transparent",
      ink: disabled ? colors.muted : colors.action,
    };
  }
  if (disabled)
    return { fill: colors.pressed, edge: colors.pressed, ink: colors.muted };
  if (kind === "primary")
    return { fill: colors.action, edge: colors.action, ink: colors.onAction };

  const ink = kind === "danger" ? colors.stop.ink : colors.action;
  return { fill: colors.surface, edge: ink, ink };
}

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = "primary",
  icon,
  disabled = false,
  busy = false,
  grow,
}: Props): ReactNode {
  const { fill, edge, ink } = paintOf(kind, disabled, useColors());
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        kind === "primary" && styles.primary,
        kind === "plain" && styles.plain,
        grow && styles.grow,
        pressed && styles.pressed,
      ]}
    >
      {busy && <ActivityIndicator color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text variant="strong" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.plate,
    borderWidth: border.thick,
  },
  primary: { minHeight: size.primaryTarget },
  plain: { paddingHorizontal: space.s },
  grow: { flexGrow: 1, alignSelf: "stretch" },
  pressed: { opacity: opacity.pressed },
  label: { flexShrink: 1, textAlign: "center" },
});
