import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Choice } from "./choice-row";
import { Icon } from "./icon";
import { Text } from "./text";
import { themedStyles, useColors } from "./theme";
import { border, opacity, radius, size, space } from "./tokens";
import { useWordWidth } from "./use-word-width";

const MARK_AND_EDGES = size.smallIcon + 3 * space.xs + 2 * border.thin;

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A few short choices side by side, each one tap. They wrap where a word would not fit. */
export function Segments<Value extends string | number | boolean>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labels = choices.map((choice) => choice.label);
  const flexBasis = useWordWidth(labels, "label") + MARK_AND_EDGES;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const checked = choice.value === value;
        const { band, onBand } = colors[choice.tone ?? "go"];
        return (
          <Pressable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={checked}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [
              styles.segment,
              { flexBasis },
              checked && { backgroundColor: band, borderColor: band },
              pressed && styles.pressed,
            ]}
          >
            {checked && (
              <Icon
                name="radiobox-marked"
                color={onBand}
                size={size.smallIcon}
              />
            )}
            <Text
              variant="label"
              style={[styles.label, checked && { color: onBand }]}
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  pressed: { opacity: opacity.pressed },
  label: { flexShrink: 1, textAlign: "center" },
}));
