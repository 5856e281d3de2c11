import type { TemplateSummary } from "@fieldwork/core/api/templates";
import { capitalized } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { withQuery } from "../../api/api";
import { Tag } from "../../ui/tag";

type Props = { template: TemplateSummary; siteId?: string };

/** A published template, which an operator taps to fill in. */
export function FormTag({ template, siteId }: Props): ReactNode {
  const isOperator = hasRole(useSession().member, "operator");
  const path = withQuery(`/forms/${template.id}`, { site: siteId });
  return (
    <Tag
      title={template.name}
      details={[
        `${capitalized(template.kind)} · Version ${template.current_version}`,
      ]}
      icon="clipboard-text"
      tone="go"
      onPress={isOperator ? () => router.navigate(path) : undefined}
    />
  );
}
