import type { Option } from "@fieldwork/core/form/field";
import { counted } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "../../../../ui/icon";
import { Stamp } from "../../../../ui/stamp";
import { Text } from "../../../../ui/text";
import { themedStyles } from "../../../../ui/theme";
import { border, radius, size, space } from "../../../../ui/tokens";
import { columnsText, type Column } from "../../edit/choice-filter";
import { labelOf } from "../../edit/describe";

export function OptionRow({
  option,
  columns,
  onPress,
}: {
  option: Option;
  columns: Column[];
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text numberOfLines={3} style={styles.label}>
          {labelOf(option)}
        </Text>
        {option.finding && <Stamp label="Finding" tone="stop" />}
        {option.score !== undefined && (
          <Stamp label={counted(option.score, "point")} tone="neutral" />
        )}
        {columns.length > 0 && (
          <Text
            variant="detail"
            tone="info"
            numberOfLines={2}
            style={styles.columns}
          >
            {columnsText(option, columns)}
          </Text>
        )}
      </View>
      <Icon name="pencil-outline" />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    padding: space.m,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  columns: { width: "100%" },
}));
