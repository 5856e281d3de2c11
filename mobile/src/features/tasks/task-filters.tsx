import type { TaskFilter } from "@fieldwork/core/api/tasks";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SelectField } from "../../ui/select-field";
import { space } from "../../ui/tokens";
import { SiteField } from "../sites/site-field";
import { useFilterChoices } from "../submissions/filter/use-filter-choices";

type Props = {
  personLabel?: string;
  value: TaskFilter;
  onChange: (filter: TaskFilter) => void;
};

export function TaskFilters({
  personLabel = "Assigned to",
  value,
  onChange,
}: Props): ReactNode {
  const choices = useFilterChoices();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label={personLabel}
          choices={[
            { value: undefined, label: "Anyone" },
            ...choices.author_id,
          ]}
          value={value.assignee_id}
          onChange={(assignee_id) => onChange({ ...value, assignee_id })}
        />
      </View>
      {choices.site_id.length > 0 && (
        <View style={styles.field}>
          <SiteField
            noneLabel="All sites"
            withArchived
            value={value.site_id}
            onChange={(site_id) => onChange({ ...value, site_id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.s },
  field: { flex: 1 },
});
