// Sections do not nest, and one runs until the next. So an outer group or a
// repeat becomes a section, an inner group hands its condition to its fields,
// and whatever follows the end of a section gets a section of its own.

import { isRepeat, type FieldDef } from "@fieldwork/core/form/field";
import { keyFromLabel } from "@fieldwork/core/form/keys";
import { allOf, finishedFields, worded } from "./finish";
import {
  ancestorsOf,
  flatten,
  hasContent,
  isBlock,
  nameOf,
  type Item,
} from "./item";
import type { Names } from "./names";

/** A group longer than this gives its inner groups pages of their own. */
const MAX_PAGE_ROWS = 40;

/** A repeat's condition of this kind is about one entry, not about them all. */
const PER_ENTRY = /\b(position|index)\s*\(/;

/** A section that is written out only when a field needs it. */
type Page = { block: Item | undefined; conditions: string[] };

function labelOf(item: Item | undefined): string {
  return item?.fields[0]?.label ?? "";
}

function isRepeating(item: Item | undefined): boolean {
  return item?.fields.some(isRepeat) ?? false;
}

function getsOwnPage(block: Item, page: Page): boolean {
  if (isRepeating(block) || !page.block) return true;
  if (isRepeating(page.block) || block.parent !== page.block) return false;
  return flatten(page.block.children).length > MAX_PAGE_ROWS;
}

export function layOut(items: Item[], names: Names): FieldDef[] {
  const fields: FieldDef[] = [];
  const taken = new Set(
    flatten(items).flatMap((item) =>
      [item, ...item.fields].map(({ key }) => key),
    ),
  );
  const start: Page = { block: undefined, conditions: [] };
  const opened = new Set<Page>();
  let current = start;

  function sectionOf(page: Page): FieldDef {
    const { block, conditions } = page;
    const labelled = block && [block, ...ancestorsOf(block)].find(labelOf);
    const fallback = block && isRepeating(block) ? nameOf(block) : "";
    const label = block
      ? worded(labelOf(labelled) || fallback, labelled ?? block, names)
      : "";
    const [own] =
      block && !opened.has(page)
        ? finishedFields(block, conditions, names)
        : [];
    opened.add(page);
    if (own) {
      const count = block?.logic.get("count");
      return count
        ? { ...own, label, repeat: { count: { formula: count } } }
        : { ...own, label };
    }
    const key = keyFromLabel(`${block?.key ?? "form"} continued`, taken);
    taken.add(key);
    return { key, label, type: "section", ...allOf(conditions) };
  }

  function put(added: FieldDef[], page: Page): void {
    if (page !== current) fields.push(sectionOf(page));
    current = page;
    fields.push(...added);
  }

  function place(item: Item, page: Page, inherited: string[]): void {
    if (!hasContent(item)) return;
    const condition = item.logic.get("show_if");
    const own = condition ? [condition] : [];
    const conditions = [...inherited, ...own];
    if (!isBlock(item))
      return put(finishedFields(item, conditions, names), page);

    if (getsOwnPage(item, page)) {
      const isPerEntry = isRepeating(item) && PER_ENTRY.test(condition ?? "");
      const inner = {
        block: item,
        conditions: [
          ...page.conditions,
          ...(isPerEntry ? inherited : conditions),
        ],
      };
      for (const child of item.children)
        place(child, inner, isPerEntry ? own : []);
      return;
    }
    const [first] = item.children;
    const needsHeading =
      labelOf(item) !== "" &&
      labelOf(item) !== labelOf(first) &&
      !isRepeating(first);
    if (needsHeading)
      put(
        finishedFields(item, conditions, names).map((field) => ({
          ...field,
          type: "note",
        })),
        page,
      );
    for (const child of item.children) place(child, page, conditions);
  }

  for (const item of items) place(item, start, []);
  return fields;
}
