/** `instance('list')/root/item[name = ${question}]/column`: a column of the chosen option. */
const LOOK_UP =
  /instance\(\s*['"]([^'"]+)['"]\s*\)\/root\/item\[\s*name\s*=\s*\$\{([^{}]+)\}\s*\]\/([\p{L}\p{N}_]+)/gu;

type LookUp = {
  written: string;
  list: string;
  question: string;
  column: string;
};

export function lookUpsIn(formula: string): LookUp[] {
  return [...formula.matchAll(LOOK_UP)].map(
    ([written, list = "", question = "", column = ""]) => ({
      written,
      list,
      question,
      column,
    }),
  );
}
