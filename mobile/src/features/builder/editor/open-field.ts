import type { FieldDef } from "@fieldwork/core/form/field";
import { router } from "expo-router";
import type { Editor } from "../edit/editor";
import { insertAt } from "../edit/fields";

export function openField(editor: Editor, key: string): void {
  router.push({
    pathname: "/templates/[id]/field",
    params: { id: editor.state().id, field: key },
  });
}

/** Adds fields at a place in the form, and opens the first. */
export function addAndOpen(
  editor: Editor,
  place: number,
  added: FieldDef[],
): void {
  editor.changeFields((fields) => insertAt(fields, place, added));
  if (added[0]) openField(editor, added[0].key);
}
