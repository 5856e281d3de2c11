const PLACEHOLDER = /\$\{([^{}]+)\}/g;

/** Filled-in answers are cut here, so that a label stays a label. */
const MAX_FILLED_CHARACTERS = 20_000;

/** The keys that a label or a hint names as `${key}`. */
export function placeholderKeys(text: string): string[] {
  if (!text.includes("${")) return [];
  return [...text.matchAll(PLACEHOLDER)].map(([, key = ""]) => key.trim());
}

/** Fills in each `${key}`. One that `textOf` does not know stays as it is written. */
export function fillPlaceholders(
  text: string,
  textOf: (key: string) => string | undefined,
): string {
  if (!text.includes("${")) return text;
  let room = MAX_FILLED_CHARACTERS;
  return text.replace(PLACEHOLDER, (written, key: string) => {
    if (room === 0) return "";
    const filled = (textOf(key.trim()) ?? written).slice(0, room);
    room -= filled.length;
    return filled;
  });
}

/** For where there is no one answer to put in for `${key}`, as in a chart of many submissions. */
export function generalLabel(label: string): string {
  return fillPlaceholders(label, () => "…");
}
