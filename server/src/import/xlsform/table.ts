import type { Row, Sheet } from "../workbook/sheet";

/** A row of an XLSForm sheet: its cells by the usual name of their column. */
export type Cells = Map<string, string>;

export type Table = {
  sheet: Sheet;
  header: Row;
  lines: { row: Row; cells: Cells }[];
  /** The languages that labels are written in, the one that is read first. */
  languages: string[];
};

type Heading = { column: number; name: string; language: string };

const ROWS_SEARCHED_FOR_HEADER = 10;

/** The other names that ODK's tools, old and new, Kobo and SurveyCTO give a column. */
const ALIASES = new Map([
  ["command", "type"],
  ["tag", "name"],
  ["value", "name"],
  ["caption", "label"],
  ["listname", "list_name"],
  ["relevance", "relevant"],
  ["calculate", "calculation"],
  ["readonly", "read_only"],
  ["count", "repeat_count"],
  ["constraintmsg", "constraint_message"],
  ["constraining_message", "constraint_message"],
  ["requiredmsg", "required_message"],
  ["big_image", "image"],
  ["title", "form_title"],
  ["set_form_title", "form_title"],
]);

const PREFIXES = ["bind", "control", "body", "media", "jr"];

const TRANSLATED = [
  "label",
  "hint",
  "guidance_hint",
  "constraint_message",
  "required_message",
  "image",
  "audio",
  "video",
];

/** `Constraint message`, `constraint-message` and `constraint_message` are one name. */
export function plainName(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, "_");
}

function headingsOf({ cells }: Row): Heading[] {
  const written = new Set(cells.map(({ text }) => plainName(text)));
  return cells.map(({ column, text }) => {
    const parts = text.split(/:+/).map((part) => part.trim());
    while (parts.length > 1 && PREFIXES.includes(plainName(parts[0] ?? "")))
      parts.shift();
    const own = plainName(parts[0] ?? "");
    const usual = ALIASES.get(own) ?? own;
    // Beside a `name` column, `value` is a column in its own right.
    const name =
      written.has(usual) && !text.includes(":") && usual === "name"
        ? own
        : usual;
    if (parts[1] && !TRANSLATED.includes(name))
      return { column, name: plainName(text), language: "" };
    return { column, name, language: parts.slice(1).join(":") };
  });
}

/** `English (en)` is also `english` and `en`. */
function isSameLanguage(one: string, other: string): boolean {
  const namesOf = (language: string): string[] =>
    language.split(/[()]/).map(plainName).filter(Boolean);
  return namesOf(one).some((name) => namesOf(other).includes(name));
}

/** The wanted language, then a column that names none, then the rest from the left. */
function preference({ language }: Heading, wanted: string): number {
  if (language === wanted) return 0;
  if (isSameLanguage(language, wanted)) return 1;
  return language === "" || language === "default" ? 2 : 3;
}

/** Reads a sheet whose header has all the `needed` columns. A cell that is not translated falls back on another language. */
export function readTable(
  sheet: Sheet,
  needed: string[],
  language = "",
): Table | undefined {
  const header = sheet.rows.slice(0, ROWS_SEARCHED_FOR_HEADER).find((row) => {
    const names = headingsOf(row).map(({ name }) => name);
    return needed.every((name) => names.includes(name));
  });
  if (!header) return undefined;

  const headings = headingsOf(header).sort(
    (one, other) => preference(one, language) - preference(other, language),
  );
  const used = new Set<Heading>();
  const lines = sheet.rows
    .filter(({ number }) => number > header.number)
    .map((row) => {
      const texts = new Map(
        row.cells.map(({ column, text }) => [column, text]),
      );
      const cells: Cells = new Map();
      for (const heading of headings) {
        const text = texts.get(heading.column);
        if (text === undefined) continue;
        used.add(heading);
        if (!cells.has(heading.name)) cells.set(heading.name, text);
      }
      return { row, cells };
    });

  const labels = headings.filter(
    (heading) => heading.name === "label" && used.has(heading),
  );
  return {
    sheet,
    header,
    lines,
    languages: [...new Set(labels.map((heading) => heading.language))],
  };
}

export function sheetsNamed(sheets: Sheet[], ...names: string[]): Sheet[] {
  return sheets.filter(({ name }) => names.includes(plainName(name)));
}

const YES = /^(yes|y|true|true\(\)|1|oui|s[ií]|sim|ja)$/i;
const NO = /^(no|n|false|false\(\)|0|non|n[aã]o|nein)$/i;

/** What a cell such as `required` says, if it is a plain yes or no. */
export function flagOf(text = ""): boolean | undefined {
  if (YES.test(text)) return true;
  return NO.test(text) ? false : undefined;
}

/** A row's cell under a heading as its author wrote it, such as a column in a choice filter. */
export function cellUnder(cells: Cells, heading: string): string | undefined {
  const name = plainName(heading);
  return cells.get(name) ?? cells.get(ALIASES.get(name) ?? name);
}
