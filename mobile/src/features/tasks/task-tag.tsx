import type { Task } from "@fieldwork/core/api/tasks";
import { dotted } from "@fieldwork/core/wording";
import { isTaskOverdue } from "@fieldwork/core/workflow/task-states";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { ReturnComment } from "../../ui/return-comment";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { dueText } from "./due-text";
import { stampsOf, TASK_LOOKS } from "./task-look";

type Props = { task: Task; now: Date; withAssignee?: boolean };

export function TaskTag({ task, now, withAssignee }: Props): ReactNode {
  const { time_zone } = useSession().organization;
  const format = useFormat();
  const { icon, tone } =
    TASK_LOOKS[isTaskOverdue(task, now) ? "overdue" : task.state];
  return (
    <Tag
      title={task.template_name}
      details={[
        dotted(withAssignee && task.assignee_name, task.site_label),
        `Due ${dueText(task.due_at, now, time_zone, format)}`,
      ]}
      stamps={stampsOf(task, now)}
      icon={icon}
      tone={tone}
      onPress={() => router.navigate(`/tasks/${task.id}`)}
    >
      {task.state === "returned" && (
        <ReturnComment comment={task.review_comment} />
      )}
    </Tag>
  );
}
