import type { FieldDef } from "@fieldwork/core/form/field";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { FieldError } from "../../ui/field-frame";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { themedStyles, useColors } from "../../ui/theme";
import { border, radius, size, space } from "../../ui/tokens";
import { conditionText, labelOf, ruleTexts } from "./edit/describe";
import { kindOf } from "./edit/field-kinds";
import { KIND_NAMES } from "./kind-names";

type Props = {
  field: FieldDef;
  fields: FieldDef[];
  problem?: string;
  /** Without it the row is only read, and so shows its texts in full. */
  onPress?: () => void;
  beside?: ReactNode;
  below?: ReactNode;
};

/** One field of a form's outline. */
export function FieldRow({
  field,
  fields,
  problem,
  onPress,
  beside,
  below,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const kind = KIND_NAMES[kindOf(field)];
  const lines = onPress ? 3 : undefined;
  return (
    <View
      style={[
        styles.plate,
        field.type === "section" && styles.section,
        problem !== undefined && styles.faulty,
      ]}
    >
      <View style={styles.top}>
        <Pressable
          role={onPress && "button"}
          disabled={!onPress}
          onPress={() => onPress?.()}
          style={({ pressed }) => [styles.face, pressed && styles.pressed]}
        >
          <Icon name={kind.icon} color={colors.action} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={lines}>
              {labelOf(field)}
            </Text>
            {!onPress && field.hint ? (
              <Text variant="detail">{field.hint}</Text>
            ) : null}
            <Text variant="detail" muted numberOfLines={lines}>
              {[kind.label, ...ruleTexts(field)].join(" · ")}
            </Text>
            {field.show_if && (
              <Text variant="detail" tone="info" numberOfLines={lines}>
                {`Shown if ${conditionText(field.show_if, fields)}`}
              </Text>
            )}
            {problem ? <FieldError message={problem} /> : null}
          </View>
        </Pressable>
        {beside}
      </View>
      {below}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  section: {
    marginTop: space.m,
    backgroundColor: colors.go.wash,
    borderColor: colors.action,
    borderTopLeftRadius: radius.tagEnd,
    borderTopRightRadius: radius.tagEnd,
  },
  faulty: { borderColor: colors.stop.ink },
  top: { flexDirection: "row", alignItems: "center" },
  face: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    gap: space.m,
    padding: space.m,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, gap: space.xs / 2 },
}));
