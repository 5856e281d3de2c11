import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";

/**
 * Keeps the answers whose keys are in `places`, in that order. Where the order
 * goes back and forth between sections, a section appears once for each stretch.
 */
export function arrange(
  sections: AnswerSection[],
  places: Map<string, number>,
): AnswerSection[] {
  const kept: {
    place: number;
    section: AnswerSection;
    entry: number;
    row: AnswerRow;
  }[] = [];
  for (const section of sections) {
    for (const [entry, { rows }] of section.entries.entries()) {
      for (const row of rows) {
        const place = places.get(row.field.key);
        if (place !== undefined) kept.push({ place, section, entry, row });
      }
    }
  }
  kept.sort((a, b) => a.place - b.place);

  const stretches: AnswerSection[] = [];
  for (const { section, entry, row } of kept) {
    let stretch = stretches.at(-1);
    if (!stretch || stretch.key !== section.key) {
      stretch = {
        ...section,
        entries: section.entries.map(() => ({ rows: [] })),
      };
      stretches.push(stretch);
    }
    stretch.entries[entry]?.rows.push(row);
  }
  return stretches;
}
