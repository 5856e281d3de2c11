import type { Workplace } from "@fieldwork/core/api/sites";
import type { TaskState } from "@fieldwork/core/workflow/task-states";
import type { Generated, Selectable } from "kysely";

export type TaskTables = {
  /** Never deleted: a phone that is offline may still send work for one. */
  tasks: Workplace & {
    id: Generated<string>;
    org_id: string;
    template_id: string;
    assignee_id: string;
    /** Their work is still accepted, since they may have done it offline. */
    former_assignee_ids: Generated<string[]>;
    created_by: string;
    due_at: string;
    state: Generated<TaskState>;
    /** The submission that moved the task to `submitted`. It follows no other. */
    submission_id: string | null;
    /** When that submission was first submitted. On time means by `due_at`. */
    submitted_at: string | null;
    schedule_id: string | null;
    /** Which of its schedule's occurrences this is. Each has one task. */
    occurrence: string | null;
    created_at: Generated<string>;
  };
};

export type TaskRow = Selectable<TaskTables["tasks"]>;
