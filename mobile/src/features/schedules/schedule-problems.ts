import type { Entity } from "@fieldwork/core/api/events";
import type { Schedule } from "@fieldwork/core/api/schedules";

/** A change to any of these can alter a schedule's problem or its next due time. */
export const SCHEDULE_ENTITIES: Entity[] = [
  "schedule",
  "task",
  "template",
  "member",
  "site",
];

export const PROBLEMS: Record<
  NonNullable<Schedule["problem"]>,
  { label: string; advice: string }
> = {
  template_archived: {
    label: "Form archived",
    advice:
      "No tasks are made while the form is archived. Choose another, or delete the schedule.",
  },
  site_archived: {
    label: "Site archived",
    advice:
      "No tasks are made while the site is archived. Choose another, or delete the schedule.",
  },
  assignee_unavailable: {
    label: "Needs reassigning",
    advice:
      "The assignee is no longer an active operator, so nobody can do these tasks. Choose someone else.",
  },
};
