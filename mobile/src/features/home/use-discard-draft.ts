import { useSession } from "../../account/session-context";
import { discardDraft, type DraftSummary } from "../../store/drafts";
import { useAction, type Action } from "../../ui/use-action";

export function useDiscardDraft(): Action<[DraftSummary]> {
  const session = useSession();
  return useAction(async (draft: DraftSummary) => {
    const confirmed = await session.device.dialogs.confirm({
      title: "Discard this draft?",
      message: `What you entered in ${draft.templateName} and have not submitted will be deleted.`,
      confirmLabel: "Discard",
      destructive: true,
    });
    if (confirmed) await discardDraft(session, draft);
  });
}
