import type { Submission } from "@fieldwork/core/api/submissions";
import { submissionAllows } from "@fieldwork/core/workflow/submission";
import type { ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { sendChange } from "../../../api/send-change";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Row } from "../../../ui/row";
import { useToast } from "../../../ui/toast";
import { useAction } from "../../../ui/use-action";
import { receivedText } from "./received-files";

type Props = { submission: Submission; onReturn: () => void };

export function ReviewButtons({ submission, onReturn }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  const { id, revision, state } = submission;

  const approving = useAction(async () => {
    const { dialogs } = session.device;
    const received = receivedText(submission);
    // Asked in any case, since an approval cannot be taken back.
    const confirmed = await dialogs.confirm(
      received
        ? {
            title: "Approve without all its files?",
            message: `${received}. The rest may still arrive. If you approve now, the record is flagged.`,
            confirmLabel: "Approve anyway",
            destructive: true,
          }
        : {
            title: "Approve this submission?",
            message: "After that it cannot be returned or corrected.",
            confirmLabel: "Approve",
          },
    );
    if (!confirmed) return;

    await sendChange(session, "POST", `/submissions/${id}/approve`, {
      revision,
      state,
      accept_missing_media: received !== undefined,
    });
    toast({ message: "Submission approved." });
  });

  return (
    <>
      <Banner tone="stop" message={approving.error} />
      <Row>
        {submissionAllows(state, "return") && (
          <Button
            grow
            kind="secondary"
            label="Return"
            disabled={approving.busy}
            onPress={onReturn}
          />
        )}
        <Button
          grow
          icon="check-bold"
          label={state === "returned" ? "Approve as it stands" : "Approve"}
          busy={approving.busy}
          onPress={approving.run}
        />
      </Row>
    </>
  );
}
