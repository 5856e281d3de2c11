import type { Field } from "./compile";
import { keysInOptions } from "./options";
import { placeholderKeys } from "./placeholders";

/** Enters a field as a dependant or a watcher of each field that it reads. */
export function linkField(field: Field, byKey: Map<string, Field>): void {
  function link(key: string, as: "dependants" | "watchers"): void {
    const source = byKey.get(key);
    if (!source) return;
    if (source === field.repeat) field.readsOtherEntries = true;
    if (source[as].at(-1) !== field) source[as].push(field);
  }

  /** An option's label may show an answer, which whoever reads the label reads too. */
  function behindOptionsOf(key: string): string[] {
    const source = byKey.get(key);
    return source ? keysInOptions(source.def) : [];
  }

  for (const [use, { reads, optionLists }] of Object.entries(field.formulas)) {
    // A default is worked out once, and does not follow later changes.
    if (use === "default") continue;
    const onlyJudges = use === "required" || use === "constraint";
    const keys = [
      ...reads.map(({ key }) => key),
      ...optionLists.flatMap(({ key }) => behindOptionsOf(key)),
    ];
    for (const key of keys) link(key, onlyJudges ? "watchers" : "dependants");
  }
  const { label, hint, constraint } = field.def;
  const shown = placeholderKeys([label, hint, constraint?.message].join(" "));
  const inOptions = [field.def.key, ...shown].flatMap(behindOptionsOf);
  for (const key of [...shown, ...inOptions]) link(key, "watchers");
}

/** The fields that must wait for this one. A section decides whether its fields show. */
function followers(field: Field): Field[] {
  return field.def.type === "section"
    ? [...field.dependants, ...field.page.fields]
    : field.dependants;
}

/** Kahn's topological sort. Fields in a cycle, or behind one, are `stuck`. */
function sortFields(fields: Field[]): { sorted: Field[]; stuck: Field[] } {
  const waits = new Map<Field, number>();
  for (const follower of fields.flatMap(followers)) {
    waits.set(follower, (waits.get(follower) ?? 0) + 1);
  }
  const sorted = fields.filter((field) => !waits.has(field));
  // The loop also visits the fields that it appends.
  for (const field of sorted) {
    for (const follower of followers(field)) {
      const left = (waits.get(follower) ?? 0) - 1;
      waits.set(follower, left);
      if (left === 0) sorted.push(follower);
    }
  }
  return { sorted, stuck: fields.filter((field) => waits.get(field)) };
}

export function orderFields(fields: Field[]): Field[] {
  const { sorted, stuck } = sortFields(fields);
  return [...sorted, ...stuck];
}

function leadsBackToItself(start: Field): boolean {
  const reached = new Set(followers(start));
  for (const field of reached) {
    if (reached.has(start)) return true;
    for (const follower of followers(field)) reached.add(follower);
  }
  return false;
}

/** The fields that depend on themselves, directly or through others. */
export function fieldsInCycles(fields: Field[]): Field[] {
  return sortFields(fields).stuck.filter(leadsBackToItself);
}
