import { z } from "zod";
import { TASK_STATES } from "../workflow/task-states";
import { id, instant } from "./common";
import { workplace, workplaceRequest } from "./sites";

export const task = workplace.extend({
  id,
  org_id: id,
  template_id: id,
  template_name: z.string(),
  assignee_id: id,
  assignee_name: z.string(),
  created_by: id,
  schedule_id: id.nullable(),
  due_at: instant,
  state: z.enum(TASK_STATES),
  /** The submission that the task follows, and when it was first submitted. */
  submission_id: id.nullable(),
  submitted_at: instant.nullable(),
});
export type Task = z.infer<typeof task>;

export const taskRequest = workplaceRequest.extend({
  template_id: id,
  assignee_id: id,
  due_at: instant,
});
export type TaskRequest = z.infer<typeof taskRequest>;

export const taskChange = taskRequest
  .pick({ assignee_id: true, due_at: true })
  .partial();
export type TaskChange = z.infer<typeof taskChange>;
