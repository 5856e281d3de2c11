import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { themedStyles, useColors } from "./theme";
import { border, radius, size, space, type Tone } from "./tokens";

export type Choice<Value = string> = {
  value: Value;
  label: string;
  detail?: string;
  /** Its colour once chosen. The default is "go". */
  tone?: Tone;
};

type Props = {
  kind: "radio" | "checkbox";
  choice: Choice<unknown>;
  checked: boolean;
  onPress: () => void;
};

const MARKS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
} as const;

export function ChoiceRow({
  kind,
  choice,
  checked,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = colors[choice.tone ?? "go"];
  return (
    <Pressable
      role={kind}
      aria-label={choice.label}
      accessibilityHint={choice.detail}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        checked && { backgroundColor: tone.wash, borderColor: tone.ink },
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={checked ? MARKS[kind].on : MARKS[kind].off}
        color={checked ? tone.ink : colors.outline}
      />
      <View style={styles.words}>
        <Text>{choice.label}</Text>
        {choice.detail ? (
          <Text variant="detail" muted>
            {choice.detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    padding: space.m,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
}));
