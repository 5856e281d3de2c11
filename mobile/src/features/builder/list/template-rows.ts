import type {
  ListedTemplate,
  TemplateState,
} from "@fieldwork/core/api/templates";
import type { EditSummary } from "../edit/stored-edits";

export type TemplateRow = EditSummary & {
  state: TemplateState;
  version: number;
  /** What there is beyond the state: changes on this phone, or a saved draft of a next version. */
  pending?: "unsaved" | "unpublished";
};

/** The server's templates with this phone's edits laid over them: those first, then the latest. */
export function templateRows(
  templates: ListedTemplate[],
  edits: EditSummary[],
): TemplateRow[] {
  const rows = new Map<string, TemplateRow>();
  for (const edit of edits)
    rows.set(edit.id, {
      ...edit,
      state: "draft",
      version: 0,
      pending: "unsaved",
    });

  const latestFirst = [...templates].sort(
    (a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at),
  );
  for (const { id, name, kind, draft, state, current_version } of latestFirst) {
    const pending = draft && state === "published" ? "unpublished" : undefined;
    const shown = rows.get(id) ?? { id, name, kind, ...draft, pending };
    rows.set(id, { ...shown, state, version: current_version });
  }
  return [...rows.values()];
}
