import { dateOfDays, formatDays } from "../calendar";
import { toNumber, toText } from "../value";
import type { FormulaFunction, FormulaFunctions } from "./definition";

const format: FormulaFunction = {
  takes: [2, 2],
  run: (_, moment, codes) => formatDays(toNumber(moment), toText(codes)),
};

export const dateFunctions: FormulaFunctions = {
  today: { takes: [0, 0], run: ({ context }) => context.today },
  now: { takes: [0, 0], run: ({ context }) => context.now },
  duration: { takes: [0, 0], run: ({ context }) => context.durationSeconds },
  date: { takes: [1, 1], run: (_, moment) => dateOfDays(toNumber(moment)) },
  "date-time": {
    takes: [1, 1],
    run: (_, moment) => formatDays(toNumber(moment), "%Y-%m-%dT%H:%M:%S"),
  },
  "decimal-date-time": { takes: [1, 1], run: (_, moment) => toNumber(moment) },
  "decimal-time": { takes: [1, 1], run: (_, moment) => toNumber(moment) % 1 },
  "format-date": format,
  "format-date-time": format,
};
