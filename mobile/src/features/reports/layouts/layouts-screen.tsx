import { router } from "expo-router";
import type { ReactNode } from "react";
import { sortedByName } from "../../../store/sorted-by-name";
import { Button } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import { List } from "../../../ui/list";
import { Loaded } from "../../../ui/loaded";
import { Screen } from "../../../ui/screen";
import { Tag } from "../../../ui/tag";
import { fieldsText } from "./field-choice";
import { useFormNames, useLayouts } from "./use-layouts";

export function LayoutsScreen(): ReactNode {
  const query = useLayouts();
  const formNames = useFormNames();
  return (
    <Screen
      title="Report layouts"
      scroll={false}
      footer={
        <Button
          label="New layout"
          icon="plus"
          onPress={() => router.navigate("/report-layouts/new")}
        />
      }
    >
      <Loaded query={query}>
        {(layouts) => (
          <List
            items={sortedByName(layouts, ({ title }) => title)}
            keyOf={({ id }) => id}
            render={({ id, title, template_id, fields }) => (
              <Tag
                title={title}
                details={[formNames.get(template_id), fieldsText(fields)]}
                icon="page-layout-header"
                tone="neutral"
                onPress={() => router.navigate(`/report-layouts/${id}`)}
              />
            )}
            empty={
              <EmptyState
                icon="page-layout-header"
                title="No layouts yet"
                message="Save a title and a choice of fields, and supervisors can pick it for their reports."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
