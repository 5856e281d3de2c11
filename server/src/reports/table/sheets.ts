import type { AnswerRow } from "@fieldwork/core/form/read-submission";
import type { ReportModel } from "../model/model";
import type { ReportedSubmission } from "../model/submissions";
import { rowsWhere } from "../model/wording";
import {
  answerColumns,
  cellsUnder,
  linksCell,
  unrepeatedRows,
  type Cell,
} from "./cells";
import { identityColumns, outcomeColumns } from "./record-columns";

type Sheet = {
  name: string;
  headings: string[];
  rowsOf: (submission: ReportedSubmission) => Cell[][];
};

/** A workbook's sheets. Each row starts by naming its submission, so that it can be filtered on its own. */
export function sheetsOf(model: ReportModel): Sheet[] {
  const identity = identityColumns(model);
  const sheets = [
    submissionsSheet(model),
    ...repeatSheets(model),
    remarksSheet(model),
  ];
  return sheets.map(({ name, headings, rowsOf }) => ({
    name,
    headings: [...identity.map(({ heading }) => heading), ...headings],
    rowsOf(submission) {
      const start = identity.map(({ cell }) => cell(submission));
      return rowsOf(submission).map((row) => [...start, ...row]);
    },
  }));
}

function submissionsSheet(model: ReportModel): Sheet {
  const answers = answerColumns(
    model,
    model.questions.filter(({ answeredIn }) => answeredIn.has(null)),
  );
  const outcome = outcomeColumns(model);
  const cellsOf = cellsUnder(answers);
  return {
    name: "Submissions",
    headings: [...answers, ...outcome].map(({ heading }) => heading),
    rowsOf: (submission) => [
      [
        ...cellsOf(unrepeatedRows(submission.sections)),
        ...outcome.map(({ cell }) => cell(submission)),
      ],
    ],
  };
}

function repeatSheets(model: ReportModel): Sheet[] {
  return model.sections.flatMap(({ key, label }) => {
    const answers = answerColumns(
      model,
      model.questions.filter(({ answeredIn }) => answeredIn.has(key)),
    );
    if (answers.length === 0) return [];
    const cellsOf = cellsUnder(answers);
    return {
      name: label,
      headings: ["entry", ...answers.map(({ heading }) => heading)],
      rowsOf: (submission) =>
        entriesIn(submission, key).map((rows, index) => [
          index + 1,
          ...cellsOf(rows),
        ]),
    };
  });
}

/** Each entry's answers, put together again where a layout has split the section. */
function entriesIn(
  { sections }: ReportedSubmission,
  key: string,
): AnswerRow[][] {
  const stretches = sections.filter(
    (section) => section.repeats && section.key === key,
  );
  return (stretches[0]?.entries ?? []).map((_, index) =>
    stretches.flatMap(({ entries }) => entries[index]?.rows ?? []),
  );
}

function remarksSheet(model: ReportModel): Sheet {
  return {
    name: "Findings and notes",
    headings: ["section", "question", "answer", "finding", "note", "photos"],
    rowsOf: ({ sections }) =>
      rowsWhere(sections, (row) => row.finding || row.remark !== undefined).map(
        (row) => [
          row.where,
          row.label,
          typeof row.answer === "number" ? row.answer : row.text,
          row.finding ? "Yes" : "No",
          row.remark?.note ?? null,
          linksCell(model, row.remark?.photos ?? []),
        ],
      ),
  };
}
