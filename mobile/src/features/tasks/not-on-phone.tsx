import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { useAction } from "../../ui/use-action";

/** For a link to something that sync has not brought, or has taken away. */
export function NotOnPhone(words: {
  title: string;
  message: string;
}): ReactNode {
  const pulling = useAction(useSession().sync.pull);
  return (
    <EmptyState icon="cloud-question-outline" {...words}>
      <Button
        kind="secondary"
        label="Try again"
        busy={pulling.busy}
        onPress={pulling.run}
      />
    </EmptyState>
  );
}
