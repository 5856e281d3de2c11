import {
  submissionSummary,
  type SubmissionFilter,
} from "@fieldwork/core/api/submissions";
import { useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { withQuery } from "../../api/api";
import { useRemotePages } from "../../api/use-remote";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { useColors } from "../../ui/theme";
import { FilterBar } from "./filter/filter-bar";
import { isFiltered } from "./filter/filter-parts";
import { SubmissionTag } from "./submission-tag";

export function SubmissionsScreen(): ReactNode {
  const colors = useColors();
  const [filter, setFilter] = useState<SubmissionFilter>({});
  const pages = useRemotePages(
    ["submission"],
    withQuery("/submissions", filter),
    submissionSummary,
  );

  return (
    <Screen
      title="Submissions"
      scroll={false}
      pinned={<FilterBar filter={filter} onChange={setFilter} />}
    >
      <Loaded query={pages}>
        {(submissions) => (
          <List
            items={submissions}
            keyOf={(submission) => submission.id}
            render={(submission) => <SubmissionTag submission={submission} />}
            empty={
              isFiltered(filter) ? (
                <NoMatch onClear={() => setFilter({})} />
              ) : (
                <NoneYet />
              )
            }
            footer={
              pages.hasMore && !pages.error ? (
                <ActivityIndicator
                  aria-label="Loading more"
                  color={colors.action}
                />
              ) : undefined
            }
            onEndReached={pages.loadMore}
            onRefresh={pages.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function NoneYet(): ReactNode {
  return (
    <EmptyState
      icon="inbox-arrow-down-outline"
      title="No submissions yet"
      message="Each form appears here as soon as it is sent. Assign a task to get the first one."
    />
  );
}

function NoMatch({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon="filter-outline"
      title="Nothing matches"
      message="Remove a filter, or widen the dates."
    >
      <Button kind="secondary" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
