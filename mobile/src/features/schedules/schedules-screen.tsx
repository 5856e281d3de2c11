import {
  schedule as scheduleSchema,
  type Schedule,
} from "@fieldwork/core/api/schedules";
import { dotted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemoteList } from "../../api/use-remote";
import { sortedByName } from "../../store/sorted-by-name";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import type { StampProps } from "../../ui/stamp";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { useNow } from "../../ui/use-now";
import { dueText } from "../tasks/due-text";
import { repeatText } from "./repeat-text";
import { PROBLEMS, SCHEDULE_ENTITIES } from "./schedule-problems";

export function SchedulesScreen(): ReactNode {
  const remote = useRemoteList(SCHEDULE_ENTITIES, "/schedules", scheduleSchema);
  const now = useNow();
  return (
    <Screen
      title="Schedules"
      scroll={false}
      footer={
        <Button
          label="New schedule"
          icon="plus"
          onPress={() => router.navigate("/schedules/new")}
        />
      }
    >
      <Loaded query={remote}>
        {(schedules) => (
          <List
            items={problemsFirst(schedules)}
            keyOf={({ id }) => id}
            render={(schedule) => <ScheduleTag schedule={schedule} now={now} />}
            empty={
              <EmptyState
                icon="calendar-sync-outline"
                title="No schedules yet"
                message="Set up a check that repeats, and its tasks assign themselves."
              />
            }
            onRefresh={remote.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function problemsFirst(schedules: Schedule[]): Schedule[] {
  return sortedByName(schedules, ({ template_name }) => template_name).sort(
    (a, b) => Number(!a.problem) - Number(!b.problem),
  );
}

function ScheduleTag({
  schedule,
  now,
}: {
  schedule: Schedule;
  now: Date;
}): ReactNode {
  const { time_zone } = useSession().organization;
  const format = useFormat();
  const { problem, paused, next_due_at } = schedule;

  const stamps: StampProps[] = [];
  if (problem) stamps.push({ label: PROBLEMS[problem].label, tone: "stop" });
  if (paused) stamps.push({ label: "Paused", tone: "neutral" });
  return (
    <Tag
      title={schedule.template_name}
      details={[
        dotted(schedule.assignee_name, schedule.site_label),
        repeatText(schedule.repeat),
        next_due_at &&
          `Next due ${dueText(next_due_at, now, time_zone, format)}`,
      ]}
      stamps={stamps}
      icon={paused ? "pause" : "calendar-sync"}
      tone={stamps[0]?.tone ?? "go"}
      onPress={() => router.navigate(`/schedules/${schedule.id}`)}
    />
  );
}
