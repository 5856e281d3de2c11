import type { SubmissionFilter } from "@fieldwork/core/api/submissions";
import { timeSpent, type TimeShare } from "@fieldwork/core/api/tasks";
import { addDays } from "@fieldwork/core/calendar";
import { counted, durationText } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../account/session-context";
import { todayOf } from "../../account/today";
import { withQuery } from "../../api/api";
import { useRemote } from "../../api/use-remote";
import { EmptyState } from "../../ui/empty-state";
import { Loaded } from "../../ui/loaded";
import { Heading, Panel } from "../../ui/panel";
import { ProgressBar } from "../../ui/progress-bar";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { space } from "../../ui/tokens";
import { FilterBar } from "../submissions/filter/filter-bar";

const DEFAULT_RANGE_DAYS = 30;

export function TimeSpentScreen(): ReactNode {
  const session = useSession();
  const [filter, setFilter] = useState((): SubmissionFilter => {
    const today = todayOf(session);
    return { from: addDays(today, 1 - DEFAULT_RANGE_DAYS), to: today };
  });
  const remote = useRemote(
    ["submission"],
    withQuery("/time-spent", filter),
    timeSpent,
  );

  return (
    <Screen
      title="Time spent"
      subtitle="With a form open"
      pinned={
        <FilterBar
          filter={filter}
          onChange={setFilter}
          parts={["from", "to", "site_id", "template_id", "author_id"]}
        />
      }
      onRefresh={remote.refetch}
    >
      <Loaded query={remote}>
        {({ by_member, by_template }) =>
          by_member.length === 0 ? (
            <EmptyState
              icon="timer-outline"
              title="No time to add up"
              message="No submission matches. Choose more days, or remove a filter."
            />
          ) : (
            <>
              <Shares title="By member" shares={by_member} />
              <Shares title="By form" shares={by_template} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function Shares({
  title,
  shares,
}: {
  title: string;
  shares: TimeShare[];
}): ReactNode {
  const totalSeconds = shares.reduce((sum, share) => sum + share.duration_s, 0);
  return (
    <>
      <Heading>{title}</Heading>
      <Panel>
        {shares.map(({ id, name, submissions, duration_s }) => (
          <View key={id} style={styles.share}>
            <View accessible style={styles.row}>
              <Text variant="strong" style={styles.grow}>
                {name}
              </Text>
              <Text variant="strong">{durationText(duration_s)}</Text>
            </View>
            <ProgressBar
              label="Share of all the time"
              fraction={duration_s / Math.max(totalSeconds, 1)}
            />
            <Text variant="detail" muted>
              {`${counted(submissions, "submission")} · ${durationText(duration_s / submissions)} on average`}
            </Text>
          </View>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.s },
  grow: { flex: 1 },
  share: { gap: space.xs },
});
