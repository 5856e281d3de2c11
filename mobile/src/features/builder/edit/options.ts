import type { Option } from "@fieldwork/core/form/field";
import { optionValueFromLabel } from "@fieldwork/core/form/keys";
import { insertAt } from "./fields";

/** A new option never takes a published value: old answers would seem to have chosen it. */
export function addOptions(
  options: Option[],
  labels: string[],
  publishedValues: string[],
): Option[] {
  const taken = new Set([
    ...publishedValues,
    ...options.map(({ value }) => value),
  ]);
  const added = labels.map((label) => {
    const value = optionValueFromLabel(label, taken);
    taken.add(value);
    return { value, label };
  });
  return [...options, ...added];
}

/** The labels that the list lacks, each once, whatever their letter case. */
export function newLabels(options: Option[], labels: string[]): string[] {
  const seen = new Set(options.map(({ label }) => label.toLowerCase()));
  return labels.filter((label) => {
    const isNew = !seen.has(label.toLowerCase());
    seen.add(label.toLowerCase());
    return isNew;
  });
}

export function changeOption(
  options: Option[],
  index: number,
  changes: Partial<Omit<Option, "value">>,
): Option[] {
  return options.map((option, at) =>
    at === index ? { ...option, ...changes } : option,
  );
}

export function removeOption(options: Option[], index: number): Option[] {
  return options.filter((_option, at) => at !== index);
}

/** Undoes a removal. If the option was typed in again meanwhile, it takes that one's place. */
export function restoreOption(
  options: Option[],
  index: number,
  removed: Option,
): Option[] {
  return insertAt(
    options.filter(({ value }) => value !== removed.value),
    index,
    [removed],
  );
}

export function moveOption(
  options: Option[],
  from: number,
  to: number,
): Option[] {
  return insertAt(
    removeOption(options, from),
    to,
    options.slice(from, from + 1),
  );
}
