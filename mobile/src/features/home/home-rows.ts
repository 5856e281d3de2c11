import { searchOver } from "../../ui/search";
import type { Entry, Section } from "./home-sections";

/** Keeps drafts and forms within reach below a long list of tasks. */
const ENTRIES_WHEN_FOLDED = 5;

export type HomeRow =
  | Entry
  | { kind: "heading"; id: string }
  | { kind: "unfold"; id: string; hidden: number };

/** The sections as one list. `unfolded` holds the titles of those to show whole. */
export function homeRows(sections: Section[], unfolded: string[]): HomeRow[] {
  return sections.flatMap(({ title, entries }, index): HomeRow[] => {
    const heading: HomeRow = { kind: "heading", id: title };
    const hidden = entries.length - ENTRIES_WHEN_FOLDED;
    const isLast = index === sections.length - 1;
    if (hidden <= 1 || isLast || unfolded.includes(title))
      return [heading, ...entries];

    return [
      heading,
      ...entries.slice(0, ENTRIES_WHEN_FOLDED),
      { kind: "unfold", id: title, hidden },
    ];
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
