import { parse } from "node:path";
import type { ImportedRow, ImportQuery } from "@fieldwork/core/api/import";
import {
  TEMPLATE_KINDS,
  templateRequest,
  type TemplateKind,
  type TemplateRequest,
} from "@fieldwork/core/api/templates";
import { isQuestion } from "@fieldwork/core/form/field";
import { publishProblems } from "@fieldwork/core/form/publish-check";
import {
  MAX_FIELDS,
  MAX_NAME_CHARACTERS,
  MAX_TEMPLATE_BYTES,
} from "@fieldwork/core/limits";
import { bytesText, capitalized } from "@fieldwork/core/wording";
import { listRows, type Reading } from "./account";
import { readChecklist } from "./checklist/read-checklist";
import { Refused, type Refusal } from "./refusal";
import { shortened } from "./shortened";
import { readWorkbook } from "./workbook/read-workbook";
import { findSurvey, readXlsForm } from "./xlsform/read-xlsform";

export type Upload = ImportQuery & { bytes: Uint8Array };
export type Imported = {
  draft: TemplateRequest;
  rows: ImportedRow[];
  notes: string[];
};
export type Outcome = Imported | { error: Refusal };

function nameOf(title: string | undefined, filename: string): string {
  const fromFile = capitalized(
    parse(filename).name.replace(/[_-]+/g, " ").trim(),
  );
  const name =
    title?.replace(/\s+/g, " ").trim() || fromFile || "Imported form";
  return shortened(name, MAX_NAME_CHARACTERS);
}

/** No draft leaves here unless it can be saved and published as it stands. */
function checkDraft(
  draft: TemplateRequest,
  { sheet, accounts }: Reading,
): void {
  const { fields } = draft;
  if (!fields.some(isQuestion))
    throw new Refused(
      "not_a_form",
      `The sheet “${sheet.name}” has no questions.`,
    );
  if (fields.length > MAX_FIELDS) {
    throw new Refused(
      "too_large",
      `This form has ${fields.length} fields, and the limit is ${MAX_FIELDS}. Split it into smaller forms.`,
    );
  }
  if (Buffer.byteLength(JSON.stringify(draft)) > MAX_TEMPLATE_BYTES)
    throw new Refused(
      "too_large",
      `This form's text is longer than the limit of ${bytesText(MAX_TEMPLATE_BYTES)}.`,
    );

  const pastLimit = templateRequest.safeParse(draft).error?.issues[0];
  if (pastLimit) throw new Refused("too_large", pastLimit.message);

  const [problem] = Object.entries(publishProblems(fields));
  if (!problem) return;
  const [key, message] = problem;
  const row = accounts.find((account) => account.key === key)?.row;
  throw new Refused("not_a_form", row ? `Row ${row}: ${message}` : message);
}

function convert(upload: Upload): Imported {
  const sheets = readWorkbook(upload.bytes, upload.filename);
  const chosen =
    upload.sheet === undefined ? undefined : sheets[upload.sheet - 1];
  if (upload.sheet !== undefined && !chosen)
    throw new Refused("not_a_form", `This file has no sheet ${upload.sheet}.`);

  const survey = findSurvey(chosen ? [chosen] : sheets);
  const reading = survey
    ? readXlsForm(survey, sheets)
    : readChecklist(sheets, chosen, upload.column);

  const name = nameOf(reading.title, upload.filename);
  const usualKind: TemplateKind = survey ? "survey" : "checklist";
  const namedKind = TEMPLATE_KINDS.find(
    (kind) => kind !== "other" && name.toLowerCase().includes(kind),
  );
  const draft = { name, kind: namedKind ?? usualKind, fields: reading.fields };
  checkDraft(draft, reading);
  return { draft, rows: listRows(reading), notes: reading.notes };
}

/** Turns a spreadsheet into a draft. A refusal is returned, so that it can leave a child process. */
export default function importFile(upload: Upload): Outcome {
  try {
    return convert(upload);
  } catch (error) {
    if (error instanceof Refused) return { error: error.refusal };
    throw error;
  }
}
