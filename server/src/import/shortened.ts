/** Cuts a text to a length, with an ellipsis, and never through a surrogate pair. */
export function shortened(text: string, maxCharacters: number): string {
  if (text.length <= maxCharacters) return text;
  return `${text.slice(0, maxCharacters - 1).replace(/\p{Surrogate}$/u, "")}…`;
}
