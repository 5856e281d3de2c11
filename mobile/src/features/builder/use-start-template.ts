import type { TemplateRequest } from "@fieldwork/core/api/templates";
import { router } from "expo-router";
import { useEffect } from "react";
import { useSession } from "../../account/session-context";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { startEdit } from "./edit/stored-edits";

/** Opens the editor on a new template. Back from there leads to the list. */
export function useStartTemplate(): (draft: TemplateRequest) => void {
  const { store, device } = useSession();
  const toast = useToast();
  const { run, error } = useAction(async (draft: TemplateRequest) => {
    const id = device.newId();
    await store.write(["template_edits"], (sql) => startEdit(sql, id, draft));
    if (router.canDismiss()) router.dismissAll();
    router.push(`/templates/${id}`);
  });

  useEffect(() => {
    if (error) toast({ message: error });
  }, [error, toast]);
  return run;
}
