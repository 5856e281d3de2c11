import type { AccountTables } from "../accounts/tables";
import type { ActionTables } from "../actions/tables";
import type { MediaTables } from "../media/tables";
import type { NoticeTables } from "../notices/tables";
import type { ReportTables } from "../reports/tables";
import type { ScheduleTables } from "../schedules/tables";
import type { SiteTables } from "../sites/tables";
import type { SubmissionTables } from "../submissions/tables";
import type { TaskTables } from "../tasks/tables";
import type { TemplateTables } from "../templates/tables";

export type Tables = AccountTables &
  TemplateTables &
  SiteTables &
  ScheduleTables &
  TaskTables &
  SubmissionTables &
  ActionTables &
  ReportTables &
  NoticeTables &
  MediaTables;
