import { z } from "zod";
import { TASK_STATES } from "../workflow/task-states";
import { id, instant, pageQuery } from "./common";
import { workplace, workplaceRequest } from "./sites";

export const task = workplace.extend({
  id,
  org_id: id,
  template_id: id,
  template_name: z.string(),
  assignee_id: id,
  assignee_name: z.string(),
  /** False once the assignee is deactivated or is no longer an operator. */
  assignee_available: z.boolean(),
  created_by: id,
  schedule_id: id.nullable(),
  due_at: instant,
  state: z.enum(TASK_STATES),
  /** The submission that the task follows, and when it was first submitted. */
  submission_id: id.nullable(),
  submitted_at: instant.nullable(),
  /** Why that submission was returned, for as long as it is. */
  review_comment: z.string().nullable(),
});
export type Task = z.infer<typeof task>;

export const inPlannableYears = z.regex(
  /^(19|2\d)/,
  "Choose a year from 1900 to 2999.",
);

export const taskRequest = workplaceRequest.extend({
  /** For a new one. With it, sending again after a lost reply cannot make a second. */
  id: id.optional(),
  template_id: z.string("Choose a form.").pipe(id),
  assignee_id: z.string("Choose who does it.").pipe(id),
  due_at: instant.check(inPlannableYears),
});
export type TaskRequest = z.infer<typeof taskRequest>;

export const taskChange = taskRequest
  .pick({ assignee_id: true, due_at: true })
  .partial();
export type TaskChange = z.infer<typeof taskChange>;

export const taskFilter = z
  .object({ assignee_id: id, template_id: id, site_id: id, schedule_id: id })
  .partial();
export type TaskFilter = z.infer<typeof taskFilter>;

export const taskQuery = z.object({
  ...pageQuery.shape,
  ...taskFilter.shape,
  state: z.enum(TASK_STATES).optional(),
  /** `current` is what a phone keeps: all that is to do, and what ended lately. */
  only: z.enum(["to_do", "overdue", "current"]).optional(),
});
export type TaskQuery = z.infer<typeof taskQuery>;

export const taskCounts = z.record(
  z.enum([...TASK_STATES, "to_do", "overdue"]),
  z.int(),
);
export type TaskCounts = z.infer<typeof taskCounts>;

const timeShare = z.object({
  id,
  name: z.string(),
  submissions: z.int(),
  duration_s: z.int(),
});
export type TimeShare = z.infer<typeof timeShare>;

/** The durations of submissions, added up. The longest comes first. */
export const timeSpent = z.object({
  by_member: z.array(timeShare),
  by_template: z.array(timeShare),
});
export type TimeSpent = z.infer<typeof timeSpent>;
