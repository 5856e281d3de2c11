import { searchOver } from "../../ui/search";
import type { Entry, Section } from "./home-sections";

/** Keeps drafts and forms within reach below a long list of tasks. */
const ENTRIES_WHEN_FOLDED = 5;

export type HomeRow =
  | Entry
  | { kind: "heading"; id: string }
  | { kind: "fold"; id: string; hidden: number };

/** The sections as one list. `unfolded` holds the titles of those to show whole. */
export function homeRows(sections: Section[], unfolded: string[]): HomeRow[] {
  return sections.flatMap(({ title, entries }, index): HomeRow[] => {
    const heading: HomeRow = { kind: "heading", id: title };
    const first = entries.slice(0, ENTRIES_WHEN_FOLDED);
    const rest = entries.slice(ENTRIES_WHEN_FOLDED);
    if (rest.length <= 1 || index === sections.length - 1)
      return [heading, ...entries];

    const shown = unfolded.includes(title) ? rest : [];
    const hidden = rest.length - shown.length;
    return [heading, ...first, { kind: "fold", id: title, hidden }, ...shown];
  });
}

/** Gives a search that keeps the sections in which something matches. */
export function searchSections(
  sections: Section[],
): (typed: string) => Section[] {
  const searches = sections.map(({ title, entries }) => ({
    title,
    search: searchOver(entries, (entry) => entry.words),
  }));
  return (typed) =>
    searches
      .map(({ title, search }) => ({ title, entries: search(typed) }))
      .filter(({ entries }) => entries.length > 0);
}
