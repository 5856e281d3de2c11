import {
  actionCounts,
  actionSummary,
  type ActionCounts,
} from "@fieldwork/core/api/actions";
import { ACTION_STATE_NAMES } from "@fieldwork/core/workflow/action-states";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { withQuery } from "../../api/api";
import { useRemote, useRemotePages } from "../../api/use-remote";
import { CountTabs } from "../../ui/count-tabs";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { TaskFilters } from "../tasks/task-filters";
import { CorrectiveActionTag } from "./corrective-action-tag";
import { useToday } from "./use-today";

type Group = keyof ActionCounts;

const GROUPS = (
  ["open", "overdue", "completed", "verified", "cancelled"] as const
).map((value) => ({
  value,
  label: value === "overdue" ? "Overdue" : ACTION_STATE_NAMES[value],
}));

export function ActionsScreen(): ReactNode {
  const {
    group = "open",
    owner_id,
    site_id,
  } = useLocalSearchParams<{
    group?: Group;
    owner_id?: string;
    site_id?: string;
  }>();
  const today = useToday();

  const filter = { owner_id, site_id };
  const selection = group === "overdue" ? { only: group } : { state: group };
  const counts = useRemote(
    ["action"],
    withQuery("/action-counts", filter),
    actionCounts,
  );
  const pages = useRemotePages(
    ["action", "member"],
    withQuery("/actions", { ...filter, ...selection }),
    actionSummary,
  );

  return (
    <Screen
      title="Actions"
      scroll={false}
      pinned={
        <CountTabs
          label="Actions to list"
          groups={GROUPS}
          counts={counts.data}
          alarming="overdue"
          value={group}
          onChange={(group) => router.setParams({ group })}
        />
      }
    >
      <Loaded query={pages}>
        {(actions) => (
          <List
            items={actions}
            keyOf={({ id }) => id}
            render={(action) => (
              <CorrectiveActionTag
                action={action}
                today={today}
                withOwner
                onPress={() => router.navigate(`/actions/${action.id}`)}
              />
            )}
            header={
              <TaskFilters
                personLabel="Owner"
                value={{ assignee_id: owner_id, site_id }}
                onChange={(next) =>
                  router.setParams({
                    owner_id: next.assignee_id,
                    site_id: next.site_id,
                  })
                }
              />
            }
            empty={
              <EmptyState
                icon="wrench-outline"
                title="No actions here"
                message="Raise one from any answer of a submission, or choose another state or filter above."
              />
            }
            onRefresh={() => Promise.all([pages.refetch(), counts.refetch()])}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
