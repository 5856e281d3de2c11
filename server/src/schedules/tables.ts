import type { Repeat } from "@fieldwork/core/api/schedules";
import type { Workplace } from "@fieldwork/core/api/sites";
import type { Generated, JSONColumnType } from "kysely";

export type ScheduleTables = {
  schedules: Workplace & {
    id: Generated<string>;
    org_id: string;
    template_id: string;
    assignee_id: string;
    created_by: string;
    repeat: JSONColumnType<Repeat>;
    starts_on: string;
    due_time: string;
    paused: Generated<boolean>;
    /** Dates up to this one need no more tasks. After downtime, planning goes on from here. */
    planned_through: string;
  };
};
