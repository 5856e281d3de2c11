import { isRepeat, type FieldDef, type Option } from "./field";

/** A field that some version of a template has. */
export type MergedField = {
  /** As the newest version with it has it, plus the options of older ones. */
  def: FieldDef;
  /** The section that it stands in, in that version. */
  section: FieldDef | undefined;
  /** Whether the newest version lacks it. */
  removed: boolean;
  /** The keys of the repeats that hold its answers. Null is outside any repeat. */
  answeredIn: Set<string | null>;
};

/** The newest version's fields in its order, and after them those that were removed. */
export function mergeVersions(newestFirst: FieldDef[][]): MergedField[] {
  const byKey = new Map<string, MergedField>();
  for (const [age, fields] of newestFirst.entries()) {
    let section: FieldDef | undefined;
    let repeat: string | null = null;
    for (const def of fields) {
      if (def.type === "section") section = undefined;

      let merged = byKey.get(def.key);
      if (!merged) {
        merged = { def, section, removed: age > 0, answeredIn: new Set() };
        byKey.set(def.key, merged);
      } else if (def.options) {
        merged.def = withOptions(merged.def, def.options);
      }

      if (def.type === "section") {
        section = merged.def;
        // By this version's own word, since a section can start or stop repeating.
        repeat = isRepeat(def) ? def.key : null;
      } else {
        merged.answeredIn.add(repeat);
      }
    }
  }
  return [...byKey.values()];
}

function withOptions(def: FieldDef, older: Option[]): FieldDef {
  const { options = [] } = def;
  const values = new Set(options.map(({ value }) => value));
  const removed = older.filter(({ value }) => !values.has(value));
  return { ...def, options: [...options, ...removed] };
}
