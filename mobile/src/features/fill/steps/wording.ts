import type { PageState } from "@fieldwork/core/form/fill/page-state";
import { shortScoreText } from "@fieldwork/core/form/scoring";
import type { Progress } from "@fieldwork/core/form/fill/tally";
import { counted } from "@fieldwork/core/wording";
import type { StampProps } from "../../../ui/stamp";

export function titleOf({ title, key }: PageState): string {
  return title.trim() || (key === undefined ? "General" : "Untitled section");
}

export function answeredText({ answered, total }: Progress): string {
  return total === 0 ? "No answers yet" : `${answered} of ${total} answered`;
}

export function resultStamps({ findings, score }: Progress): StampProps[] {
  const stamps: StampProps[] = [];
  if (findings > 0)
    stamps.push({ tone: "stop", label: counted(findings, "finding") });
  if (score)
    stamps.push({ tone: "neutral", label: `Score ${shortScoreText(score)}` });
  return stamps;
}
