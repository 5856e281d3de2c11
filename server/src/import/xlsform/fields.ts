// Decides which fields a row becomes. Their logic and wording are settled later,
// once it is known what became of the rows that they refer to.

import { isQuestion, type FieldDef } from "@fieldwork/core/form/field";
import { explain, loseLogic } from "../account";
import type { Conversion } from "./conversion";
import { defaultFormula } from "./defaults";
import { ancestorsOf, appears, isBlock, repeats, type Item } from "./item";
import { plainText } from "./plain-text";
import { questionFields } from "./question";
import { BACKGROUND_TYPE, METADATA_FORMULAS } from "./row-type";
import { flagOf } from "./table";

const LOGIC_COLUMNS = [
  ["constraint", "constraint"],
  ["choice_filter", "choice_filter"],
  ["repeat_count", "count"],
] as const;

/** A row's type also converts the result of its calculation. */
const CONVERSIONS = new Map([
  ["integer", "int"],
  ["date", "date"],
]);

function leaveOut(item: Item, reason: string): FieldDef[] {
  explain(item.account, reason);
  item.readKey = undefined;
  item.logic.clear();
  return [];
}

function blockFields(item: Item, base: FieldDef): FieldDef[] {
  const section: FieldDef = { ...base, type: "section" };
  if (repeats(item) && !ancestorsOf(item).some(repeats)) {
    const count = item.cells.get("repeat_count");
    if (count) item.logic.set("count", count);
    return [{ ...section, repeat: {} }];
  }
  if (repeats(item))
    loseLogic(
      item.account,
      "A repeat inside a repeat is not supported, so its questions are asked once for each outer entry.",
    );
  item.readKey = undefined;
  return [section];
}

function calculatedFields(
  item: Item,
  base: FieldDef,
  formula: string,
): FieldDef[] {
  const { cells, type, logic, account } = item;
  const isShown =
    !["calculate", "hidden"].includes(type.name) &&
    !METADATA_FORMULAS.has(type.name) &&
    !appears(item, "hidden");
  const conversion = CONVERSIONS.get(type.name);
  logic.set("formula", conversion ? `${conversion}(${formula})` : formula);

  const triggers = cells.get("trigger")?.match(/\$\{[^{}]+\}/g);
  if (triggers) {
    const answered = triggers.map((trigger) => `${trigger} != ''`).join(" or ");
    const result = formula.includes("${") ? formula : `once(${formula})`;
    logic.set("formula", `if(${answered}, ${result}, '')`);
    explain(
      account,
      "It is calculated once its trigger is answered, instead of at each change of it.",
    );
  }
  const constraint = cells.get("constraint");
  if (constraint && isShown && base.label) logic.set("constraint", constraint);
  else if (constraint)
    loseLogic(
      account,
      "Its constraint is left out, since nobody sees this row.",
    );
  return [
    isShown
      ? { ...base, type: "calculated" }
      : { key: base.key, label: "", type: "calculated" },
  ];
}

function noteFields(item: Item, base: FieldDef): FieldDef[] {
  const { account } = item;
  if (item.type.name !== "note")
    explain(account, "It is read-only and has no value, so it became a note.");
  if (base.label) return [{ ...base, type: "note" }];
  if (base.hint) return [{ key: base.key, label: base.hint, type: "note" }];
  return leaveOut(item, "It has no text to show.");
}

/** Gives a question its first answer. `suggestion` is a calculation whose result may be typed over. */
function setDefault(
  item: Item,
  field: FieldDef,
  suggestion: string | undefined,
): void {
  const written = item.cells.get("default");
  if (suggestion && (suggestion.includes("${") || item.cells.has("trigger")))
    loseLogic(
      item.account,
      "Its answer is no longer suggested from other answers.",
    );
  else if (suggestion) item.logic.set("default", suggestion);
  if (!written || item.logic.has("default")) return;

  const formula = defaultFormula(written, field);
  if (formula) item.logic.set("default", formula);
  else
    explain(
      item.account,
      `Its default, “${written}”, is not an answer that it can have, and is left out.`,
    );
}

function fieldsOf(item: Item, base: FieldDef, form: Conversion): FieldDef[] {
  const { cells, type } = item;
  if (isBlock(item)) return blockFields(item, base);

  const metadata = METADATA_FORMULAS.get(type.name);
  if (metadata) {
    const isUsed = form.isReadByFormula(item) || form.isShownInText(item);
    return isUsed
      ? calculatedFields(item, base, metadata)
      : leaveOut(item, "Every submission records its own date and times.");
  }
  if (BACKGROUND_TYPE.test(type.name))
    return leaveOut(
      item,
      `It asks nothing: “${cells.get("type")}” is collected in the background by other tools.`,
    );

  const calculation = cells.get("calculation");
  const isUnseen =
    ["calculate", "hidden"].includes(type.name) || appears(item, "hidden");
  const isFixed =
    isUnseen || type.name === "note" || flagOf(cells.get("read_only")) === true;
  // Anywhere else, a calculation overwrites whatever is typed.
  const canTypeOver =
    !isFixed &&
    base.label !== "" &&
    (cells.has("trigger") || /^once\s*\(/.test(calculation ?? ""));
  if (calculation && !canTypeOver)
    return calculatedFields(item, base, calculation);
  if (!isFixed) return questionFields(item, base, form);

  const constant = cells.get("default");
  const formula =
    constant && defaultFormula(constant, { ...base, type: "calculated" });
  if (formula)
    return calculatedFields(
      item,
      base,
      formula.includes("now(") ? `once(${formula})` : formula,
    );
  return isUnseen
    ? leaveOut(item, "It is hidden, and nothing in the form gives it a value.")
    : noteFields(item, base);
}

/** Logic that stands on a kind of row which has no use for it, such as a constraint on a note. */
function reportIdleLogic({ cells, logic, account }: Item): void {
  for (const [column, use] of LOGIC_COLUMNS) {
    if (cells.has(column) && !logic.has(use) && !account.logicLost)
      explain(account, `Its ${column} cell has no effect on this kind of row.`);
  }
}

/** Such as Survey123's `body::esri:visible`. */
function reportForeignLogic({ cells, account }: Item): void {
  for (const [column, text] of cells) {
    if (/^(bind|body):/.test(column) && text.includes("${"))
      loseLogic(
        account,
        `Its formula under “${column}” is for another tool, and is left out.`,
      );
  }
}

export function makeFields(item: Item, form: Conversion): void {
  const { cells, account, key } = item;
  const base: FieldDef = {
    key,
    label: plainText(cells.get("label")),
    type: "text",
  };
  const hint = [cells.get("hint"), cells.get("guidance_hint")]
    .map(plainText)
    .filter(Boolean)
    .join("\n");
  if (hint) base.hint = hint;
  const condition = cells.get("relevant");
  if (condition) item.logic.set("show_if", condition);
  item.readKey = key;

  item.fields = fieldsOf(item, base, form);
  const [field] = item.fields;
  if (["image", "audio", "video"].some((column) => cells.has(column)))
    explain(
      account,
      "The picture or recording that goes with it is not in the workbook.",
    );
  if (!field) return;
  reportIdleLogic(item);
  reportForeignLogic(item);
  if (!isQuestion(field)) return;

  setDefault(item, field, cells.get("calculation"));
  if (cells.has("read_only") && flagOf(cells.get("read_only")) === undefined)
    loseLogic(
      account,
      "Its condition for being read-only is left out, so it can always be changed.",
    );
  if (cells.has("save_to"))
    explain(account, "Its answer is not saved to an entity list.");
}
