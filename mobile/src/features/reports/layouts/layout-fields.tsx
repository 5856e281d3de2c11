import { useState, type ReactNode } from "react";
import { FieldFrame } from "../../../ui/field-frame";
import { Opener } from "../../../ui/opener";
import { TextField } from "../../../ui/text-field";
import { fieldsText } from "./field-choice";
import { FieldsSheet } from "./fields-sheet";

export type LayoutInput = { title: string; fields: string[] };

export const BLANK_LAYOUT: LayoutInput = { title: "", fields: [] };

export type LayoutProps = {
  templateId: string;
  layout: LayoutInput;
  onChange: (layout: LayoutInput) => void;
};

export function LayoutFields({
  templateId,
  layout,
  onChange,
  titlePlaceholder,
  errors,
}: LayoutProps & {
  titlePlaceholder?: string;
  errors: Record<string, string>;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <TextField
        label="Title"
        placeholder={titlePlaceholder}
        error={errors.title}
        value={layout.title}
        onChangeText={(title) => onChange({ ...layout, title })}
      />
      <FieldFrame label="Fields" error={errors.fields}>
        <Opener
          label="Fields"
          value={fieldsText(layout.fields)}
          placeholder="Choose"
          icon="format-list-checks"
          onPress={() => setChoosing(true)}
        />
      </FieldFrame>
      {choosing && (
        <FieldsSheet
          templateId={templateId}
          keys={layout.fields}
          onChange={(fields) => onChange({ ...layout, fields })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
