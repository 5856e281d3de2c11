import type { Question } from "../../device/system";
import type { Draft } from "../../store/drafts";

export function discardQuestion({
  revision,
  templateName,
}: Pick<Draft, "revision" | "templateName">): Question {
  return {
    title: "Discard this draft?",
    message:
      revision > 1
        ? "Your corrections will be deleted. The submission stays returned."
        : `What you entered in ${templateName} and have not submitted will be deleted.`,
    confirmLabel: "Discard",
    destructive: true,
  };
}
