import { task as taskSchema, type Task } from "@fieldwork/core/api/tasks";
import { capitalized } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { isToDo } from "@fieldwork/core/workflow/task-states";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemote } from "../../api/use-remote";
import { getOwnTask, TASK_TABLES } from "../../store/tasks";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { NotOnPhone } from "../../ui/not-on-phone";
import { Fact, Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { StampRow } from "../../ui/stamp";
import { Text } from "../../ui/text";
import { useFormat } from "../../ui/use-format";
import { useNow } from "../../ui/use-now";
import { SiteActions } from "../actions/site-actions";
import { SyncBadge } from "../outbox/sync-badge";
import { WayThere } from "../sites/way-there";
import { AssigneeButtons } from "./assignee-buttons";
import { dueText } from "./due-text";
import { TaskControls } from "./task-controls";
import { stampsOf } from "./task-look";

/** A member's own task is read from the phone, so that it opens without signal. */
export function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member, sync } = useSession();
  const own = useStored(TASK_TABLES, ["own-task", id], (sql) =>
    getOwnTask(sql, id),
  );
  if (own.data === null && hasRole(member, "supervisor"))
    return <TeamTaskScreen id={id} />;

  const footer = own.data &&
    isToDo(own.data.state) &&
    hasRole(member, "operator") && <AssigneeButtons task={own.data} />;
  return (
    <Screen
      title="Task"
      actions={<SyncBadge />}
      footer={footer}
      onRefresh={sync.pull}
    >
      <Loaded query={own}>
        {(task) =>
          task ? (
            <TaskDetail task={task} />
          ) : (
            <NotOnPhone
              title="This task is not on your phone"
              message="It may have gone to someone else. If it is new, connect and try again."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function TeamTaskScreen({ id }: { id: string }): ReactNode {
  const remote = useRemote(
    ["task", "member"],
    `/tasks/${encodeURIComponent(id)}`,
    taskSchema,
  );
  return (
    <Screen title="Task" onRefresh={remote.refetch}>
      <Loaded query={remote}>{(task) => <TaskDetail task={task} />}</Loaded>
    </Screen>
  );
}

function TaskDetail({ task }: { task: Task }): ReactNode {
  const { member, organization, device } = useSession();
  const format = useFormat();
  const now = useNow();
  const zone = organization.time_zone;
  const siteLabel = task.site_label || "Marked on the map";
  const isSupervisor = hasRole(member, "supervisor");
  // Sent has the phone's own copy, which opens without signal.
  const submissionsPath = isSupervisor ? "/submissions" : "/sent";
  return (
    <>
      <Panel>
        <StampRow stamps={stampsOf(task, now)} />
        <Text role="heading" variant="title">
          {task.template_name}
        </Text>
        {task.state === "returned" && (
          <Banner
            tone="stop"
            icon="comment-alert"
            message={task.review_comment ?? undefined}
          />
        )}
        <Fact
          label={zone === device.locale.timeZone ? "Due" : `Due (${zone} time)`}
          value={capitalized(dueText(task.due_at, now, zone, format))}
        />
        <Fact label="Assignee" value={task.assignee_name} />
        {task.submission_id && (
          <Button
            kind="secondary"
            icon="file-document-outline"
            label="Open the submission"
            onPress={() =>
              router.navigate(`${submissionsPath}/${task.submission_id}`)
            }
          />
        )}
      </Panel>
      {(task.site_label !== "" || task.site_lat !== null) && (
        <Panel>
          <Fact label="Site" value={siteLabel} />
          <WayThere label={siteLabel} lat={task.site_lat} lng={task.site_lng} />
        </Panel>
      )}
      {task.site_id && isToDo(task.state) && (
        <SiteActions siteId={task.site_id} />
      )}
      {isSupervisor && isToDo(task.state) && <TaskControls task={task} />}
    </>
  );
}
