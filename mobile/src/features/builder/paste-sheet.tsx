import { MAX_LABEL_CHARACTERS } from "@fieldwork/core/limits";
import { counted } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { size } from "../../ui/tokens";
import { pastedLines } from "./edit/pasted-lines";

type Props = {
  noun: "check" | "option";
  /** How many more the form can take. */
  room: number;
  /** Leaves out the labels that need not be added. */
  sift?: (labels: string[]) => string[];
  onAdd: (labels: string[]) => void;
  onClose: () => void;
};

export function PasteSheet(props: Props): ReactNode {
  return usePasteSheet(props);
}

/** Returned in place of another `Sheet`, this takes over that one's modal, as iOS needs. */
export function usePasteSheet({
  noun,
  room,
  sift = (labels) => labels,
  onAdd,
  onClose,
}: Props): ReactNode {
  const [text, setText] = useState("");
  const labels = sift(pastedLines(text));

  function problem(): string | undefined {
    if (labels.length > room)
      return `The form has room for only ${counted(Math.max(room, 0), `more ${noun}`)}.`;
    if (labels.some((label) => label.length > MAX_LABEL_CHARACTERS))
      return `A line can have at most ${MAX_LABEL_CHARACTERS} characters.`;
    return undefined;
  }

  function add(): void {
    onAdd(labels);
    onClose();
  }

  const error = problem();
  return (
    <Sheet
      title={`Paste a list of ${noun}s`}
      unsaved={labels.length > 0}
      onClose={onClose}
      footer={
        <Button
          label={`Add ${counted(labels.length, noun)}`}
          disabled={labels.length === 0 || error !== undefined}
          onPress={add}
        />
      }
    >
      <TextField
        label={`One ${noun} a line`}
        hint="Bullets, numbering and blank lines are left out."
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={error}
        style={styles.box}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  box: { height: 4 * size.target, textAlignVertical: "top" },
});
