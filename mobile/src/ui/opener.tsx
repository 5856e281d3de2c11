import type { ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { border, radius, size, space } from "./tokens";

type Props = {
  label: string;
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a button that empties the field. */
  onClear?: () => void;
};

/** Looks like a text box, and opens a picker. */
export function Opener({
  label,
  value,
  placeholder,
  icon,
  onPress,
  onClear,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? placeholder}
        onPress={() => {
          // Or the box that was typed in last would scroll back into view once the picker closes.
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Text muted={value === undefined} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Pressable>
      {onClear && value !== undefined && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  box: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  pressed: { backgroundColor: colors.pressed },
  value: { flex: 1 },
}));
