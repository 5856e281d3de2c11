import type { Sql } from "../../device/storage";
import { listDrafts } from "../../store/drafts";
import { getMirroredPages } from "../../store/mirror";
import type { Table } from "../../store/schema";
import { listReturned } from "../../store/submissions";
import { listOwnTasks, TASK_TABLES } from "../../store/tasks";
import { listTemplates, templatesMirror } from "../../store/templates";
import type { Work } from "./home-sections";

export const WORK_TABLES: Table[] = [...TASK_TABLES, "drafts", "templates"];

export async function readWork(
  sql: Sql,
): Promise<Work & { hasSynced: boolean }> {
  return {
    tasks: await listOwnTasks(sql),
    returned: await listReturned(sql),
    drafts: await listDrafts(sql),
    templates: await listTemplates(sql),
    hasSynced: await hasPulledTemplates(sql),
  };
}

export async function hasPulledTemplates(sql: Sql): Promise<boolean> {
  return (await getMirroredPages(sql, templatesMirror)).length > 0;
}
