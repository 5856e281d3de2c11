import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { themedStyles, useColors } from "./theme";
import { opacity, size, space } from "./tokens";

export type LinkRowProps = {
  icon: IconName;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress: () => void;
};

/** One line of a menu, or of a panel that leads elsewhere. */
export function LinkRow({
  icon,
  label,
  detail,
  destructive,
  onPress,
}: LinkRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} color={destructive ? colors.stop.ink : colors.action} />
      <View style={styles.words}>
        <Text variant="strong" tone={destructive ? "stop" : undefined}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" muted>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.primaryTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.l,
    paddingVertical: space.xs,
  },
  pressed: { opacity: opacity.pressed, backgroundColor: colors.pressed },
  words: { flex: 1 },
}));
