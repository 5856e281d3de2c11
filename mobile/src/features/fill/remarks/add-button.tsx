import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "../../../ui/icon";
import { Text } from "../../../ui/text";
import { themedStyles, useColors } from "../../../ui/theme";
import { radius, size, space } from "../../../ui/tokens";

type Props = { icon: IconName; what: string; to: string; onPress: () => void };

/** Quieter than a `Button` and narrow enough for three in a row, so that the answer stays what stands out. */
export function AddButton({ icon, what, to, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`Add ${what.toLowerCase()}: ${to}`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={size.smallIcon} color={useColors().action} />
      <Text variant="label" style={styles.label}>
        {what}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.s,
    backgroundColor: colors.ground,
    borderRadius: radius.plate,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { color: colors.action },
}));
