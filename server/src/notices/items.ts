import type { ActionSummary } from "@fieldwork/core/api/actions";
import type { SubmissionSummary } from "@fieldwork/core/api/submissions";
import type { Task } from "@fieldwork/core/api/tasks";
import { wallClockIn } from "@fieldwork/core/calendar";
import { scoreText } from "@fieldwork/core/form/scoring";
import { counted } from "@fieldwork/core/wording";
import type { Item } from "./letter";

const DAYS = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "long",
  timeZone: "UTC",
});

function longDayText(date: string): string {
  return DAYS.format(new Date(date));
}

function atSite(what: string, site: string | null): string {
  return site ? `${what} at ${site}` : what;
}

export function taskItem(task: Task, timeZone: string): Item {
  const { date, time } = wallClockIn(task.due_at, timeZone);
  return {
    screen: "tasks",
    id: task.id,
    member_id: task.assignee_id,
    title: atSite(task.template_name, task.site_label),
    details: [
      `Task for ${task.assignee_name}, due ${longDayText(date)}, ${time}`,
    ],
  };
}

export function actionItem(action: ActionSummary): Item {
  const { owner_name, due_on, priority, reopen_comment } = action;
  const terms = `Action for ${owner_name}, due ${longDayText(due_on)}, ${priority} priority`;
  return {
    screen: "actions",
    id: action.id,
    member_id: action.owner_id,
    title: atSite(action.title, action.site_name),
    details: reopen_comment ? [terms, `Reopened: ${reopen_comment}`] : [terms],
  };
}

export function returnItem(submission: SubmissionSummary): Item {
  return {
    ...submissionItem(submission),
    screen: "sent",
    details: [`Comment: ${submission.review_comment}`],
  };
}

export function submissionItem(submission: SubmissionSummary): Item {
  const { findings_count, author_name, score } = submission;
  const result = `${counted(findings_count, "finding")}, sent by ${author_name}`;
  return {
    screen: "submissions",
    id: submission.id,
    member_id: submission.author_id,
    title: atSite(submission.template_name, submission.site_name),
    details: score ? [result, `Score ${scoreText(score)}`] : [result],
  };
}
