import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./button";
import { ChoiceRow, type Choice } from "./choice-row";
import { List } from "./list";
import { searchOver } from "./search";
import { NoMatches, SearchBox } from "./search-box";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { space } from "./tokens";

/** A longer list gets a search box. */
export const MAX_CHOICES_AT_A_GLANCE = 8;

type Props<Value> = {
  title: string;
  kind: "radio" | "checkbox";
  choices: Choice<Value>[];
  chosen: Value[];
  onPress: (value: Value) => void;
  onClose: () => void;
};

export function PickerSheet<Value>({
  title,
  kind,
  choices,
  chosen,
  onPress,
  onClose,
}: Props<Value>): ReactNode {
  const list = useRef<FlashListRef<Choice<Value>>>(null);
  const [typed, setTyped] = useState("");
  const search = useMemo(
    () => searchOver(choices, (choice) => choice.label),
    [choices],
  );
  const found = useMemo(() => search(typed), [search, typed]);
  const footer = kind === "checkbox" && (
    <Button label="Done" onPress={onClose} />
  );

  function searchFor(text: string): void {
    setTyped(text);
    list.current?.scrollToTop();
  }

  function row(choice: Choice<Value>): ReactNode {
    return (
      <ChoiceRow
        kind={kind}
        choice={choice}
        checked={chosen.includes(choice.value)}
        onPress={() => onPress(choice.value)}
      />
    );
  }

  if (choices.length <= MAX_CHOICES_AT_A_GLANCE) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <View style={styles.few}>
          {choices.map((choice) => (
            <View key={String(choice.value)}>{row(choice)}</View>
          ))}
          {choices.length === 0 && (
            <Text muted>There is nothing to choose from yet.</Text>
          )}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={footer} scroll={false}>
      <SearchBox pinned label="Search" value={typed} onChange={searchFor} />
      <List
        ref={list}
        items={found}
        keyOf={(choice) => String(choice.value)}
        render={row}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  few: { gap: space.s },
});
