import { publishProblems } from "@fieldwork/core/form/publish-check";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import {
  importBytes,
  importCsv,
  importSurvey,
  workbook,
} from "../../test/workbooks";

const SEED = 7;

/** The refusals that a readable file can earn. Any other means that the importer built a bad draft. */
const FAIR_REFUSAL = /has no questions|nothing in this|Which one/;

const formula = fc.constantFrom(
  "",
  "",
  "",
  "${a} = 'yes'",
  "${b} > ${c}",
  "count(${a}) + 1",
  ". != ''",
  "${gone}",
  "position(..) = 1",
  "pulldata('f', 'a', 'b', ${c})",
  "name = ${b}",
  "once(random())",
  "yes",
  "multiline",
  "(((",
  "regex(., '(?=a)')",
);

const surveyRow = fc.tuple(
  fc.constantFrom(
    "text",
    "integer",
    "dateTime",
    "range",
    "note",
    "calculate",
    "hidden",
    "today",
    "deviceid",
    "rank yn",
    "select_one yn",
    "select_multiple twice or_other",
    "select_one gone",
    "select_one ${a}",
    "begin group",
    "end group",
    "begin repeat",
    "end repeat",
    "begin loop over yn",
    "begin_rank",
    "rank__level",
    "",
  ),
  fc.constantFrom("a", "b", "c", "A", "a_other", "constructor", "x[1]", ""),
  fc.constantFrom("Label", "${a} and ${gone}", "<b></b>", ""),
  ...Array(8).fill(formula),
);
const SURVEY_HEADER =
  "type name label relevant required constraint calculation default choice_filter repeat_count read_only".split(
    " ",
  );
const CHOICES =
  "list_name | name | label \n yn | yes | Yes \n yn | no \n twice | 1 | One \n twice | 1 | Uno";

const checklistCell = fc.oneof(
  fc.constant(""),
  fc.constantFrom(
    "Item",
    "Category",
    "Yes",
    "No",
    "N/A",
    "Status",
    "Location",
    "Mon",
    "1",
    "2",
    "1.1",
    "A.",
    "☐",
    "☐ a ☐ b",
    "•",
    "____",
    "Date: ____",
    "Signature",
    "Total",
    "FIRE",
    "Is it dry?",
    "Pin intact",
    "Note: mind the gap",
    "__proto__",
  ),
  fc.string({ unit: "grapheme", maxLength: 8 }),
);

/** What is wrong with the outcome of importing some rows. */
function faultsOf({ error, fields, rows }, sheet) {
  if (error) return FAIR_REFUSAL.test(error.message) ? [] : [error.message];
  const filled = sheet.flatMap((cells, place) =>
    cells.some((cell) => cell.trim()) ? place + 1 : [],
  );
  const listed = rows.map(({ row }) => row);
  return [
    ...Object.values(publishProblems(fields)),
    ...(listed.join() === filled.join()
      ? []
      : [`Listed ${listed} of ${filled}`]),
    ...rows.filter(({ outcome, reason }) => outcome !== "imported" && !reason),
    ...rows.filter(
      ({ key }) => key && !fields.some((field) => field.key === key),
    ),
  ];
}

test("any survey gives a draft that publishes, with every row accounted for", () => {
  fc.assert(
    fc.property(fc.array(surveyRow, { maxLength: 12 }), (rows) => {
      const sheet = [SURVEY_HEADER, ...rows];
      expect(faultsOf(importSurvey(sheet, CHOICES), sheet)).toEqual([]);
    }),
    { seed: SEED, numRuns: 150 },
  );
});

test("any table gives a draft that publishes, with every row accounted for, or a clear refusal", () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(checklistCell, { minLength: 5, maxLength: 5 }), {
        minLength: 1,
      }),
      (sheet) => {
        expect(
          faultsOf(importCsv(Papa.unparse(sheet, { quotes: true })), sheet),
        ).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

test.each(["xlsx", "xls"])(
  "an .%s file that is cut short anywhere gives a draft or a refusal",
  (bookType) => {
    const bytes = workbook(
      { Checks: "Item | Yes | No \n Horn works" },
      { bookType },
    );

    fc.assert(
      fc.property(fc.nat(bytes.length), (length) => {
        const { error, draft } = importBytes(bytes.subarray(0, length));
        expect(error?.code ?? draft.fields[0].key).toMatch(
          /^(not_a_form|horn_works)$/,
        );
      }),
      { seed: SEED, numRuns: 50 },
    );
  },
);
