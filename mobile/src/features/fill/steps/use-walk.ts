import type { Path } from "@fieldwork/core/form/path";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import type { Filling } from "../filling";
import { problemAfter, resumedStep, stepWith, type Step } from "./steps";

/** Where the user is in the form. */
export type Walk = {
  step: Step;
  /** The field that "to fix" led to. */
  pointedAt: Path | undefined;
  goTo: (step: Step) => void;
  goToProblem: () => void;
};

export function useWalk({ session, bookmark }: Filling): Walk {
  const [step, setStep] = useState(() => resumedStep(session, bookmark?.step));
  const [pointedAt, setPointedAt] = useState<Path>();

  function goTo(next: Step, problemPath?: Path): void {
    Keyboard.dismiss();
    setStep(next);
    setPointedAt(problemPath);
    bookmark?.move(next);
  }

  function goToProblem(): void {
    const problem = problemAfter(session, pointedAt);
    if (!problem) return;
    goTo(stepWith(session, problem), problem.path);
    const { label, error } = session.field(problem.path);
    AccessibilityInfo.announceForAccessibility(`${label}. ${error}`);
  }

  return { step, pointedAt, goTo, goToProblem };
}
