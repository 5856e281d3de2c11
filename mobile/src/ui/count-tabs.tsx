import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { border, size, space } from "./tokens";
import { useFormat } from "./use-format";

type Props<Group extends string> = {
  label: string;
  groups: { value: Group; label: string }[];
  counts: Record<Group, number> | undefined;
  /** The group that should be empty. */
  alarming: Group;
  value: Group;
  onChange: (group: Group) => void;
};

/** How many items each group of a list holds. A tap lists them. */
export function CountTabs<Group extends string>({
  label,
  groups,
  counts,
  alarming,
  value,
  onChange,
}: Props<Group>): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.plates}
    >
      {groups.map(({ value: group, label }) => {
        const count = counts ? format.number(counts[group]) : "–";
        const isAlarming = group === alarming && Boolean(counts?.[group]);
        return (
          <Pressable
            key={group}
            role="radio"
            aria-label={`${label}: ${count}`}
            aria-checked={group === value}
            onPress={() => onChange(group)}
            style={({ pressed }) => [
              styles.plate,
              group === value && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="title" tone={isAlarming ? "stop" : undefined}>
              {count}
            </Text>
            <Text variant="label" muted={group !== value}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: border.thin,
  },
  plates: { flexGrow: 1 },
  plate: {
    flexGrow: 1,
    minWidth: size.target,
    alignItems: "center",
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    borderBottomColor: "transparent",
    borderBottomWidth: space.xs,
  },
  chosen: { borderBottomColor: colors.action },
  pressed: { backgroundColor: colors.pressed },
}));
