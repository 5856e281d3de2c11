import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { completionKind } from "../../store/completions";
import { discardFailed, reopenFailed } from "../../store/failed-work";
import type { OutboxItem } from "../../store/outbox";
import { submissionKind } from "../../store/submissions";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useToast } from "../../ui/toast";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { EditFailedCompletion } from "../actions/edit-failed-completion";

type Props = { item: OutboxItem; onClose: () => void };

/** The ways on from a refusal. Each takes the item out of the outbox, which closes this. */
export function FailedSheet({ item, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();

  const editing = useAction(async () => {
    const draftId = await reopenFailed(session, item);
    onClose();
    router.navigate(`/drafts/${draftId}`);
  });
  const sendingAsNew = useAction(async () => {
    await session.sync.sendAsNew(item);
    toast({ message: "Queued as a new submission" });
  });
  const discarding = useConfirmedAction(
    {
      title: "Discard this for good?",
      message:
        "It has not reached the server, and will be deleted from this phone with its files.",
      confirmLabel: "Discard",
      destructive: true,
    },
    async () => {
      await discardFailed(session, item);
      void session.sync.catchUp(["submission"]);
    },
  );

  // Answers that were found wrong would be found wrong under a new id too.
  const hasWrongAnswers = item.refusal?.fields !== undefined;
  return (
    <Sheet title={item.title} onClose={onClose}>
      <Banner tone="stop" message={item.refusal?.message} />
      {item.kind === submissionKind.name && (
        <>
          <Text>
            {hasWrongAnswers
              ? "Your answers and files are safe on this phone. Fix them and submit again."
              : "Your answers and files are safe on this phone. You can send them as a separate submission."}
          </Text>
          {!hasWrongAnswers && (
            <Button
              label="Send as new"
              busy={sendingAsNew.busy}
              onPress={sendingAsNew.run}
            />
          )}
          <Button
            kind={hasWrongAnswers ? "primary" : "secondary"}
            label="Edit answers"
            onPress={editing.run}
          />
        </>
      )}
      {item.kind === completionKind.name && (
        <EditFailedCompletion id={item.refId} onLeave={onClose} />
      )}
      <Button kind="danger" label="Discard" onPress={discarding.run} />
      <Banner
        tone="stop"
        message={discarding.error ?? editing.error ?? sendingAsNew.error}
      />
    </Sheet>
  );
}
