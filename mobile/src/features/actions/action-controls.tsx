import type { ActionSummary, ActionTerms } from "@fieldwork/core/api/actions";
import { changedTerms } from "@fieldwork/core/workflow/action-terms";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { Banner } from "../../ui/banner";
import { LinkRow } from "../../ui/link-row";
import { Panel } from "../../ui/panel";
import { useConfirmedAction } from "../../ui/use-action";
import { ActionSheet } from "./action-sheet";

type Props = { action: ActionSummary; onReopen: () => void };

/** What a supervisor can do with an action, besides verifying it. */
export function ActionControls({ action, onReopen }: Props): ReactNode {
  const session = useSession();
  const [editing, setEditing] = useState<ActionSummary>();
  const { id, revision, state } = action;

  // Only what was edited is sent, so that a colleague's change meanwhile stands.
  async function save(before: ActionTerms, after: ActionTerms): Promise<void> {
    const change = changedTerms(before, after);
    await sendChange(session, "PATCH", `/actions/${id}`, change);
    setEditing(undefined);
  }

  const cancelling = useConfirmedAction(
    {
      title: "Cancel this action?",
      message: `${action.owner_name} will no longer be asked to do it. You can reopen it later.`,
      confirmLabel: "Yes, cancel it",
      declineLabel: "Keep it",
      destructive: true,
    },
    () => sendChange(session, "POST", `/actions/${id}/cancel`, { revision }),
  );

  return (
    <Panel>
      <Banner tone="stop" message={cancelling.error} />
      <View>
        <LinkRow
          icon="file-document-outline"
          label="Open the submission"
          onPress={() =>
            router.navigate(`/submissions/${action.submission_id}`)
          }
        />
        {state === "open" && (
          <>
            <LinkRow
              icon="account-clock"
              label="Change owner, date or priority"
              onPress={() => setEditing(action)}
            />
            <LinkRow
              icon="cancel"
              label="Cancel action"
              destructive
              onPress={cancelling.run}
            />
          </>
        )}
        {(state === "verified" || state === "cancelled") && (
          <LinkRow icon="undo-variant" label="Reopen" onPress={onReopen} />
        )}
      </View>
      {editing && (
        <ActionSheet
          about={editing.question}
          action={editing}
          onSave={(edited) => save(editing, edited)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}
