import type { Option } from "@fieldwork/core/form/field";
import type { Choice } from "../../../ui/choice-row";
import type { Tone } from "../../../ui/tokens";

const MAX_SEGMENTS = 5;
/** What fits across a small phone, and what each segment's mark and edges take of it. */
const CHARACTERS_ACROSS = 36;
const CHARACTERS_LOST_A_SEGMENT = 5;

/** Green means a pass, so it is kept for questions that can also fail. */
export function choicesOf(options: Option[]): Choice[] {
  const canFail = options.some(({ finding }) => finding);
  const isScored = options.some(({ score }) => score !== undefined);

  function toneOf({ finding, score }: Option): Tone {
    if (finding) return "stop";
    if (isScored && score === undefined) return "neutral";
    return canFail ? "go" : "info";
  }

  return options.map((option) => ({
    value: option.value,
    label: option.label,
    tone: toneOf(option),
  }));
}

export function fitSideBySide(choices: Choice[]): boolean {
  const room = CHARACTERS_ACROSS / choices.length - CHARACTERS_LOST_A_SEGMENT;
  return (
    choices.length > 1 &&
    choices.length <= MAX_SEGMENTS &&
    choices.every(({ label }) => label.length <= room)
  );
}
