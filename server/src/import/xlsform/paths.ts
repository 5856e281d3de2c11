// A path such as `../../pump/state` runs through groups, which a draft does not
// have, to a name that another group may use too. So it is followed here.

import type { FormulaUse } from "@fieldwork/core/formula/inspect";
import { ancestorsOf, isBlock, nameOf, repeats, type Item } from "./item";

/** Quoted text comes first, so that what it holds is passed over. */
const QUOTED_OR_PATH =
  /'[^']*'|"[^"]*"|(?<![\p{L}\p{N}_./)\]}-])(current\(\)|\.\.|\/[\p{L}_][\p{L}\p{N}_.-]*|\$\{[^{}]+\})((?:\/(?:\.\.|[\p{L}_][\p{L}\p{N}_.-]*))+)/gu;

/** A row, or the form itself. */
type Place = Item | "form";

function follow(
  from: Place | undefined,
  step: string,
  items: Item[],
): Place | undefined {
  if (!from) return undefined;
  if (from === "form")
    return items.find((item) => !item.parent && nameOf(item) === step);
  if (step === "..") return from.parent ?? "form";
  return from.children.find((child) => nameOf(child) === step);
}

/** Writes each path that leads to a question as `${key}`. Others stay as they are. */
export function withoutPaths(
  formula: string,
  use: FormulaUse,
  item: Item,
  items: Item[],
): string {
  // In a filter, `..` starts from the option or the entry that is being tested.
  const filters = use === "choice_filter" || formula.includes("[");

  function startOf(start: string): Place | undefined {
    if (start === "current()") return item;
    if (start === "..") return filters ? undefined : (item.parent ?? "form");
    if (start.startsWith("/")) return "form";
    return items.find(({ key }) => start === `\${${key}}`);
  }

  return formula.replace(
    QUOTED_OR_PATH,
    (written, start?: string, path?: string) => {
      if (!start || !path) return written;
      const steps = path.split("/").slice(1);
      const end = steps.reduce(
        (place, step) => follow(place, step, items),
        startOf(start),
      );
      if (!end || end === "form" || isBlock(end)) return written;

      const key = end.readKey ?? end.key;
      const repeat = ancestorsOf(end).findLast(repeats);
      // From inside a repeat, only a path by way of it reaches the other entries.
      const readsAllEntries =
        repeat &&
        !start.startsWith("/") &&
        (startOf(start) === repeat || steps.includes(nameOf(repeat)));
      return readsAllEntries ? `\${${repeat.key}}/${key}` : `\${${key}}`;
    },
  );
}
