import { hasRole } from "@fieldwork/core/workflow/roles";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Loaded } from "../../ui/loaded";
import { hasPulledTemplates } from "./use-work";

export function NoForms(): ReactNode {
  const isDesigner = hasRole(useSession().member, "designer");
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="No forms yet"
      message={
        isDesigner
          ? "Build and publish a template, and it appears here for your whole team."
          : "Forms appear here once a designer publishes them."
      }
    >
      {isDesigner && (
        <Button
          label="Open Template Builder"
          onPress={() => router.navigate("/templates")}
        />
      )}
    </EmptyState>
  );
}

/** Until the server has answered once, an empty phone does not mean that there are no forms. */
export function BeforeFirstSync(): ReactNode {
  const { sync, store } = useSession();
  const attempt = useQuery({
    queryKey: ["first-sync"],
    queryFn: () => sync.pull().then(() => store.read(hasPulledTemplates)),
  });
  return (
    <Loaded query={attempt}>
      {(hasAnswered) =>
        !hasAnswered && (
          <EmptyState
            icon="cloud-off-outline"
            title="Nothing downloaded yet"
            message="Connect once to get your forms and tasks. After that they work without signal."
          >
            <Button
              kind="secondary"
              label="Try again"
              busy={attempt.isFetching}
              onPress={() => void attempt.refetch()}
            />
          </EmptyState>
        )
      }
    </Loaded>
  );
}
