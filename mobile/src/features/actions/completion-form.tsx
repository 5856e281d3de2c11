import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSession } from "../../account/session-context";
import {
  discardCompletion,
  removeDraftPhoto,
  saveNote,
  submitCompletion,
  type Completion,
} from "../../store/completions";
import { Banner } from "../../ui/banner";
import { FieldFrame } from "../../ui/field-frame";
import { IconButton } from "../../ui/icon-button";
import { Panel } from "../../ui/panel";
import { SaveFooter } from "../../ui/save-footer";
import { goBack, Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { size } from "../../ui/tokens";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { MediaCapture } from "../media/media-capture";
import { useKeptMedia } from "../media/use-kept-media";
import { useOwnAction } from "./use-shown-action";

/** Says what was done about an action. Each change is saved at once. */
export function CompletionForm({ draft }: { draft: Completion }): ReactNode {
  const session = useSession();
  const { network } = session.device;
  const toast = useToast();
  const [note, setNote] = useState(draft.note);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const allowLeaving = useAskBeforeLeaving(isUnsaved);
  const hasMovedOn = useOwnAction(draft.actionId) === null;

  function changeNote(text: string): void {
    setNote(text);
    saveNote(session, draft.id, text).then(
      () => setIsUnsaved(false),
      () => setIsUnsaved(true),
    );
  }

  function close(message: string): void {
    toast({ message });
    allowLeaving();
    goBack();
  }

  const submitting = useAction(async () => {
    await submitCompletion(session, draft.id, note);
    close(
      (await network.state()) === "offline"
        ? "Done. It will be sent when you are back online."
        : "Done. It is on its way to your supervisor.",
    );
  });
  const discarding = useConfirmedAction(
    {
      title: "Discard this draft?",
      message: "Its note and photos are deleted. The action stays as it is.",
      confirmLabel: "Discard",
      destructive: true,
    },
    async () => {
      await discardCompletion(session, draft.id);
      close("Draft discarded.");
    },
  );

  return (
    <Screen
      title="Complete action"
      subtitle={isUnsaved ? "Not saved" : "Saves as you go"}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Discard draft"
          onHolder
          onPress={discarding.run}
        />
      }
      footer={
        <SaveFooter
          label={hasMovedOn ? "Send anyway" : "Mark as done"}
          action={submitting}
        />
      }
    >
      <Banner
        tone="stop"
        message={
          isUnsaved
            ? "Your note is not saved. Free some space on this phone."
            : discarding.error
        }
      />
      {hasMovedOn && (
        <Banner
          tone="caution"
          message="This action has ended, or gone to someone else. What you send still goes into its audit trail."
        />
      )}
      <Panel>
        <Text role="heading" variant="title">
          {draft.title}
        </Text>
        <TextField
          label="What was done"
          required
          multiline
          scrollEnabled={false}
          value={note}
          error={submitting.fieldErrors.note}
          onChangeText={changeNote}
          style={styles.note}
        />
        <Photos completionId={draft.id} />
      </Panel>
    </Screen>
  );
}

function Photos({ completionId }: { completionId: string }): ReactNode {
  const session = useSession();
  const { uris, keep } = useKeptMedia(completionId);
  const removing = useAction((id: string) => removeDraftPhoto(session, id));
  return (
    <FieldFrame
      label="Photos"
      hint="Show the result, so that it can be verified without a visit."
      error={removing.error}
    >
      <MediaCapture
        label="Photos"
        kind="photo"
        items={Object.entries(uris).map(([id, uri]) => ({
          id,
          uri,
          kind: "photo",
        }))}
        onAdd={async (file) => void (await keep(file))}
        onRemove={removing.run}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 2 * size.target, textAlignVertical: "top" },
});
