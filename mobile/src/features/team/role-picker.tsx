import { capitalized } from "@fieldwork/core/wording";
import { ROLES, type Role } from "@fieldwork/core/workflow/roles";
import type { ReactNode } from "react";
import { ChoiceRow } from "../../ui/choice-row";
import { FieldFrame } from "../../ui/field-frame";

const WHAT_ROLES_DO: Record<Role, string> = {
  admin: "Manages the team, report layouts and the organization",
  designer: "Builds and publishes templates",
  supervisor: "Assigns tasks, reviews all submissions and makes reports",
  operator: "Fills in forms and sees their own submissions",
};

type Props = {
  roles: Role[];
  error: string | undefined;
  onChange: (roles: Role[]) => void;
};

export function RolePicker({ roles, error, onChange }: Props): ReactNode {
  function toggle(role: Role): void {
    onChange(
      roles.includes(role)
        ? roles.filter((held) => held !== role)
        : [...roles, role],
    );
  }

  return (
    <FieldFrame label="Roles" error={error}>
      {ROLES.map((role) => (
        <ChoiceRow
          key={role}
          kind="checkbox"
          choice={{
            value: role,
            label: capitalized(role),
            detail: WHAT_ROLES_DO[role],
          }}
          checked={roles.includes(role)}
          onPress={() => toggle(role)}
        />
      ))}
    </FieldFrame>
  );
}
