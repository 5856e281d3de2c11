import {
  returnRequest,
  type Submission,
} from "@fieldwork/core/api/submissions";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSession } from "../../../account/session-context";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Sheet } from "../../../ui/sheet";
import { TextField } from "../../../ui/text-field";
import { useToast } from "../../../ui/toast";
import { size } from "../../../ui/tokens";
import { useAction } from "../../../ui/use-action";
import { sendReview } from "./send-review";

type Props = { submission: Submission; onClose: () => void };

export function ReturnSheet({ submission, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  // The comment is about what was read, even if a correction arrives behind the sheet.
  const [{ id, revision, author_name }] = useState(submission);
  const [comment, setComment] = useState("");

  const returning = useAction(async () => {
    await sendReview(
      session,
      id,
      "return",
      returnRequest.parse({ revision, comment }),
    );
    toast({ message: `Returned to ${author_name}.` });
    onClose();
  });

  return (
    <Sheet
      title={`Return to ${author_name}`}
      onClose={onClose}
      unsaved={comment.trim() !== ""}
      footer={
        <Button
          label="Send back"
          busy={returning.busy}
          onPress={returning.run}
        />
      }
    >
      <Banner tone="stop" message={returning.error} />
      <TextField
        label="Comment"
        hint="The form reopens on their phone, with its answers and this comment."
        error={returning.fieldErrors.comment}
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
