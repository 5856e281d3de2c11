import type { ReactNode } from "react";
import { useSession } from "../account/session-context";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { useAction } from "./use-action";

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
