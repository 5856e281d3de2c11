import type { ReportField } from "@fieldwork/core/api/reports";
import { counted } from "@fieldwork/core/wording";

/** A layout's fields while they are edited: all of them in order, ticked or not. */
export type FieldChoice = (ReportField & { ticked: boolean })[];

export function choiceOf(all: ReportField[], keys: string[]): FieldChoice {
  const places = new Map(keys.map((key, place) => [key, place]));
  const placeOf = ({ key }: ReportField): number =>
    places.get(key) ?? keys.length;
  return all
    .map((field) => ({
      ...field,
      ticked: keys.length === 0 || places.has(field.key),
    }))
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** Every field in the form's own order is an empty list, which takes in later versions' fields too. */
export function keysOf(all: ReportField[], choice: FieldChoice): string[] {
  const keys = choice.filter(({ ticked }) => ticked).map(({ key }) => key);
  return all.every(({ key }, place) => key === keys[place]) ? [] : keys;
}

export function toggled(choice: FieldChoice, key: string): FieldChoice {
  return choice.map((field) =>
    field.key === key ? { ...field, ticked: !field.ticked } : field,
  );
}

export function moved(
  choice: FieldChoice,
  from: number,
  to: number,
): FieldChoice {
  const reordered = [...choice];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

export function fieldsText(keys: string[]): string {
  return keys.length === 0 ? "All fields" : counted(keys.length, "field");
}
