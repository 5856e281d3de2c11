import { keyFromLabel, keyProblem } from "@fieldwork/core/form/keys";
import { MAX_NAME_CHARACTERS } from "@fieldwork/core/limits";
import { explain } from "../account";
import { ancestorsOf, isBlock, nameOf, repeats, type Item } from "./item";

export type Names = {
  /** The row that `${name}` means when it is written in the row `from`. */
  find: (name: string, from: Item) => Item | undefined;
  /** Takes an unused key, for a field that has no row of its own. */
  newKey: (wording: string) => string;
};

/** Of several rows of one name, the one in the nearest group; within it, the last before `from`. */
function nearest(namesakes: Item[], from: Item): Item | undefined {
  if (namesakes.length < 2) return namesakes[0];
  const inside = (group: Item): Item[] =>
    namesakes.filter((item) => ancestorsOf(item).includes(group));
  const close =
    ancestorsOf(from)
      .map(inside)
      .find((found) => found.length > 0) ?? namesakes;
  return (
    close.findLast(({ account }) => account.row < from.account.row) ?? close[0]
  );
}

/** Gives each item a key: its name, where that can be one and is not taken. */
export function assignKeys(items: Item[]): Names {
  const taken = new Set<string>();
  function newKey(wording: string): string {
    const key = keyFromLabel(wording, taken);
    taken.add(key);
    return key;
  }

  // A group holds no answer, so it gives way to a question of the same name.
  const holdsAnswer = (item: Item): boolean => !isBlock(item) || repeats(item);
  const answering = items.filter(holdsAnswer);
  for (const item of [
    ...answering,
    ...items.filter((item) => !holdsAnswer(item)),
  ]) {
    const name = nameOf(item);
    if (
      taken.has(name) ||
      keyProblem(name) ||
      name.length > MAX_NAME_CHARACTERS
    )
      continue;
    item.key = name;
    taken.add(name);
  }
  for (const item of items.filter(({ key }) => key === "")) {
    const name = nameOf(item);
    item.key = newKey(name || (item.cells.get("label") ?? item.type.name));
    if (name && holdsAnswer(item))
      explain(
        item.account,
        taken.has(name)
          ? "Its name is in use, so it has another key."
          : "Its name cannot be a key, so it has another.",
      );
  }

  const byName = new Map<string, Item[]>();
  for (const item of answering) {
    const name = nameOf(item).toLowerCase();
    const namesakes = byName.get(name) ?? [];
    namesakes.push(item);
    byName.set(name, namesakes);
  }
  return {
    newKey,
    find(name, from) {
      const inAnyCase = byName.get(name.toLowerCase()) ?? [];
      const exact = inAnyCase.filter((item) => nameOf(item) === name);
      return nearest(exact.length > 0 ? exact : inAnyCase, from);
    },
  };
}
