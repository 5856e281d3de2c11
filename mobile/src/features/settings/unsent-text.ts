import { counted } from "@fieldwork/core/wording";
import type { Sql } from "../../device/storage";
import { listBegunCompletions } from "../../store/completions";
import { listDrafts } from "../../store/drafts";
import { countOutbox } from "../../store/outbox";
import { listEdits } from "../builder/edit/stored-edits";

/** Such as "Not sent yet: 1 draft, 3 Outbox items." Null with nothing unsent. */
export async function unsentText(sql: Sql): Promise<string | null> {
  const drafts =
    (await listDrafts(sql)).length + (await listBegunCompletions(sql)).length;
  const edits = (await listEdits(sql)).length;
  const { pending, failed } = await countOutbox(sql);
  const unsent = [
    drafts > 0 && counted(drafts, "draft"),
    edits > 0 && counted(edits, "edited template"),
    pending + failed > 0 && counted(pending + failed, "Outbox item"),
  ].filter(Boolean);
  return unsent.length > 0 ? `Not sent yet: ${unsent.join(", ")}.` : null;
}
