import type { TaskCounts } from "@fieldwork/core/api/tasks";
import { TASK_STATES } from "@fieldwork/core/workflow/task-states";
import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";
import { Text } from "../../ui/text";
import { themedStyles } from "../../ui/theme";
import { border, size, space } from "../../ui/tokens";
import { useFormat } from "../../ui/use-format";
import { TASK_LOOKS } from "./task-look";

export type TaskGroup = keyof TaskCounts;

const GROUPS: TaskGroup[] = ["to_do", "overdue", ...TASK_STATES];

type Props = {
  counts: TaskCounts | undefined;
  value: TaskGroup;
  onChange: (group: TaskGroup) => void;
};

/** How many tasks are in each state. A tap lists them. */
export function TaskGroups({ counts, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Tasks to list"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.plates}
    >
      {GROUPS.map((group) => {
        const label = group === "to_do" ? "To do" : TASK_LOOKS[group].label;
        const count = counts ? format.number(counts[group]) : "–";
        const isAlarming = group === "overdue" && Boolean(counts?.overdue);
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
  plates: { paddingHorizontal: space.s },
  plate: {
    minWidth: size.target,
    alignItems: "center",
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomColor: "transparent",
    borderBottomWidth: space.xs,
  },
  chosen: { borderBottomColor: colors.action },
  pressed: { backgroundColor: colors.pressed },
}));
