import type {
  PublishedKey,
  TemplateRequest,
} from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { same } from "@fieldwork/core/form/same";
import { quoted } from "./describe";
import { keyMaker } from "./keys";

/** One thing as both designers found it, and as each of them left it. */
type Sides<Value> = { base: Value; mine: Value; theirs: Value };

/** `clashes` says where the two disagreed, and what was done about it. */
type Merged = { draft: TemplateRequest; clashes: string[] };

function partOf<Whole, Part>(
  sides: Sides<Whole>,
  read: (whole: Whole) => Part,
): Sides<Part> {
  return {
    base: read(sides.base),
    mine: read(sides.mine),
    theirs: read(sides.theirs),
  };
}

function disagree<Value>({ base, mine, theirs }: Sides<Value>): boolean {
  return !same(mine, base) && !same(theirs, base) && !same(mine, theirs);
}

/** The side that changed, or mine if both did. */
function changedSide<Value>({ base, mine, theirs }: Sides<Value>): Value {
  return same(mine, base) ? theirs : mine;
}

/** Undefined if both changed the same property. */
function mergeProperties(
  field: Sides<Record<string, unknown>>,
): FieldDef | undefined {
  const merged: Record<string, unknown> = {};
  for (const name of Object.keys({ ...field.mine, ...field.theirs })) {
    const property = partOf(field, (side) => side[name]);
    if (disagree(property)) return undefined;
    merged[name] = changedSide(property);
  }
  return merged as FieldDef;
}

/** The order of the side that reordered. A key that it lacks stays after its neighbour. */
function mergeOrder(keys: Sides<string[]>, clashes: string[]): string[] {
  const sets = Object.values(partOf(keys, (side) => new Set(side)));
  const shared = partOf(keys, (side) =>
    side.filter((key) => sets.every((set) => set.has(key))),
  );
  if (disagree(shared))
    clashes.push("You both moved fields. Your order is kept.");

  const [leading, other] = same(shared.mine, shared.base)
    ? [keys.theirs, keys.mine]
    : [keys.mine, keys.theirs];
  const order = [...leading];
  let place = 0;
  for (const key of other) {
    const found = order.indexOf(key);
    if (found < 0) order.splice(place, 0, key);
    place = (found < 0 ? place : found) + 1;
  }
  return order;
}

/** Combines two designers' changes to one draft, so that neither's work is lost. */
export function mergeDrafts(
  drafts: Sides<TemplateRequest>,
  published: PublishedKey[],
): Merged {
  const clashes: string[] = [];
  const byKey = partOf(
    drafts,
    ({ fields }) => new Map(fields.map((field) => [field.key, field])),
  );
  const newKey = keyMaker(
    [...drafts.mine.fields, ...drafts.theirs.fields],
    published,
  );

  function mergeField(key: string): FieldDef[] {
    const sides = partOf(byKey, (fields) => fields.get(key));
    const { base, mine, theirs } = sides;
    if (!disagree(sides))
      return [changedSide(sides)].filter((field) => field !== undefined);

    if (!mine || !theirs) {
      const kept = [mine, theirs].filter((field) => field !== undefined);
      clashes.push(
        ...kept.map(
          (field) =>
            `One of you deleted ${quoted(field)} and the other changed it. It is kept.`,
        ),
      );
      return kept;
    }
    const merged = mergeProperties({ base: base ?? {}, mine, theirs });
    if (merged) return [merged];

    clashes.push(
      `You both changed ${quoted(theirs)}. Yours is right after theirs: delete one.`,
    );
    return [theirs, { ...mine, key: newKey(mine.label) }];
  }

  for (const detail of ["name", "kind"] as const) {
    if (disagree(partOf(drafts, (draft) => draft[detail])))
      clashes.push(
        `They changed the ${detail} to “${drafts.theirs[detail]}”. Yours is kept.`,
      );
  }
  const order = mergeOrder(
    partOf(byKey, (fields) => [...fields.keys()]),
    clashes,
  );
  const draft = {
    name: changedSide(partOf(drafts, ({ name }) => name)),
    kind: changedSide(partOf(drafts, ({ kind }) => kind)),
    fields: order.flatMap(mergeField),
  };
  return { draft, clashes };
}
