import * as yup from "yup";
import { isCalendarDate } from "../formula/calendar";
import { MAX_RESULT_CHARACTERS } from "../formula/functions/text";
import { patternOf } from "../formula/pattern";
import { MAX_MEDIA_ITEMS, MAX_TEXT_CHARACTERS } from "../limits";
import type { FieldDef } from "./field";
import { optionOf } from "./options";

// Every schema names its own type error: yup's default one prints the value,
// which may be megabytes long or nested too deeply to print.

export const NOT_AN_OPTION = "Choose from the options offered.";

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/;

/** Gives the reason why a value is refused, if it is. */
type Check = (value: unknown) => string | undefined;

/** Most answers have only one rule, and running it through yup would cost many times more. */
function oneRule(message: string, allows: (value: unknown) => boolean): Check {
  return (value) => (allows(value) ? undefined : message);
}

function bySchema(schema: yup.Schema): Check {
  return (value) => {
    try {
      schema.validateSync(value, { strict: true, disableStackTrace: true });
      return undefined;
    } catch (error) {
      if (!yup.ValidationError.isError(error)) throw error;
      return error.message;
    }
  };
}

/** A schema for a part of an answer that one rule covers. */
function satisfying(
  message: string,
  check: (value: unknown) => boolean,
): yup.Schema {
  return yup.mixed().test("rule", message, check);
}

function textSchema({ max_len, regex }: FieldDef): yup.Schema {
  const most = Math.min(max_len ?? Infinity, MAX_TEXT_CHARACTERS);
  const pattern = regex ? patternOf(regex) : undefined;
  return yup
    .string()
    .typeError("The answer must be a text.")
    .test("text", (text = "", { createError }) => {
      // An emoji is one character to its writer, and two to `length`.
      if (text.length > most && [...text].length > most) {
        return createError({ message: `Use at most ${most} characters.` });
      }
      if (pattern?.ok && !pattern.matches(text)) {
        return createError({ message: "This is not in the expected format." });
      }
      return true;
    });
}

function rangeMessage({ min, max }: FieldDef): string {
  if (max === undefined) return `Enter ${min} or more.`;
  if (min === undefined) return `Enter ${max} or less.`;
  return `Enter a number from ${min} to ${max}.`;
}

function numberSchema(field: FieldDef): yup.Schema {
  const message = "Enter a number.";
  let schema = yup
    .number()
    .typeError(message)
    .test("finite", message, Number.isFinite);
  if (field.integer) schema = schema.integer("Enter a whole number.");
  if (field.min !== undefined)
    schema = schema.min(field.min, rangeMessage(field));
  if (field.max !== undefined)
    schema = schema.max(field.max, rangeMessage(field));
  return schema;
}

function listSchema(
  message: string,
  allows: (item: string) => boolean,
): yup.ArraySchema<unknown[] | undefined, yup.AnyObject> {
  return yup
    .array()
    .typeError("The answer must be a list.")
    .test("items", message, (items = []) =>
      items.every((item) => typeof item === "string" && allows(item)),
    )
    .test(
      "distinct",
      "The same item is listed twice.",
      (items = []) => new Set(items).size === items.length,
    );
}

function between(min: number, max: number, message: string): yup.NumberSchema {
  return yup
    .number()
    .typeError(message)
    .nonNullable(message)
    .min(min, message)
    .max(max, message);
}

export const BAD_LATITUDE = "Latitude must be from -90 to 90.";
export const BAD_LONGITUDE = "Longitude must be from -180 to 180.";
const NOT_A_POSITION = "The answer must be a position.";

const gpsSchema = yup
  .object({
    source: satisfying(
      NOT_A_POSITION,
      (source) => source === "device" || source === "manual",
    ),
    lat: between(-90, 90, BAD_LATITUDE),
    lng: between(-180, 180, BAD_LONGITUDE),
    accuracy_m: between(
      0,
      Number.MAX_SAFE_INTEGER,
      "Accuracy must be 0 metres or more.",
    ),
    address: yup
      .string()
      .typeError(NOT_A_POSITION)
      .max(MAX_TEXT_CHARACTERS, "This address is too long."),
    mocked: yup.boolean().typeError(NOT_A_POSITION),
  })
  .typeError(NOT_A_POSITION)
  .noUnknown(
    "A position has only source, lat, lng, accuracy_m, address and mocked.",
  )
  .test(
    "place",
    "Give both coordinates, or type an address.",
    ({ source, lat, lng, address }) => {
      if (lat !== undefined || lng !== undefined)
        return lat !== undefined && lng !== undefined;
      return (
        source === "manual" &&
        typeof address === "string" &&
        address.trim() !== ""
      );
    },
  );

function isPoint(point: unknown): boolean {
  return (
    Array.isArray(point) && point.length === 2 && point.every(Number.isFinite)
  );
}

function isStroke(stroke: unknown): boolean {
  return Array.isArray(stroke) && stroke.every(isPoint);
}

const NOT_A_SIGNATURE = "The answer must be a signature.";
const side = between(1, Number.MAX_SAFE_INTEGER, NOT_A_SIGNATURE).required(
  NOT_A_SIGNATURE,
);

const signatureSchema = yup
  .object({
    width: side,
    height: side,
    // A schema for each of thousands of points would take milliseconds.
    strokes: satisfying(
      NOT_A_SIGNATURE,
      (strokes) => Array.isArray(strokes) && strokes.every(isStroke),
    ),
  })
  .typeError(NOT_A_SIGNATURE)
  .noUnknown(NOT_A_SIGNATURE);

const checkDate = oneRule(
  "Enter a real date, such as 2027-03-28.",
  (value) => typeof value === "string" && isCalendarDate(value),
);

const checkTime = oneRule(
  "Enter a time of day, such as 14:30.",
  (value) => typeof value === "string" && TIME_OF_DAY.test(value),
);

const checkYesNo = oneRule(
  "Answer Yes or No.",
  (value) => typeof value === "boolean",
);

const checkResult = oneRule(
  "The result must be a text, a number, true or false.",
  (value) =>
    typeof value === "string"
      ? value.length <= MAX_RESULT_CHARACTERS
      : typeof value === "boolean" || Number.isFinite(value),
);

function buildCheck(field: FieldDef): Check {
  const isOption = (value: unknown): boolean =>
    typeof value === "string" && optionOf(field, value) !== undefined;

  switch (field.type) {
    case "text":
      return bySchema(textSchema(field));
    case "number":
      return bySchema(numberSchema(field));
    case "date":
      return checkDate;
    case "time":
      return checkTime;
    case "yesno":
      return checkYesNo;
    case "choice":
      return oneRule(NOT_AN_OPTION, isOption);
    case "multichoice": {
      const most = field.max_items ?? Infinity;
      return bySchema(
        listSchema(NOT_AN_OPTION, isOption).max(
          most,
          `Choose at most ${most}.`,
        ),
      );
    }
    case "photo":
    case "video":
    case "audio": {
      const most = Math.min(field.max_items ?? Infinity, MAX_MEDIA_ITEMS);
      return bySchema(
        listSchema("The answer must list media ids.", (id) => id !== "").max(
          most,
          `Add at most ${most}.`,
        ),
      );
    }
    case "gps":
      return bySchema(gpsSchema);
    case "signature":
      return bySchema(signatureSchema);
    case "calculated":
      return checkResult;
    case "section":
    case "note":
      return oneRule("This field takes no answer.", () => false);
  }
}

/** Built on a field's first answer, so that opening a form builds none. */
const checks = new WeakMap<FieldDef, Check>();

/** Why a value breaks the rules that need no other answer; undefined if it keeps them. */
export function answerError(
  field: FieldDef,
  value: unknown,
): string | undefined {
  let check = checks.get(field);
  if (!check) {
    check = buildCheck(field);
    checks.set(field, check);
  }
  return check(value);
}
