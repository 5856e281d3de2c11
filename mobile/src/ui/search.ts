const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Without case or accents, so that "citta" finds "Città". */
function plain(text: string): string {
  return text.normalize("NFD").replace(COMBINING_ACCENTS, "").toLowerCase();
}

/** Prepares items once, and gives a search for those that hold every typed word. */
export function searchOver<Item>(
  items: Item[],
  textOf: (item: Item) => string,
): (typed: string) => Item[] {
  let index: { item: Item; text: string }[] | undefined;
  return (typed) => {
    if (typed.trim() === "") return items;

    index ??= items.map((item) => ({ item, text: plain(textOf(item)) }));
    const words = plain(typed).split(/\s+/);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ item }) => item);
  };
}
