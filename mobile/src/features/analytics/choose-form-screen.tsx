import type { TemplateSummary } from "@fieldwork/core/api/templates";
import { capitalized, counted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { listTemplates } from "../../store/templates";
import { useStored } from "../../store/use-stored";
import { EmptyState } from "../../ui/empty-state";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { SearchableList } from "./searchable-list";

/** The charts and the map are a route of their own, so their code loads when a form is opened. */
export function ChooseFormScreen(): ReactNode {
  const templates = useStored(
    ["templates"],
    ["analytics-forms"],
    listTemplates,
  );
  return (
    <Screen title="Analytics" subtitle="Choose a form" scroll={false}>
      <Loaded query={templates}>
        {(all) => (
          <SearchableList
            searchLabel="Search forms"
            items={[
              ...all.filter(({ state }) => state === "published"),
              ...all.filter(
                ({ state, current_version }) =>
                  state === "archived" && current_version > 0,
              ),
            ]}
            keyOf={(template) => template.id}
            textOf={(template) => template.name}
            render={(template) => <FormTag template={template} />}
            empty={
              <EmptyState
                icon="chart-bar"
                title="Nothing to chart yet"
                message="Publish a form, and its answers are charted here as they come in."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function FormTag({ template }: { template: TemplateSummary }): ReactNode {
  const { id, name, kind, state, current_version } = template;
  const isArchived = state === "archived";
  return (
    <Tag
      title={name}
      details={[
        `${capitalized(kind)} · ${counted(current_version, "version")}`,
      ]}
      stamps={isArchived ? [{ label: "Archived", tone: "neutral" }] : []}
      icon="chart-bar"
      tone={isArchived ? "neutral" : "go"}
      onPress={() => router.navigate(`/analytics/${id}`)}
    />
  );
}
