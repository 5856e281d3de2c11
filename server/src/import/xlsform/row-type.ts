import type { FieldType } from "@fieldwork/core/form/field";
import { plainName } from "./table";

/** What a survey row's `type` cell says. */
export type RowType = {
  /** The usual spelling, such as `select_one` or `begin_group`. */
  name: string;
  /** The list, file or `${question}` that a select or a loop draws on. */
  list?: string;
  orOther?: boolean;
};

const ALIASES = new Map([
  ["string", "text"],
  ["int", "integer"],
  ["number", "decimal"],
  ["date_time", "datetime"],
  ["photo", "image"],
  ["picture", "image"],
  ["gps", "geopoint"],
  ["location", "geopoint"],
  ["trigger", "acknowledge"],
  ["calculate_here", "calculate"],
  ["start_time", "start"],
  ["end_time", "end"],
  ["lgroup", "repeat"],
  ["looped_group", "repeat"],
]);

const MARKER =
  /^(begin|end)[ _-]?(group|repeat|lgroup|looped[ _]group|loop|score|rank|kobomatrix)(?: (?:over )?(\S+))?$/i;
const SELECT =
  /^(?:add )?(select[ _-]?(?:one|1|multiple|all[ _]that[ _]apply)|rank)(?:[ _]from[ _]file|_external| from| prompt using)?(?: (.+))?$/i;
const OR_OTHER = / or[ _](specify[ _])?other$/i;

function usualName(text: string): string {
  // The oldest forms write `add text prompt`, `q text` or `get today`.
  const name = plainName(text).replace(/^(add|q|get)_|_prompt$/g, "");
  return name.startsWith("hidden") ? "hidden" : (ALIASES.get(name) ?? name);
}

export function rowTypeOf(cell: string): RowType {
  const text = cell.replace(/\s+/g, " ");
  const [, edge, block = "", over] = MARKER.exec(text) ?? [];
  if (edge)
    return { name: `${edge.toLowerCase()}_${usualName(block)}`, list: over };

  const [, select, list] = SELECT.exec(text.replace(OR_OTHER, "")) ?? [];
  if (!select) return { name: usualName(text) };
  if (/rank/i.test(select)) return { name: "rank", list };
  const name = /one|1/i.test(select) ? "select_one" : "select_multiple";
  return { name, list, orOther: OR_OTHER.test(text) };
}

type Nearest = {
  type: FieldType;
  /** How it differs, if it does. */
  change?: string;
  /** Whether its answers are so unlike the original's that formulas would misread them. */
  misleads?: boolean;
};

const ONE_POSITION: Nearest = {
  type: "gps",
  change: "It records one position instead of a line or a shape.",
  misleads: true,
};

/** The field for each type of question that has no options. */
export const NEAREST_FIELD = new Map<string, Nearest>([
  ["text", { type: "text" }],
  ["integer", { type: "number" }],
  ["decimal", { type: "number" }],
  ["date", { type: "date" }],
  ["time", { type: "time" }],
  ["geopoint", { type: "gps" }],
  ["image", { type: "photo" }],
  ["audio", { type: "audio" }],
  ["video", { type: "video" }],
  ["range", { type: "number", change: "The slider became a number." }],
  ["barcode", { type: "text", change: "The barcode is typed as text." }],
  ["file", { type: "photo", change: "It takes a photo instead of any file." }],
  ["geotrace", ONE_POSITION],
  ["geoshape", ONE_POSITION],
]);

/** The details that other tools record unasked, and that a formula can stand in for. */
export const METADATA_FORMULAS = new Map([
  ["today", "today()"],
  ["start", "once(now())"],
  ["end", "now()"],
]);

/** The other rows that ask nothing: details of the phone, logs, and links to files. */
export const BACKGROUND_TYPE =
  /^(uri:.*|device_?id|imei|subscriber_?id|sim_?(serial|id)|phonenumber|username|email|caseid|comments|(text_|audio_)?audit|speed_violations.*|sensor_.*|(start|background)_(geopoint|audio)|(xml|csv)_external)$/;

export function isKnownType({ name }: RowType): boolean {
  return (
    NEAREST_FIELD.has(name) ||
    METADATA_FORMULAS.has(name) ||
    /^((begin|end)_(group|repeat)|select_(one|multiple)|note|calculate|datetime|acknowledge)$/.test(
      name,
    )
  );
}
