import { placeholderKeys } from "@fieldwork/core/form/placeholders";
import { MAX_OPTIONS } from "@fieldwork/core/limits";
import type { Lists } from "./choices";
import type { Item } from "./item";
import { lookUpsIn } from "./look-ups";
import { assignKeys, type Names } from "./names";

/** What converting one row needs to know of the whole form. */
export type Conversion = {
  items: Item[];
  names: Names;
  lists: Lists;
  /** The columns of choice lists that formulas look up. */
  lookedUpColumns: Set<string>;
  isReadByFormula: (item: Item) => boolean;
  isShownInText: (item: Item) => boolean;
  optionsLeft: number;
};

const FORMULA_COLUMNS = [
  "relevant",
  "required",
  "constraint",
  "default",
  "calculation",
  "choice_filter",
  "repeat_count",
];
const TEXT_COLUMNS = ["label", "hint", "constraint_message"];

export function startConversion(items: Item[], lists: Lists): Conversion {
  const names = assignKeys(items);
  const textsIn = (columns: string[], item: Item): string[] =>
    columns.flatMap((column) => item.cells.get(column) ?? []);
  const namedIn = (columns: string[]): Set<Item | undefined> =>
    new Set(
      items.flatMap((item) =>
        textsIn(columns, item)
          .flatMap(placeholderKeys)
          .map((name) => names.find(name, item)),
      ),
    );

  const read = namedIn(FORMULA_COLUMNS);
  const shown = namedIn(TEXT_COLUMNS);
  const lookUps = items
    .flatMap((item) => textsIn(FORMULA_COLUMNS, item))
    .flatMap(lookUpsIn);
  return {
    items,
    names,
    lists,
    lookedUpColumns: new Set(lookUps.map(({ column }) => column)),
    isReadByFormula: (item) => read.has(item),
    isShownInText: (item) => shown.has(item),
    optionsLeft: MAX_OPTIONS,
  };
}
