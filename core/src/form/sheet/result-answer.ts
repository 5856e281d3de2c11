import { dateOfDays, formatDays } from "../../formula/calendar";
import { spelledBoolean } from "../../formula/operators";
import {
  toChosen,
  toNumber,
  toScalar,
  toText,
  withoutNoise,
  type Value,
} from "../../formula/value";
import type { Answer } from "../answer";
import type { FieldType } from "../field";

function numberAnswer(number: number): number | undefined {
  return Number.isFinite(number) ? withoutNoise(number) : undefined;
}

/** A formula's result as an answer of the given type, if it can be one. */
export function resultAsAnswer(
  result: Value,
  type: FieldType,
): Answer | undefined {
  const scalar = toScalar(result);
  switch (type) {
    case "calculated":
      return typeof scalar === "number" ? numberAnswer(scalar) : scalar;
    case "text":
    case "choice":
      return toText(scalar);
    case "multichoice":
      return toChosen(result);
    case "number":
      return numberAnswer(toNumber(scalar));
    case "yesno":
      return spelledBoolean(scalar);
    case "date":
      return dateOfDays(toNumber(scalar));
    case "time":
      return formatDays(toNumber(scalar), "%H:%M");
    default:
      return undefined;
  }
}
