import { MAX_REPEAT_ENTRIES } from "../limits";
import { linkField, orderFields } from "./dependencies";
import { isRepeat, type FieldDef } from "./field";
import { compileFormulas, type Formulas } from "./field-formulas";

/** A field with all that can be worked out before there are answers. */
export type Field = {
  def: FieldDef;
  /** Its place in the form. */
  index: number;
  page: Page;
  /** The repeating section that it is inside. */
  repeat: Field | undefined;
  formulas: Formulas;
  /** The fields whose visibility or answer depends on this one's answer. */
  dependants: Field[];
  /** The fields whose label, hint or error depends on it. */
  watchers: Field[];
  /** Whether it reads other entries of its own repeat. */
  readsOtherEntries: boolean;
  /** Its place in the order of evaluation. */
  rank: number;
};

/** A section and its fields. Fields before the first section have no section. */
export type Page = {
  index: number;
  section: Field | undefined;
  fields: Field[];
};

export type Form = {
  fields: Field[];
  byKey: Map<string, Field>;
  pages: Page[];
  /** Every field, after all that it depends on. */
  order: Field[];
  /** The most entries that any of its repeats may have. */
  maxEntries: number;
};

/** Entries cost nothing to send, so without this a tiny submission could hold the server for seconds. */
const MAX_REPEATED_ANSWERS = 100_000;

function layOut(defs: FieldDef[]): Pick<Form, "byKey" | "pages"> {
  const byKey = new Map<string, Field>();
  const pages: Page[] = [];
  let page: Page | undefined;

  for (const def of defs) {
    if (byKey.has(def.key)) continue;
    if (!page || def.type === "section") {
      page = { index: pages.length, section: undefined, fields: [] };
      pages.push(page);
    }
    const field: Field = {
      def,
      index: byKey.size,
      page,
      repeat:
        page.section && isRepeat(page.section.def) ? page.section : undefined,
      formulas: {},
      dependants: [],
      watchers: [],
      readsOtherEntries: false,
      rank: 0,
    };
    byKey.set(def.key, field);
    if (def.type === "section") page.section = field;
    else page.fields.push(field);
  }
  return { byKey, pages };
}

/**
 * Prepares a version's fields for filling in, checking and reading. Do it once
 * a version and share the result. It never throws: what publishing would
 * refuse, such as a bad formula or a second use of a key, is ignored.
 */
export function compileForm(defs: FieldDef[]): Form {
  const { byKey, pages } = layOut(defs);
  const fields = [...byKey.values()];
  const defOf = (key: string): FieldDef | undefined => byKey.get(key)?.def;
  for (const field of fields) {
    field.formulas = compileFormulas(field.def, defOf);
    linkField(field, byKey);
  }
  const order = orderFields(fields);
  order.forEach((field, rank) => {
    field.rank = rank;
  });
  const repeated = fields.filter((field) => field.repeat).length;
  const maxEntries = Math.min(
    MAX_REPEAT_ENTRIES,
    Math.floor(MAX_REPEATED_ANSWERS / repeated),
  );
  return { fields, byKey, pages, order, maxEntries };
}
