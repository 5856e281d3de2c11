import { dayText } from "../formula/calendar";
import { decimalText } from "../formula/value";
import { MAX_LABEL_CHARACTERS } from "../limits";
import {
  isGps,
  isSignature,
  itemsOf,
  type Answer,
  type GpsAnswer,
} from "./answer";
import { hasOptions, isMediaKind, type FieldDef } from "./field";
import { optionOf } from "./options";
import { fillPlaceholders } from "./placeholders";

export const MEDIA_NOUNS = {
  photo: "photo",
  video: "video",
  audio: "recording",
};

/** Six decimals of a degree are about 10 cm. */
const COORDINATE_DECIMALS = 6;

function degrees(value: number): string {
  return decimalText(Number(value.toFixed(COORDINATE_DECIMALS)));
}

export function positionText({
  lat,
  lng,
  accuracy_m,
  address = "",
}: Omit<GpsAnswer, "source">): string {
  if (lat === undefined || lng === undefined) return address;
  const accuracy =
    accuracy_m === undefined ? "" : ` ±${Math.round(accuracy_m)} m`;
  const coordinates = `${degrees(lat)}, ${degrees(lng)}${accuracy}`;
  return address ? `${address} (${coordinates})` : coordinates;
}

/** An answer as people read it: "Yes", "Fail", "1 Mar 2027", "2 photos". Empty if there is none. */
export function answerText(
  field: FieldDef,
  answer: Answer | undefined,
): string {
  if (answer === undefined) return "";
  if (hasOptions(field)) {
    const labels = itemsOf(answer).map(
      (value) => optionOf(field, value)?.label ?? value,
    );
    const hasCommas = labels.some((label) => label.includes(","));
    return labels.join(hasCommas ? "; " : ", ");
  }
  if (typeof answer === "boolean") return answer ? "Yes" : "No";
  if (typeof answer === "number") return decimalText(answer);
  if (typeof answer === "string") {
    return field.type === "date" ? dayText(answer) : answer;
  }
  if (isGps(answer)) return positionText(answer);
  if (isSignature(answer)) return "Signed";

  const count = answer.length;
  if (isMediaKind(field.type))
    return `${count} ${MEDIA_NOUNS[field.type]}${count === 1 ? "" : "s"}`;
  return entriesText(count);
}

export function entriesText(count: number): string {
  return count === 1 ? "1 entry" : `${count} entries`;
}

/** One field's answers from several entries of a repeat, as one text for a label. */
function answersText(field: FieldDef, answers: (Answer | undefined)[]): string {
  const texts: string[] = [];
  let characters = 0;
  for (const answer of answers) {
    if (characters > MAX_LABEL_CHARACTERS) return `${texts.join(", ")}…`;
    const text = answerText(field, answer);
    if (text) texts.push(text);
    characters += text.length;
  }
  return texts.join(", ");
}

/** A field, and its answers as seen from some place in the form. */
type Source = { def: FieldDef; answers: (Answer | undefined)[] };

/** Puts answers in place of each `${key}`, also in the label of a chosen option. */
export function fillAnswers(
  text: string,
  sourceOf: (key: string) => Source | undefined,
): string {
  if (!text.includes("${")) return text;

  function textOf(key: string): string | undefined {
    const source = sourceOf(key);
    return source && answersText(source.def, source.answers);
  }
  return fillPlaceholders(text, (key) => {
    const source = sourceOf(key);
    if (!source) return undefined;
    const shown = answersText(source.def, source.answers);
    return hasOptions(source.def) ? fillPlaceholders(shown, textOf) : shown;
  });
}
