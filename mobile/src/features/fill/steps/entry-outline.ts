import { isBlank } from "@fieldwork/core/form/answer";
import { answerText } from "@fieldwork/core/form/answer-text";
import { isQuestion } from "@fieldwork/core/form/field";
import type { EntryState } from "@fieldwork/core/form/fill/page-state";
import type { FillSession } from "@fieldwork/core/form/fill/session";
import type { Progress } from "@fieldwork/core/form/fill/tally";

const ANSWERS_IN_A_GIST = 2;

/** An entry's first answers, which tell it from the others, and how far along it is. */
export function outlineOf(
  session: FillSession,
  { paths }: EntryState,
): { gist: string; progress: Progress } {
  const shown = paths.map(session.field).filter(({ visible }) => visible);
  const questions = shown.filter(({ field }) => isQuestion(field));
  const answered = questions.filter(
    ({ answer, errorKind }) => !isBlank(answer) && errorKind !== "invalid",
  );
  return {
    gist: answered
      .slice(0, ANSWERS_IN_A_GIST)
      .map(({ field, options, answer }) =>
        answerText({ ...field, options }, answer),
      )
      .join(" · "),
    progress: {
      total: questions.length,
      answered: answered.length,
      problems: shown.filter(({ error }) => error).length,
      findings: shown.filter(({ finding }) => finding).length,
      score: null,
    },
  };
}
