export type GpsAnswer = {
  source: "device" | "manual";
  lat?: number;
  lng?: number;
  accuracy_m?: number;
  address?: string;
  mocked?: boolean;
};

export type SignatureAnswer = {
  width: number;
  height: number;
  strokes: [x: number, y: number][][];
};

/** A list of strings holds option values or media ids. */
export type Answer =
  string | number | boolean | string[] | GpsAnswer | SignatureAnswer | Values[];

/** Answers by field key. An unanswered field is absent. */
export type Values = { [key: string]: Answer };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Reads a key that came from outside, without falling through to the prototype. */
export function own<Item>(
  record: Record<string, Item>,
  key: string,
): Item | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

/** Zero and No are answers. Spaces, an empty list and an empty signature are not. */
export function isBlank(value: unknown): boolean {
  if (typeof value === "string") return value.trim() === "";
  if (Array.isArray(value)) return value.length === 0;
  if (isRecord(value) && Array.isArray(value.strokes)) {
    return value.strokes.every(
      (stroke) => Array.isArray(stroke) && stroke.length === 0,
    );
  }
  return value === undefined || value === null;
}

export function isGps(answer: Answer | undefined): answer is GpsAnswer {
  return typeof answer === "object" && "source" in answer;
}

export function isSignature(
  answer: Answer | undefined,
): answer is SignatureAnswer {
  return typeof answer === "object" && "strokes" in answer;
}

/** The option values or media ids in an answer. A single choice gives one. */
export function itemsOf(answer: Answer | undefined): string[] {
  if (typeof answer === "string") return [answer];
  return Array.isArray(answer)
    ? answer.filter((item) => typeof item === "string")
    : [];
}

/** The entries in a repeating section's answer. */
export function entriesOf(answer: Answer | undefined): Values[] {
  return Array.isArray(answer)
    ? answer.filter((item) => typeof item !== "string")
    : [];
}
