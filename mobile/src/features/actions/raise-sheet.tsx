import type { Submission } from "@fieldwork/core/api/submissions";
import type { AnswerRow } from "@fieldwork/core/form/read-submission";
import type { RaisedAction } from "@fieldwork/core/form/remarks";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { useToast } from "../../ui/toast";
import { ActionSheet } from "./action-sheet";

type Props = { submission: Submission; answer: AnswerRow; onClose: () => void };

/** A supervisor's new action, from an answer under review. */
export function RaiseSheet({ submission, answer, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  // A correction that arrives behind the sheet may put another answer at this path.
  const [{ id, revision }] = useState(submission);

  async function raise(action: RaisedAction): Promise<void> {
    const source = { submission_id: id, revision, path: answer.path };
    await sendChange(session, "POST", "/actions", { ...action, ...source });
    toast({ message: "Action raised." });
    onClose();
  }

  return <ActionSheet about={answer.label} onSave={raise} onClose={onClose} />;
}
