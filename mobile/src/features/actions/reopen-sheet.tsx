import { reopenRequest, type ActionSummary } from "@fieldwork/core/api/actions";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { CommentSheet } from "../../ui/comment-sheet";
import { useToast } from "../../ui/toast";

type Props = { action: ActionSummary; onClose: () => void };

export function ReopenSheet({ action, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  // The comment is about what was read, even if a colleague verifies behind the sheet.
  const [{ id, revision, owner_name }] = useState(action);

  async function reopen(comment: string): Promise<void> {
    const request = reopenRequest.parse({ revision, comment });
    await sendChange(session, "POST", `/actions/${id}/reopen`, request);
    toast({ message: `Reopened for ${owner_name}.` });
  }

  return (
    <CommentSheet
      title={`Reopen for ${owner_name}`}
      hint="The action returns to their Home with this comment."
      sendLabel="Send back"
      onSend={reopen}
      onClose={onClose}
    />
  );
}
