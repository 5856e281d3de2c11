import { RE2JS, RE2JSException } from "re2js";

// Matching takes time in proportion to the text times the compiled program.
const MAX_PATTERN_CHARACTERS = 1_000;
const MAX_PROGRAM_INSTRUCTIONS = 2_500;

const MAX_CACHED_PATTERNS = 1_000;

/** `size` counts the instructions that were compiled, even if they were too many. */
type Pattern =
  | { ok: true; size: number; matches: (text: string) => boolean }
  | { ok: false; size: number; message: string };

const TOO_LARGE = "This pattern is too large. Make it simpler.";

function compile(source: string): Pattern {
  if (source.length > MAX_PATTERN_CHARACTERS)
    return { ok: false, size: 0, message: TOO_LARGE };
  try {
    const program = RE2JS.compile(RE2JS.translateRegExp(source));
    const size = program.programSize();
    if (size > MAX_PROGRAM_INSTRUCTIONS)
      return { ok: false, size, message: TOO_LARGE };
    return {
      ok: true,
      size,
      matches: (text) => program.matcher(text).matches(),
    };
  } catch (error) {
    if (!(error instanceof RE2JSException)) throw error;
    const cause = error.message.replace("error parsing regexp: ", "");
    return {
      ok: false,
      size: 0,
      message: `This pattern cannot be used: ${cause}.`,
    };
  }
}

const cache = new Map<string, Pattern>();

/** A regular expression that must match a whole value, in linear time. */
export function patternOf(source: string): Pattern {
  let pattern = cache.get(source);
  if (!pattern) {
    if (cache.size >= MAX_CACHED_PATTERNS) cache.clear();
    pattern = compile(source);
    cache.set(source, pattern);
  }
  return pattern;
}
