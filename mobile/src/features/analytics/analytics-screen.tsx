import { analytics, type AnalyticsFilter } from "@fieldwork/core/api/analytics";
import type { Entity } from "@fieldwork/core/api/events";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { withQuery } from "../../api/api";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { FilterBar } from "../submissions/filter/filter-bar";
import { useFilterChoices } from "../submissions/filter/use-filter-choices";
import { Overview } from "./overview";
import { SubmissionsMap } from "./pins/submissions-map";
import { Questions } from "./questions";
import { useFigures } from "./use-figures";

const VIEWS = ["Overview", "Questions", "Map"] as const;
type ViewName = (typeof VIEWS)[number];

const FILTER_PARTS = ["site_id", "from", "to"] as const;
const COUNTED: Entity[] = ["submission", "task", "action", "template", "site"];

export function AnalyticsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useFilterChoices().template_id.find(({ value }) => value === id);
  const [filter, setFilter] = useState<AnalyticsFilter>({});
  const [view, setView] = useState<ViewName>("Overview");

  return (
    <Screen
      title={form?.label ?? "Analytics"}
      scroll={false}
      pinned={
        <FilterBar filter={filter} onChange={setFilter} parts={FILTER_PARTS} />
      }
      footer={
        <Segments
          label="View"
          choices={VIEWS.map((value) => ({ value, label: value }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === "Map" ? (
        // Another filter has other pins, so its map starts afresh around them.
        <SubmissionsMap
          key={withQuery(id, filter)}
          templateId={id}
          filter={filter}
        />
      ) : (
        <Charts
          view={view}
          path={withQuery(`/templates/${id}/analytics`, filter)}
        />
      )}
    </Screen>
  );
}

function Charts({ view, path }: { view: ViewName; path: string }): ReactNode {
  const query = useFigures(COUNTED, path, analytics);
  const Shown = view === "Overview" ? Overview : Questions;
  return (
    <Loaded query={query}>
      {(figures) => <Shown figures={figures} onRefresh={query.refetch} />}
    </Loaded>
  );
}
