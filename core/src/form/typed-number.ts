import { decimalText } from "../formula/value";

/** `value` is undefined when nothing is typed. */
export type TypedNumber =
  { ok: true; value: number | undefined } | { ok: false; message: string };

/** Where each script's run of ten digits starts, from Arabic to full-width. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xde6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0xff10,
];

const ARABIC_DECIMAL_MARK = "٫";
const MAX_EXACT_DIGITS = 15;

const PLAIN = /^[+-]?(\d+([.,٫]\d*)?|[.,٫]\d+)$/;
const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
/** Thousands that cannot be taken for decimals: 1 250, 1,250,000 or 1.250,5. */
const GROUPED =
  /^[+-]?[1-9]\d{0,2}([.,\s'’٬])\d{3}(\1\d{3})*((?!\1)[.,٫]\d*)?$/;

/** Puts 0 to 9 for any script's digits, and drops the marks that set a text's direction. */
export function withPlainDigits(text: string): string {
  return text
    .replace(/[\u061c\u200e\u200f]/g, "")
    .replace(/[−–－]/g, "-")
    .replaceAll("．", ".")
    .replace(/[\u0660-\uff19]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero === undefined ? character : String(code - zero);
    });
}

function withoutThousands(text: string): string {
  const separator = PLAIN.test(text) ? undefined : GROUPED.exec(text)?.[1];
  return separator ? text.replaceAll(separator, "") : text;
}

/**
 * Reads a number as it was typed. Either decimal mark works on any phone, but
 * where the other one could also separate thousands, nothing is guessed.
 */
export function readNumber(typed: string, decimalMark: string): TypedNumber {
  const text = withoutThousands(withPlainDigits(typed).trim());
  if (text === "") return { ok: true, value: undefined };
  if (!PLAIN.test(text)) {
    return {
      ok: false,
      message: `Write a number in digits, such as 12 or 2${decimalMark}5.`,
    };
  }

  const mark = MAYBE_THOUSANDS.exec(text)?.[1];
  if (mark && mark !== decimalMark) {
    const whole = text.replace(mark, "");
    const decimal = text.replace(mark, decimalMark);
    return {
      ok: false,
      message: `Write ${whole} or ${decimal}, whichever you mean.`,
    };
  }

  const value = Number(
    text.replace(",", ".").replace(ARABIC_DECIMAL_MARK, "."),
  );
  if (Math.abs(value) >= 10 ** MAX_EXACT_DIGITS) {
    return { ok: false, message: `Use at most ${MAX_EXACT_DIGITS} digits.` };
  }
  // "-0" is typed on the way to "-0.5".
  return { ok: true, value: value === 0 ? 0 : value };
}

/** A number as text to edit, which `readNumber` reads back unchanged. */
export function writeNumber(value: number, decimalMark: string): string {
  return decimalText(value).replace(".", decimalMark);
}
