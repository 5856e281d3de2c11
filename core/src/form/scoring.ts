import { itemsOf, type Answer } from "./answer";
import { hasOptions, type FieldDef } from "./field";
import { optionOf } from "./options";

export type Score = { earned: number; possible: number };

/** Totals are rounded, so that they do not depend on the order of adding. */
const SCORE_SCALE = 1e6;

/** Whether an option marked as a finding is chosen, or a reading is unacceptable. */
export function isFinding(
  field: FieldDef,
  answer: Answer | undefined,
): boolean {
  if (typeof answer === "number") {
    const { min = -Infinity, max = Infinity } = field.acceptable ?? {};
    return answer < min || answer > max;
  }
  return (
    hasOptions(field) &&
    itemsOf(answer).some((value) => optionOf(field, value)?.finding)
  );
}

const bestScores = new WeakMap<FieldDef, number>();

/** On a multichoice, the best answer ticks every option that earns something. */
function bestScore(field: FieldDef): number {
  let best = bestScores.get(field);
  if (best === undefined) {
    const scores = (field.options ?? []).flatMap(({ score }) => score ?? []);
    const gains = scores.filter((score) => score > 0);
    best =
      field.type === "multichoice" && gains.length > 0
        ? gains.reduce((sum, score) => sum + score)
        : scores.reduce((highest, score) => Math.max(highest, score));
    bestScores.set(field, best);
  }
  return best;
}

function rounded(points: number): number {
  return Math.round(points * SCORE_SCALE) / SCORE_SCALE;
}

/** One answer's score. Null if it is not counted: unanswered, unscored or N/A. */
export function scoreOf(
  field: FieldDef,
  answer: Answer | undefined,
): Score | null {
  if (!hasOptions(field)) return null;
  let earned: number | undefined;
  for (const value of itemsOf(answer)) {
    const score = optionOf(field, value)?.score;
    if (score !== undefined) earned = (earned ?? 0) + score;
  }
  if (earned === undefined) return null;
  return { earned: rounded(earned), possible: rounded(bestScore(field)) };
}

/** Adds a score to a total or, with a `sign` of -1, takes it out again. */
export function addScore(total: Score | null, score: Score, sign = 1): Score {
  return {
    earned: rounded((total?.earned ?? 0) + sign * score.earned),
    possible: rounded((total?.possible ?? 0) + sign * score.possible),
  };
}

/** Such as "67%". Only full marks read as 100%. */
export function shortScoreText({ earned, possible }: Score): string {
  if (possible <= 0) return `${earned}/${possible}`;
  const percent = Math.round((100 * earned) / possible);
  return `${earned < possible ? Math.min(percent, 99) : percent}%`;
}

/** Such as "67% (4/6)". */
export function scoreText(score: Score): string {
  const short = shortScoreText(score);
  return score.possible > 0
    ? `${short} (${score.earned}/${score.possible})`
    : short;
}
