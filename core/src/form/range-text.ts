/** Such as "2 to 8" and "2 or more". A range without ends has no text. */
export function rangeText(
  { min, max }: { min?: number; max?: number } = {},
  write: (end: number) => string = String,
): string | undefined {
  if (min === undefined)
    return max === undefined ? undefined : `${write(max)} or less`;
  return max === undefined
    ? `${write(min)} or more`
    : `${write(min)} to ${write(max)}`;
}
