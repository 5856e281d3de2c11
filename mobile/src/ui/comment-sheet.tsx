import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "./banner";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { TextField } from "./text-field";
import { size } from "./tokens";
import { useAction } from "./use-action";

type Props = {
  title: string;
  hint: string;
  sendLabel: string;
  /** What it throws is shown in the sheet, which closes once it succeeds. */
  onSend: (comment: string) => Promise<void>;
  onClose: () => void;
};

/** Asks a supervisor why work goes back to whoever did it. */
export function CommentSheet({
  title,
  hint,
  sendLabel,
  onSend,
  onClose,
}: Props): ReactNode {
  const [comment, setComment] = useState("");
  const sending = useAction(async () => {
    await onSend(comment);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      unsaved={comment.trim() !== ""}
      footer={
        <Button label={sendLabel} busy={sending.busy} onPress={sending.run} />
      }
    >
      <Banner tone="stop" message={sending.error} />
      <TextField
        label="Comment"
        hint={hint}
        error={sending.fieldErrors.comment}
        value={comment}
        onChangeText={setComment}
        autoFocus
        multiline
        style={styles.comment}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 2 * size.target, textAlignVertical: "top" },
});
