/** Word pastes its bullets as characters of the private use area. */
const BULLET =
  /^(?:[•◦▪▫■□●○‣⁃·►▶➢➤☐☑☒✓✔\uE000-\uF8FF]\uFE0F?|[-–—*+](?=\s|$)|[-*](?=\p{L})|o(?=\t)|\[[ xX]?\])\s*/u;

/** Such as `1.`, `2)`, `(a)`, `iv.` and `1.2.`, or any number in a column of its own. */
const NUMBERING =
  /^(?:\(?(?:\d+(?:\.\d+)*|[a-z]|[ivx]+)[.)]\s+|\(?[A-Z]\)\s+|\d+[.)](?=\p{L})|\d+(?:\.\d+)*\t)/u;

/** These may also start a label: "1.5 m clearance", "2 exits", "E. coli". */
const DOUBTFUL_NUMBERING =
  /^(\d+(?:\.\d+)*|[A-Z](?=\.))\.?\s+(?:[-–:]\s+)?(?=\p{Lu})/u;

/** Whether `next` is the number after `previous`, as 1.3 and 2.1 both are after 1.2. */
function follows(previous: string, next: string): boolean {
  const partsOf = (text: string): number[] =>
    text
      .split(".")
      .map((part) => (/\d/.test(part) ? Number(part) : part.charCodeAt(0)));
  const before = partsOf(previous);
  const after = partsOf(next);
  const level = after.findIndex((part, at) => part !== before[at]);
  return (
    after[level] === (before[level] ?? 0) + 1 &&
    after.slice(level + 1).every((part) => part <= 1)
  );
}

function countsUp(lines: string[]): boolean {
  const numbers = lines.flatMap(
    (line) => DOUBTFUL_NUMBERING.exec(line)?.[1] ?? [],
  );
  return (
    lines.length > 1 &&
    numbers.length === lines.length &&
    numbers.slice(1).every((number, at) => follows(numbers[at] ?? "", number))
  );
}

/** One label for each line of a pasted list, without its bullets, numbering and blank lines. */
export function pastedLines(text: string): string[] {
  const lines = text
    .split(/[\r\n\v\u2028\u2029]/)
    // Twice, for a bullet that is followed by a tick box.
    .map((line) => line.trim().replace(BULLET, "").replace(BULLET, ""))
    .map((line) => line.replace(NUMBERING, ""))
    .filter((line) => !/^[\s\-_=*]*$/.test(line));
  const labels = countsUp(lines)
    ? lines.map((line) => line.replace(DOUBTFUL_NUMBERING, ""))
    : lines;
  return labels.map((label) => label.replace(/\s+/g, " ").trim());
}
