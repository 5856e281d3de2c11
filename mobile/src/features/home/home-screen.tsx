import { capitalized } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { listTemplates } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";

export function HomeScreen(): ReactNode {
  const { organization, sync } = useSession();
  const stored = useStored(["templates"], ["templates"], listTemplates);
  return (
    <Screen title="Home" subtitle={organization.name} scroll={false}>
      <Loaded query={stored}>
        {(templates) => (
          <List
            items={templates.filter(
              (template) => template.state === "published",
            )}
            keyOf={(template) => template.id}
            render={({ name, kind, current_version }) => (
              <Tag
                title={name}
                details={[`${capitalized(kind)} · Version ${current_version}`]}
                icon="clipboard-text"
                tone="go"
              />
            )}
            empty={<NoForms />}
            onRefresh={sync.run}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function NoForms(): ReactNode {
  const isDesigner = hasRole(useSession().member, "designer");
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="No forms yet"
      message={
        isDesigner
          ? "Build and publish a template, and it appears here for your whole team."
          : "Forms appear here once a designer publishes them."
      }
    >
      {isDesigner && (
        <Button
          label="Open Template Builder"
          onPress={() => router.navigate("/templates")}
        />
      )}
    </EmptyState>
  );
}
