import type { Answer } from "@fieldwork/core/form/answer";
import type { FieldState } from "@fieldwork/core/form/fill/field-state";
import type { FieldWords } from "../../../ui/field-frame";

export type InputProps = {
  state: FieldState;
  words: FieldWords;
  onAnswer: (answer: Answer | undefined) => void;
  /** The user has been here, so a missing answer may now be pointed out. */
  onLeave: () => void;
};
