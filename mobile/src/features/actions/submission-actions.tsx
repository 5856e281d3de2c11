import { actionSummary } from "@fieldwork/core/api/actions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { withQuery } from "../../api/api";
import { useRemoteList } from "../../api/use-remote";
import { Heading } from "../../ui/panel";
import { useToday } from "../../ui/use-today";
import { ActionTag } from "./action-tag";

/** How a submission's actions stand now. Its answers show them as they were raised. */
export function SubmissionActions({ id }: { id: string }): ReactNode {
  const today = useToday();
  const { data: actions = [] } = useRemoteList(
    ["action", "member"],
    withQuery("/actions", { submission_id: id }),
    actionSummary,
  );
  if (actions.length === 0) return null;

  return (
    <>
      <Heading>Corrective actions</Heading>
      {actions.map((action) => (
        <ActionTag
          key={action.id}
          action={action}
          today={today}
          withOwner
          onPress={() => router.navigate(`/actions/${action.id}`)}
        />
      ))}
    </>
  );
}
