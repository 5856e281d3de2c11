import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { usePullToRefresh } from "./pull-to-refresh";
import { space } from "./tokens";

type Props<Item> = {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled: keep no state and no text box in one. */
  render: (item: Item, index: number) => ReactNode;
  /** For a list that mixes kinds of row, such as headings and tags. */
  kindOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** For scrolling to a row. */
  ref?: Ref<FlashListRef<Item>>;
};

export function List<Item>({
  items,
  keyOf,
  render,
  kindOf,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  ref,
}: Props<Item>): ReactNode {
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) => (
        <View style={styles.row}>{render(item, index)}</View>
      )}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh(onRefresh)}
      onEndReached={onEndReached}
      // Otherwise a row that arrives at the top is added out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The keyboard covers the end of the list.
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.l },
  header: { gap: space.m, paddingBottom: space.m },
  row: { paddingBottom: space.s },
});
