import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { stringify } from "csv-stringify/sync";
import type { ReportModel } from "../model/model";
import {
  answerColumns,
  cellsUnder,
  plain,
  unrepeatedRows,
  type Cell,
} from "./cells";
import { identityColumns, outcomeColumns } from "./record-columns";

const OPTIONS = { escape_formulas: true };

/** One row for each submission. */
export async function* writeCsv(model: ReportModel): AsyncIterable<Uint8Array> {
  const identity = identityColumns(model);
  const answers = answerColumns(model, model.questions);
  const outcome = outcomeColumns(model);
  const cellsOf = cellsUnder(answers);

  const headings = [...identity, ...answers, ...outcome].map(
    ({ heading }) => heading,
  );
  // Without a byte-order mark, Excel does not read the file as UTF-8.
  yield Buffer.from(stringify([headings], { ...OPTIONS, bom: true }));

  for await (const batch of model.batches()) {
    const rows = Array.from(batch, (submission) =>
      [
        ...identity.map(({ cell }) => cell(submission)),
        ...answerCells(submission.sections, cellsOf),
        ...outcome.map(({ cell }) => cell(submission)),
      ].map(plain),
    );
    yield Buffer.from(stringify(rows, OPTIONS));
  }
}

/**
 * A repeated question's cell has a line for each entry that answers it, such
 * as "#2: 30". Without the #, a spreadsheet can take that for a time of day.
 */
function answerCells(
  sections: AnswerSection[],
  cellsOf: (rows: AnswerRow[]) => Cell[],
): Cell[] {
  const cells = cellsOf(unrepeatedRows(sections));
  for (const { entries } of sections.filter(({ repeats }) => repeats)) {
    for (const [index, { rows }] of entries.entries()) {
      for (const [place, cell] of cellsOf(rows).entries()) {
        if (cell === null || cell === "") continue;
        const line = `#${index + 1}: ${plain(cell)}`;
        const above = cells[place];
        cells[place] = above ? `${plain(above)}\n${line}` : line;
      }
    }
  }
  return cells;
}
