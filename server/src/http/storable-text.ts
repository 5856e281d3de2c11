import { Problem } from "./problem";

const LONE_SURROGATE = /\p{Surrogate}/gu;

/** In JSON, both kinds of character can only be written as these escapes. */
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/i;

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function storableText(text: string): string {
  return text.replaceAll("\0", "").replace(LONE_SURROGATE, "\uFFFD");
}

function storableValue(key: string, value: unknown): unknown {
  if (key !== storableText(key)) throw new SyntaxError("Unstorable key");
  return typeof value === "string" ? storableText(value) : value;
}

export function parseStorableJson(json: string): unknown {
  try {
    // A reviver makes parsing several times slower, and is hardly ever needed.
    return JSON.parse(
      json,
      UNSTORABLE_ESCAPE.test(json) ? storableValue : undefined,
    );
  } catch {
    throw new Problem("malformed_request", "The body is not valid JSON.");
  }
}
