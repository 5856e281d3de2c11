import {
  returnRequest,
  type Submission,
} from "@fieldwork/core/api/submissions";
import { useState, type ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { sendChange } from "../../../api/send-change";
import { CommentSheet } from "../../../ui/comment-sheet";
import { useToast } from "../../../ui/toast";

type Props = { submission: Submission; onClose: () => void };

export function ReturnSheet({ submission, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  // The comment is about what was read, even if a correction arrives behind the sheet.
  const [{ id, revision, author_name }] = useState(submission);

  async function sendBack(comment: string): Promise<void> {
    const request = returnRequest.parse({ revision, comment });
    await sendChange(session, "POST", `/submissions/${id}/return`, request);
    toast({ message: `Returned to ${author_name}.` });
  }

  return (
    <CommentSheet
      title={`Return to ${author_name}`}
      hint="The form reopens on their phone, with its answers and this comment."
      sendLabel="Send back"
      onSend={sendBack}
      onClose={onClose}
    />
  );
}
