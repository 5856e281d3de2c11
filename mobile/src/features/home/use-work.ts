import type { UseQueryResult } from "@tanstack/react-query";
import type { Sql } from "../../device/storage";
import { listOwnActions } from "../../store/actions";
import { listBegunCompletions } from "../../store/completions";
import { listDrafts } from "../../store/drafts";
import { getMirroredPages } from "../../store/mirror";
import { listReturned } from "../../store/submissions";
import { listOwnTasks, TASK_TABLES } from "../../store/tasks";
import { listTemplates, templatesMirror } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import type { Work } from "./home-sections";

export function useWork(): UseQueryResult<Work & { hasSynced: boolean }> {
  return useStored(
    [...TASK_TABLES, "actions", "completions", "drafts", "templates"],
    ["work"],
    async (sql) => ({
      tasks: await listOwnTasks(sql),
      actions: await listOwnActions(sql),
      completions: await listBegunCompletions(sql),
      returned: await listReturned(sql),
      drafts: await listDrafts(sql),
      templates: await listTemplates(sql),
      hasSynced: await hasPulledTemplates(sql),
    }),
  );
}

export async function hasPulledTemplates(sql: Sql): Promise<boolean> {
  return (await getMirroredPages(sql, templatesMirror)).length > 0;
}
