import { itemsOf } from "@fieldwork/core/form/answer";
import { answerText } from "@fieldwork/core/form/answer-text";
import { useMemo, useState, type ReactNode } from "react";
import { ChoiceRow, type Choice } from "../../../ui/choice-row";
import { FieldFrame } from "../../../ui/field-frame";
import { Opener } from "../../../ui/opener";
import { MAX_CHOICES_AT_A_GLANCE, PickerSheet } from "../../../ui/picker-sheet";
import { Segments } from "../../../ui/segments";
import { Text } from "../../../ui/text";
import { choicesOf, fitSideBySide } from "./choices";
import type { InputProps } from "./input-props";

const YES_OR_NO: Choice<boolean>[] = [
  { value: true, label: "Yes", tone: "info" },
  { value: false, label: "No", tone: "info" },
];

export function YesNoInput({ state, words, onAnswer }: InputProps): ReactNode {
  const value = typeof state.answer === "boolean" ? state.answer : undefined;
  return (
    <FieldFrame {...words}>
      <Segments
        label={words.label}
        choices={YES_OR_NO}
        value={value}
        onChange={(pressed) =>
          onAnswer(pressed === value ? undefined : pressed)
        }
      />
    </FieldFrame>
  );
}

/** For one choice or several. Pressing what is chosen takes it back. */
export function ChoiceInput({ state, words, onAnswer }: InputProps): ReactNode {
  const { field, options, answer } = state;
  const choices = useMemo(() => choicesOf(options), [options]);
  const [picking, setPicking] = useState(false);
  const chosen = itemsOf(answer);
  const kind = field.type === "choice" ? "radio" : "checkbox";

  function toggle(value: string): void {
    const wasChosen = chosen.includes(value);
    if (kind === "checkbox")
      return onAnswer(
        wasChosen
          ? chosen.filter((other) => other !== value)
          : [...chosen, value],
      );
    setPicking(false);
    // In a picker, people press what is chosen to confirm it.
    onAnswer(wasChosen && !picking ? undefined : value);
  }

  function control(): ReactNode {
    if (choices.length === 0)
      return <Text muted>No options fit the answers given so far.</Text>;
    if (kind === "radio" && fitSideBySide(choices))
      return (
        <Segments
          label={words.label}
          choices={choices}
          value={chosen[0]}
          onChange={toggle}
        />
      );
    if (choices.length <= MAX_CHOICES_AT_A_GLANCE) {
      return choices.map((choice) => (
        <ChoiceRow
          key={choice.value}
          kind={kind}
          choice={choice}
          checked={chosen.includes(choice.value)}
          onPress={() => toggle(choice.value)}
        />
      ));
    }
    return (
      <Opener
        label={words.label}
        value={answerText({ ...field, options }, answer) || undefined}
        placeholder="Choose"
        icon="magnify"
        onPress={() => setPicking(true)}
        onClear={() => onAnswer(undefined)}
      />
    );
  }

  return (
    <FieldFrame {...words}>
      {control()}
      {picking && (
        <PickerSheet
          title={words.label}
          kind={kind}
          choices={choices}
          chosen={chosen}
          onPress={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
