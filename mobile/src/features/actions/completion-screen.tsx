import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { Session } from "../../account/session";
import { useSession } from "../../account/session-context";
import { openCompletion, type Completion } from "../../store/completions";
import { EmptyState } from "../../ui/empty-state";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { CompletionForm } from "./completion-form";

/** A mail's link can lead here before sync has brought the action. */
async function openDraft(
  session: Session,
  actionId: string,
): Promise<Completion | null> {
  const draft = await openCompletion(session, actionId);
  if (draft) return draft;
  await session.sync.pull();
  return openCompletion(session, actionId);
}

export function CompletionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession();
  // Read once for each visit. From then on the form holds the note.
  const draft = useQuery({
    queryKey: ["completion", id],
    queryFn: () => openDraft(session, id),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (draft.data) return <CompletionForm draft={draft.data} />;

  return (
    <Screen title="Complete action">
      <Loaded query={draft}>
        {() => (
          <EmptyState
            icon="wrench-outline"
            title="This action is not waiting for you"
            message="It is done already, or has gone to someone else. Home lists your open actions."
          />
        )}
      </Loaded>
    </Screen>
  );
}
