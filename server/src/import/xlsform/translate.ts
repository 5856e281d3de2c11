import { formulaLiteral } from "@fieldwork/core/form/condition-rules";
import { placeholderKeys } from "@fieldwork/core/form/placeholders";
import type { FormulaUse } from "@fieldwork/core/formula/inspect";
import { bareWords } from "@fieldwork/core/formula/parse";
import type { Conversion } from "./conversion";
import type { Item } from "./item";
import { lookUpsIn } from "./look-ups";
import { withoutPaths } from "./paths";
import { flagOf } from "./table";

/** A formula in our keys, with the slips that were mended in it; or why there is none. */
type Translation = { formula: string; repairs: string[] } | { problem: string };

const CONDITIONS: FormulaUse[] = ["show_if", "constraint"];

/** Quoted text comes first, so that what it holds is passed over. */
const QUOTED_OR_DOT = /'[^']*'|"[^"]*"|\$\{[^{}]*\}|(?<![\w./])\.(?![\w./])/g;

/** The first group is set where a reference stands for a question's options, not its answer. */
const REFERENCE = /(['"]|choice-(?:column|label)\(\s*)?\$\{([^{}]+)\}/g;

/** `coalesce(., x)` and `if(. = '', x, .)`, the older ways to write `once(x)`. */
const KEEPS_ITSELF =
  /^coalesce\(\s*\.\s*,(.+)\)$|^if\(\s*\.\s*=\s*(?:''|"")\s*,(.+),\s*\.\s*\)$/s;

const CHOSEN_LABEL =
  /jr:choice-name\(\s*(\$\{([^{}]+)\})\s*,\s*['"]\s*\1\s*['"]\s*\)/g;

function withLookUps(
  formula: string,
  item: Item,
  { names }: Conversion,
): string {
  let result = formula.replace(
    CHOSEN_LABEL,
    (written, reference: string, name: string) => {
      const source = names.find(name, item);
      const hasNumberedOptions =
        source?.readKey !== undefined && source.readKey !== source.key;
      return hasNumberedOptions
        ? `choice-column(${reference}, 'label')`
        : written;
    },
  );
  for (const { written, list, question, column } of lookUpsIn(formula)) {
    const source = names.find(question, item);
    if (source?.type.list === list && source.fields[0]?.options)
      result = result.replace(
        written,
        () => `choice-column(\${${question}}, '${column}')`,
      );
  }
  return result;
}

function withKeys(formula: string, item: Item, { names }: Conversion): string {
  const renamed = formula.replace(
    REFERENCE,
    (written, opening: string | undefined, name: string) => {
      const source = names.find(name.trim(), item);
      if (!source) return written;
      return opening
        ? `${opening}\${${source.key}}`
        : `\${${source.readKey ?? source.key}}`;
    },
  );
  if (item.readKey === item.key) return renamed;
  return renamed.replace(QUOTED_OR_DOT, (part) =>
    part === "." ? `\${${item.readKey ?? item.key}}` : part,
  );
}

/** The texts that a formula could be comparing with. */
function textsInReach(
  formula: string,
  item: Item,
  { names }: Conversion,
): Set<string> {
  const sources = [
    item,
    ...placeholderKeys(formula).map((name) => names.find(name, item)),
  ];
  const options = [...new Set(sources)].flatMap(
    (source) => source?.fields[0]?.options ?? [],
  );
  return new Set(
    options.flatMap(({ value, attributes = {} }) => [
      value,
      ...Object.values(attributes),
    ]),
  );
}

function isColumn(word: string, { fields }: Item): boolean {
  if (["name", "value", "label"].includes(word)) return true;
  return (
    fields[0]?.options?.some(({ attributes = {} }) =>
      Object.hasOwn(attributes, word),
    ) ?? false
  );
}

export function translate(
  written: string,
  use: FormulaUse,
  item: Item,
  form: Conversion,
): Translation {
  const flag = CONDITIONS.includes(use) ? flagOf(written) : undefined;
  if (flag === false && use === "constraint")
    return { problem: "No answer could meet it." };
  if (flag !== undefined) return { formula: formulaLiteral(flag), repairs: [] };

  let formula = withLookUps(withStraightQuotes(written), item, form);
  if (use === "formula") formula = formula.replace(KEEPS_ITSELF, "once($1$2)");
  const strays = bareWords(formula).filter(
    ({ key }) => use !== "choice_filter" || !isColumn(key, item),
  );
  const texts =
    strays.length > 0 ? textsInReach(formula, item, form) : new Set();
  const repairs: string[] = [];
  // From the end, so that mending one word does not move the others.
  for (const { key: word, at } of strays.reverse()) {
    let mended: string;
    const isConstant =
      use === "formula" &&
      word === written &&
      flagOf(word) === undefined &&
      !form.names.find(word, item);
    if (texts.has(word) || isConstant) mended = formulaLiteral(word);
    else if (/^(true|false)$/i.test(word)) mended = `${word.toLowerCase()}()`;
    else if (/^(null|nan)$/i.test(word)) mended = "''";
    else if (use === "choice_filter")
      return { problem: `Its list has nothing in a column “${word}”.` };
    else
      return {
        problem: `“${word}” is neither a \${question} nor a text in quotes.`,
      };
    formula = formula.slice(0, at) + mended + formula.slice(at + word.length);
    repairs.push(`The bare word ${word} is read as ${mended}.`);
  }
  formula = withKeys(formula, item, form);
  return { formula: withoutPaths(formula, use, item, form.items), repairs };
}

/** Also where only one of a pair is curly. Quotes inside a well-quoted text stay. */
function withStraightQuotes(formula: string): string {
  return formula.replace(
    /"[^"“”]*"|'(?:[^'‘’]|(?<=\p{L})’(?=\p{L}))*'|['‘’]([^'‘’]*)['‘’]|["“”]([^"“”]*)["“”]/gu,
    (straight, single?: string, double?: string) => {
      const text = single ?? double;
      return text === undefined ? straight : formulaLiteral(text);
    },
  );
}
