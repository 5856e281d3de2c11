import { hasRole } from "@fieldwork/core/workflow/roles";
import type { ReactNode } from "react";
import { listTemplates } from "../../store/templates";
import { useColleagues } from "../../store/use-colleagues";
import { useStored } from "../../store/use-stored";
import { Panel } from "../../ui/panel";
import { SelectField } from "../../ui/select-field";
import { TextField } from "../../ui/text-field";
import { PointField } from "../sites/point-field";
import { SiteField } from "../sites/site-field";
import type { Assignment } from "./assignment";

type Props = {
  value: Assignment;
  errors: Record<string, string>;
  onChange: (change: Partial<Assignment>) => void;
  /** The fields that say when. */
  children: ReactNode;
};

export function AssignmentFields({
  value,
  errors,
  onChange,
  children,
}: Props): ReactNode {
  const templates = useStored(["templates"], ["templates"], listTemplates).data;
  const forms = templates
    ?.filter(({ state }) => state === "published")
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Panel>
        <SelectField
          label="Form"
          error={errors.template_id}
          hint={
            forms?.length === 0
              ? "A designer must publish a template first."
              : undefined
          }
          choices={forms ?? []}
          value={value.template_id}
          onChange={(template_id) => onChange({ template_id })}
        />
        <AssigneeField
          value={value.assignee_id}
          error={errors.assignee_id}
          onChange={(assignee_id) => onChange({ assignee_id })}
        />
      </Panel>
      <Panel>{children}</Panel>
      <Panel>
        <SiteField
          noneLabel="Not a saved site"
          error={errors.site_id}
          value={value.site_id}
          onChange={(site_id) => onChange({ site_id })}
        />
        {!value.site_id && (
          <>
            <TextField
              label="Site label"
              hint="Optional. Such as an address or a gate."
              error={errors.site_label}
              value={value.site_label}
              onChangeText={(site_label) => onChange({ site_label })}
            />
            <PointField
              typed={value.coordinates}
              error={errors.coordinates}
              onChange={(coordinates) => onChange({ coordinates })}
            />
          </>
        )}
      </Panel>
    </>
  );
}

type AssigneeProps = {
  value: string | undefined;
  error: string | undefined;
  onChange: (memberId: string) => void;
};

export function AssigneeField(props: AssigneeProps): ReactNode {
  const choices = useColleagues()
    .filter((colleague) => colleague.active && hasRole(colleague, "operator"))
    .map(({ id, display_name }) => ({ value: id, label: display_name }));
  return <SelectField label="Assignee" choices={choices} {...props} />;
}
