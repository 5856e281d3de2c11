import { useState, type ComponentProps, type ReactNode } from "react";
import { List } from "../../ui/list";
import { MAX_CHOICES_AT_A_GLANCE } from "../../ui/picker-sheet";
import { searchOver } from "../../ui/search";
import { NoMatches, SearchBox } from "../../ui/search-box";

type Props<Item> = ComponentProps<typeof List<Item>> & {
  searchLabel: string;
  textOf: (item: Item) => string;
};

/** A list that has a search box once it is long. */
export function SearchableList<Item>({
  searchLabel,
  textOf,
  ...list
}: Props<Item>): ReactNode {
  const [typed, setTyped] = useState("");
  if (list.items.length <= MAX_CHOICES_AT_A_GLANCE) return <List {...list} />;

  return (
    <>
      <SearchBox pinned label={searchLabel} value={typed} onChange={setTyped} />
      <List
        // Each search starts at its first match.
        key={typed}
        {...list}
        items={searchOver(list.items, textOf)(typed)}
        empty={<NoMatches />}
      />
    </>
  );
}
