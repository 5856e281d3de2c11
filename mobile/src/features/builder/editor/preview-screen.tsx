import type { ReactNode } from "react";
import { FormPreview } from "../../fill/form-preview";
import { WithEditor } from "./with-editor";

export function PreviewScreen(): ReactNode {
  return (
    <WithEditor>
      {(editor) => {
        const { name, fields } = editor.state().draft;
        return (
          <FormPreview name={name.trim() || "New template"} fields={fields} />
        );
      }}
    </WithEditor>
  );
}
