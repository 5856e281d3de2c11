/** Lower-case words without accents or punctuation: `N/A` and `n.a.` are both `n a`. */
export function wordsOf(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#✓✔✗✘]+/gu, " ")
    .trim();
}

/** A test for whether a text is one of some phrases, written with commas between them. */
export function oneOf(...lists: string[]): (text: string) => boolean {
  const phrases = new Set(lists.join().split(",").map(wordsOf));
  return (text) => phrases.has(wordsOf(text));
}

/** A test for whether a text has one of some phrases in it, or its plural. `CheckItem` is two words. */
export function mentions(...lists: string[]): (text: string) => boolean {
  const phrases = lists.join().split(",").map(wordsOf);
  const pattern = new RegExp(`(^| )(${phrases.join("|")})(e?s)?( |$)`);
  return (text) =>
    pattern.test(wordsOf(text.replace(/(?<=[a-z]{2})(?=[A-Z])/g, " ")));
}

export function wordCount(text: string): number {
  return wordsOf(text).split(" ").length;
}

/** The share of some things, from 0 to 1, that pass a test. */
export function shareOf<Thing>(
  things: Thing[],
  test: (thing: Thing) => boolean,
): number {
  return things.filter(test).length / Math.max(things.length, 1);
}

export function isAsked(text: string): boolean {
  return /[?？؟]/.test(text);
}
