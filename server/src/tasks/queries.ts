import type { Member } from "@fieldwork/core/api/accounts";
import { instant, type Page } from "@fieldwork/core/api/common";
import type {
  Task,
  TaskCounts,
  TaskFilter,
  TaskQuery,
} from "@fieldwork/core/api/tasks";
import { DAY_MS } from "@fieldwork/core/calendar";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { isToDo, TO_DO_STATES } from "@fieldwork/core/workflow/task-states";
import {
  expressionBuilder,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { pageByColumn } from "../http/paging";
import { notFound } from "../http/problem";
import { CAN_FILL_IN } from "./assignment";
import type { TaskRow } from "./tables";

/** How long a task that has ended stays on its assignee's phone. */
const CURRENT_FOR_DAYS = 14;

const eb = expressionBuilder<Tables, "tasks">();

export function selectTasks(
  org: Org,
): SelectQueryBuilder<Tables, "tasks" | "templates" | "members", Task> {
  return org.db
    .selectFrom("tasks")
    .innerJoin("templates", "templates.id", "tasks.template_id")
    .innerJoin("members", "members.id", "tasks.assignee_id")
    .select([
      "tasks.id",
      "tasks.org_id",
      "tasks.template_id",
      "templates.name as template_name",
      "tasks.assignee_id",
      "members.display_name as assignee_name",
      CAN_FILL_IN.as("assignee_available"),
      "tasks.created_by",
      "tasks.schedule_id",
      "tasks.site_id",
      "tasks.site_label",
      "tasks.site_lat",
      "tasks.site_lng",
      "tasks.due_at",
      "tasks.state",
      "tasks.submission_id",
      "tasks.submitted_at",
      eb
        .selectFrom("submissions")
        .select("review_comment")
        .whereRef("submissions.id", "=", "tasks.submission_id")
        .as("review_comment"),
    ]);
}

function readableBy(reader: Member): Expression<SqlBool> {
  return hasRole(reader, "supervisor")
    ? eb.lit(true)
    : eb("tasks.assignee_id", "=", reader.id);
}

function matching(filter: TaskFilter): Expression<SqlBool> {
  return eb.and({
    "tasks.assignee_id": filter.assignee_id,
    "tasks.template_id": filter.template_id,
    "tasks.site_id": filter.site_id,
    "tasks.schedule_id": filter.schedule_id,
  });
}

export function among(
  group: NonNullable<TaskQuery["only"]>,
  now: Date,
): Expression<SqlBool> {
  const toDo = eb("tasks.state", "in", TO_DO_STATES);
  if (group === "to_do") return toDo;
  if (group === "overdue")
    return toDo.and("tasks.due_at", "<", now.toISOString());

  const lately = new Date(
    now.getTime() - CURRENT_FOR_DAYS * DAY_MS,
  ).toISOString();
  return toDo
    .or("tasks.due_at", ">", lately)
    .or("tasks.submitted_at", ">", lately);
}

/** Soonest due first, but a list of ended tasks starts with the latest. */
export function listTasks(
  org: Org,
  reader: Member,
  request: TaskQuery,
  now: Date,
): Promise<Page<Task>> {
  let query = selectTasks(org)
    .where(readableBy(reader))
    .where(matching(request));
  if (request.state) query = query.where("tasks.state", "=", request.state);
  if (request.only) query = query.where(among(request.only, now));

  return pageByColumn(query, request, {
    table: "tasks",
    column: "due_at",
    schema: instant,
    direction: request.state && !isToDo(request.state) ? "desc" : "asc",
  });
}

export function getTask(org: Org, taskId: string): Promise<Task> {
  return selectTasks(org)
    .where("tasks.id", "=", taskId)
    .executeTakeFirstOrThrow(() => notFound("task"));
}

export function readTask(
  org: Org,
  reader: Member,
  taskId: string,
): Promise<Task> {
  return selectTasks(org)
    .where(readableBy(reader))
    .where("tasks.id", "=", taskId)
    .executeTakeFirstOrThrow(() => notFound("task"));
}

export function lockTask(org: Org, id: string): Promise<TaskRow> {
  return org.db
    .selectFrom("tasks")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("task"));
}

export async function countTasks(
  org: Org,
  filter: TaskFilter,
  now: Date,
): Promise<TaskCounts> {
  const rows = await org.db
    .selectFrom("tasks")
    .select([
      "state",
      eb.fn.countAll<number>().as("count"),
      eb.fn.countAll<number>().filterWhere(among("overdue", now)).as("overdue"),
    ])
    .where(matching(filter))
    .groupBy("state")
    .execute();

  const counts = {
    to_do: 0,
    overdue: 0,
    open: 0,
    in_progress: 0,
    submitted: 0,
    approved: 0,
    returned: 0,
    cancelled: 0,
  };
  for (const { state, count, overdue } of rows) {
    counts[state] = count;
    counts.overdue += overdue;
    if (isToDo(state)) counts.to_do += count;
  }
  return counts;
}
