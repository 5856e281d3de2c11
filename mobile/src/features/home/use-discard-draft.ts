import { useSession } from "../../account/session-context";
import { discardDraft, type DraftSummary } from "../../store/drafts";
import { useAction, type Action } from "../../ui/use-action";
import { discardQuestion } from "../fill/discard-question";

export function useDiscardDraft(): Action<[DraftSummary]> {
  const session = useSession();
  return useAction(async (draft: DraftSummary) => {
    const confirmed = await session.device.dialogs.confirm(
      discardQuestion(draft),
    );
    if (confirmed) await discardDraft(session, draft);
  });
}
