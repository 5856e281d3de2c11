import { router } from "expo-router";
import { useSession } from "../../account/session-context";
import { reopenReturned } from "../../store/reopen";
import { useAction, type Action } from "../../ui/use-action";

/** Opens a returned submission, by its id, in Form Fill. */
export function useCorrect(): Action<[string]> {
  const session = useSession();
  return useAction(async (submissionId: string) => {
    router.navigate(`/drafts/${await reopenReturned(session, submissionId)}`);
  });
}
