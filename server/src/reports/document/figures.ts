import { shortScoreText, type Score } from "@fieldwork/core/form/scoring";
import { counted } from "@fieldwork/core/wording";
import type { Totals } from "../model/totals";
import type { Tone } from "../palette";
import type { Figure } from "./blocks";

/** No pass mark is known, so only full marks are shown as good. */
export function scoreTone({ earned, possible }: Score): Tone {
  return earned >= possible ? "go" : "info";
}

/** The numbers that a document leads with. `count` is left out for a single submission. */
export function figuresOf(totals: Totals, count?: number): Figure[] {
  const { approved, score, findings, withFindings, actions, openActions } =
    totals;
  const figures: Figure[] = [];

  if (count !== undefined)
    figures.push({
      label: "Submissions",
      value: String(count),
      detail: `${approved} approved`,
      tone: "neutral",
    });
  if (score)
    figures.push({
      label: "Score",
      value: shortScoreText(score),
      detail: `${score.earned} of ${counted(score.possible, "point")}`,
      tone: scoreTone(score),
    });
  if (findings > 0)
    figures.push({
      label: "Findings",
      value: String(findings),
      detail:
        count === undefined
          ? "Failed or out of range"
          : `In ${counted(withFindings, "submission")}`,
      tone: "stop",
    });
  else if (score)
    figures.push({
      label: "Findings",
      value: "0",
      detail: "Nothing failed",
      tone: "go",
    });
  if (actions > 0)
    figures.push({
      label: "Actions",
      value: String(actions),
      detail: openActions > 0 ? `${openActions} still open` : "All done",
      tone: openActions > 0 ? "caution" : "go",
    });
  return figures;
}
