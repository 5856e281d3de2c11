import { MAX_FIELDS } from "@fieldwork/core/limits";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "../../../ui/icon";
import { LinkRow } from "../../../ui/link-row";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { themedStyles, useColors } from "../../../ui/theme";
import { border, radius, size, space } from "../../../ui/tokens";
import { useWordWidth } from "../../../ui/use-word-width";
import type { Editor } from "../edit/editor";
import { newChecks, newField, type FieldKind } from "../edit/field-kinds";
import { insertAt } from "../edit/fields";
import { FIELD_KINDS, KIND_NAMES } from "../kind-names";
import { usePasteSheet } from "../paste-sheet";
import { addAndOpen } from "./open-field";

const LABELS = FIELD_KINDS.map((kind) => KIND_NAMES[kind].label);
const ICON_AND_EDGES = size.icon + 2 * space.s;

type Props = { editor: Editor; place: number; onClose: () => void };

export function AddFieldSheet({ editor, place, onClose }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const minWidth = useWordWidth(LABELS, "label") + ICON_AND_EDGES;
  const [pasting, setPasting] = useState(false);

  function add(kind: FieldKind): void {
    onClose();
    addAndOpen(editor, place, [newField(kind, editor.keyMaker()(""))]);
  }

  function addChecks(labels: string[]): void {
    const checks = newChecks(labels, editor.keyMaker());
    editor.changeFields((fields) => insertAt(fields, place, checks));
  }

  const pasteSheet = usePasteSheet({
    noun: "check",
    room: MAX_FIELDS - editor.state().draft.fields.length,
    onAdd: addChecks,
    onClose,
  });
  if (pasting) return pasteSheet;

  return (
    <Sheet title="Add a field" onClose={onClose}>
      <LinkRow
        icon="content-paste"
        label="Paste a list"
        detail="One Pass / Fail / N/A check a line"
        onPress={() => setPasting(true)}
      />
      <View style={styles.kinds}>
        {FIELD_KINDS.map((kind) => (
          <Pressable
            key={kind}
            role="button"
            aria-label={KIND_NAMES[kind].label}
            onPress={() => add(kind)}
            style={({ pressed }) => [
              styles.kind,
              { minWidth },
              pressed && styles.pressed,
            ]}
          >
            <Icon name={KIND_NAMES[kind].icon} color={colors.action} />
            <Text variant="label" style={styles.label}>
              {KIND_NAMES[kind].label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  kind: {
    flexBasis: "45%",
    flexGrow: 1,
    minHeight: size.primaryTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    padding: space.s,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flex: 1 },
}));
