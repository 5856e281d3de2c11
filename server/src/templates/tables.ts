import type {
  PublishedKey,
  TemplateKind,
  TemplateState,
} from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import type { Generated, JSONColumnType } from "kysely";

export type TemplateTables = {
  templates: {
    id: Generated<string>;
    org_id: string;
    name: string;
    kind: TemplateKind;
    state: Generated<TemplateState>;
    current_version: Generated<number>;
    current_version_id: string | null;
    draft_name: string;
    draft_kind: TemplateKind;
    draft_fields: JSONColumnType<FieldDef[]>;
    draft_differs: Generated<boolean>;
    published_keys: JSONColumnType<PublishedKey[], string | undefined>;
    updated_at: Generated<string>;
  };
  template_versions: {
    id: Generated<string>;
    org_id: string;
    template_id: string;
    version: number;
    fields: JSONColumnType<FieldDef[]>;
    published_at: Generated<string>;
  };
};
