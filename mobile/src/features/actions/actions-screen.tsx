import { actionCounts, actionSummary } from "@fieldwork/core/api/actions";
import { ACTION_STATE_NAMES } from "@fieldwork/core/workflow/action-states";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "../../ui/empty-state";
import { useToday } from "../../ui/use-today";
import { TeamListScreen } from "../tasks/team-list-screen";
import { ActionTag } from "./action-tag";

const GROUPS = (
  ["open", "overdue", "completed", "verified", "cancelled"] as const
).map((value) => ({
  value,
  label: value === "overdue" ? "Overdue" : ACTION_STATE_NAMES[value],
}));

export function ActionsScreen(): ReactNode {
  const today = useToday();
  return (
    <TeamListScreen
      entity="action"
      title="Actions"
      item={actionSummary}
      counts={actionCounts}
      groups={GROUPS}
      render={(action) => (
        <ActionTag
          action={action}
          today={today}
          withOwner
          onPress={() => router.navigate(`/actions/${action.id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="wrench-outline"
          title="No actions here"
          message="Raise one from any answer of a submission, or choose another state or filter above."
        />
      }
    />
  );
}
