import type { FieldDef } from "@fieldwork/core/form/field";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../../../ui/icon";
import { PickerSheet } from "../../../ui/picker-sheet";
import { Text } from "../../../ui/text";
import { themedStyles, useColors } from "../../../ui/theme";
import { useToast } from "../../../ui/toast";
import { border, size, space } from "../../../ui/tokens";
import { useWordWidth } from "../../../ui/use-word-width";
import { deletionText, labelOf, quoted } from "../edit/describe";
import type { Editor } from "../edit/editor";
import {
  copiesOf,
  moveField,
  placesFor,
  removeField,
  restoreField,
} from "../edit/fields";
import { addAndOpen } from "./open-field";

type Props = {
  editor: Editor;
  field: FieldDef;
  fields: FieldDef[];
  onAddAt: (place: number) => void;
};

export function FieldTools({
  editor,
  field,
  fields,
  onAddAt,
}: Props): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const [choosingPlace, setChoosingPlace] = useState(false);
  const index = fields.indexOf(field);
  const places = placesFor(fields, index);

  function moveTo(place: number): void {
    setChoosingPlace(false);
    editor.change({ fields: moveField(fields, index, place) });
  }

  function stepTo(place: number | undefined): (() => void) | undefined {
    return place === undefined ? undefined : () => moveTo(place);
  }

  function placeName(place: number): string {
    const previous = fields[place - 1];
    return previous ? `After ${labelOf(previous)}` : "At the start";
  }

  function duplicate(): void {
    const copies = copiesOf(fields, index, editor.keyMaker());
    addAndOpen(editor, index + copies.length, copies);
  }

  function remove(): void {
    editor.change({ fields: removeField(fields, field.key) });
    toast({
      message: deletionText(fields, field),
      onUndo: () =>
        editor.changeFields((now) =>
          restoreField(now, index, field, editor.keyMaker()),
        ),
    });
  }

  return (
    <View style={styles.tools}>
      <Tool
        icon="arrow-up"
        label="Move up"
        onPress={stepTo(places.findLast((place) => place < index))}
      />
      <Tool
        icon="arrow-down"
        label="Move down"
        onPress={stepTo(places.find((place) => place > index))}
      />
      <Tool
        icon="swap-vertical"
        label="Move to"
        onPress={places.length > 0 ? () => setChoosingPlace(true) : undefined}
      />
      <Tool icon="plus" label="Add below" onPress={() => onAddAt(index + 1)} />
      <Tool icon="content-copy" label="Duplicate" onPress={duplicate} />
      <Tool icon="delete-outline" label="Delete" onPress={remove} />
      {choosingPlace && (
        <PickerSheet
          title={`Move ${quoted(field)}`}
          kind="radio"
          choices={places.map((place) => ({
            value: place,
            label: placeName(place),
          }))}
          chosen={[]}
          onPress={moveTo}
          onClose={() => setChoosingPlace(false)}
        />
      )}
    </View>
  );
}

type ToolProps = {
  icon: IconName;
  label: string;
  onPress: (() => void) | undefined;
};

function Tool({ icon, label, onPress }: ToolProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const minWidth = useWordWidth([label], "caption") + 2 * space.xs;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.tool,
        { minWidth },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} color={onPress ? colors.action : colors.outline} />
      <Text variant="caption" muted={!onPress} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderTopColor: colors.line,
    borderTopWidth: border.thin,
  },
  tool: {
    flexBasis: "33%",
    flexGrow: 1,
    minHeight: size.primaryTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { textAlign: "center" },
}));
