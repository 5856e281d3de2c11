// Hermes makes a new collator for each call of `localeCompare`.
const collator = new Intl.Collator();

export function sortedByName<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
): Item[] {
  return [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
}
