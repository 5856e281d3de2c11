import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon, type IconName } from "./icon";
import { useColors } from "./theme";
import { radius, size } from "./tokens";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** For the top bar. */
  onHolder?: boolean;
  /** For one that is repeated down a screen. */
  muted?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  onHolder,
  muted,
}: Props): ReactNode {
  const colors = useColors();
  const plain = muted ? colors.muted : colors.ink;
  const ink = onHolder ? colors.onHolder : plain;
  const pressedFill = onHolder ? colors.go.band : colors.pressed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: pressedFill },
      ]}
    >
      <Icon name={icon} color={disabled ? colors.outline : ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.plate,
  },
});
