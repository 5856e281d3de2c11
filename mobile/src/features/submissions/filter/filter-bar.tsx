import { SUBMISSION_STATE_NAMES } from "@fieldwork/core/workflow/submission";
import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Button } from "../../../ui/button";
import { Icon, type IconName } from "../../../ui/icon";
import { Row } from "../../../ui/row";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { themedStyles, useColors } from "../../../ui/theme";
import { border, opacity, radius, size, space } from "../../../ui/tokens";
import { useFormat } from "../../../ui/use-format";
import { FilterFields } from "./filter-fields";
import {
  FILTER_PARTS,
  without,
  type FilterPart,
  type FilterProps,
} from "./filter-parts";
import { useFilterChoices } from "./use-filter-choices";

const MAX_CHIP_WIDTH = 240;

/** One line that shows a filter and opens its fields. It belongs in a screen's `pinned`. */
export function FilterBar({
  filter,
  onChange,
  parts = FILTER_PARTS,
}: FilterProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const choices = useFilterChoices();
  const [open, setOpen] = useState(false);
  const active = parts.filter((part) => filter[part] !== undefined);

  function labelOf(part: FilterPart): string {
    const value = filter[part] ?? "";
    if (part === "from") return `From ${format.calendarDate(value)}`;
    if (part === "to") return `To ${format.calendarDate(value)}`;
    return choices[part].find((choice) => choice.value === value)?.label ?? "";
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="filter-variant"
          label={active.length > 0 ? `Filter (${active.length})` : "Filter"}
          onPress={() => setOpen(true)}
        />
        {active.map((part) => (
          <Chip
            key={part}
            active
            icon="close"
            label={labelOf(part)}
            spokenLabel={`Remove the filter ${labelOf(part)}`}
            onPress={() => onChange(without(filter, [part]))}
          />
        ))}
        {parts.includes("state") && !filter.state && (
          <Chip
            icon="inbox-arrow-down-outline"
            label={`Only ${SUBMISSION_STATE_NAMES.synced.toLowerCase()}`}
            onPress={() => onChange({ ...filter, state: "synced" })}
          />
        )}
      </ScrollView>
      {open && (
        <Sheet
          title="Filter"
          onClose={() => setOpen(false)}
          footer={
            <Row>
              <Button
                kind="plain"
                label="Clear all"
                disabled={active.length === 0}
                onPress={() => onChange(without(filter, parts))}
              />
              <Button grow label="Done" onPress={() => setOpen(false)} />
            </Row>
          }
        >
          <FilterFields filter={filter} onChange={onChange} parts={parts} />
        </Sheet>
      )}
    </View>
  );
}

type ChipProps = {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  active?: boolean;
  onPress: () => void;
};

function Chip({
  icon,
  label,
  spokenLabel = label,
  active,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        active && styles.active,
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={icon}
        size={size.smallIcon}
        color={active ? colors.go.ink : colors.ink}
      />
      <Text
        variant="label"
        numberOfLines={1}
        tone={active ? "go" : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: border.thin,
  },
  chips: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  chip: {
    minHeight: size.target,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    borderColor: colors.outline,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  active: { backgroundColor: colors.go.wash, borderColor: colors.go.ink },
  pressed: { opacity: opacity.pressed },
  label: { flexShrink: 1 },
}));
