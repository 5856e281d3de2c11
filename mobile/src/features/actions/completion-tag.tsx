import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Completion } from "../../store/completions";
import { Tag } from "../../ui/tag";

/** A half-written completion of an action that has since moved on. It can still be sent. */
export function CompletionTag({ draft }: { draft: Completion }): ReactNode {
  return (
    <Tag
      title={draft.title}
      details={["This action is no longer waiting for you."]}
      stamps={[{ label: "Draft", tone: "caution" }]}
      icon="wrench"
      tone="caution"
      onPress={() => router.navigate(`/actions/${draft.actionId}/complete`)}
    />
  );
}
