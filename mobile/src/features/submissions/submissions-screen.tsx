import {
  submissionSummary,
  type SubmissionFilter,
  type SubmissionSummary,
} from "@fieldwork/core/api/submissions";
import { scoreText } from "@fieldwork/core/form/scoring";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { withQuery } from "../../api/api";
import { useRemotePages } from "../../api/use-remote";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { useColors } from "../../ui/theme";
import { useFormat } from "../../ui/use-format";
import { FilterBar } from "./filter/filter-bar";
import { isFiltered } from "./filter/filter-parts";
import { resultStamps, STATE_LOOKS, warningStamps } from "./submission-look";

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

function SubmissionTag({
  submission,
}: {
  submission: SubmissionSummary;
}): ReactNode {
  const format = useFormat();
  const {
    id,
    template_name,
    author_name,
    site_name,
    filed_at,
    score,
    revision,
  } = submission;
  return (
    <Tag
      title={template_name}
      details={[
        lineOf(author_name, site_name),
        lineOf(
          format.moment(filed_at),
          score && scoreText(score),
          revision > 1 ? "corrected" : null,
        ),
      ]}
      stamps={[...resultStamps(submission), ...warningStamps(submission)]}
      {...STATE_LOOKS[submission.state]}
      onPress={() => router.navigate(`/submissions/${id}`)}
    />
  );
}

function lineOf(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(" · ");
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
