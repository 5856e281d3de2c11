import type { TaskFilter } from "@fieldwork/core/api/tasks";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listColleagues } from "../../store/colleagues";
import { useStored } from "../../store/use-stored";
import { SelectField } from "../../ui/select-field";
import { space } from "../../ui/tokens";
import { SiteField } from "../sites/site-field";
import { useSites } from "../sites/use-sites";

type Props = { value: TaskFilter; onChange: (change: TaskFilter) => void };

export function TaskFilters({ value, onChange }: Props): ReactNode {
  const colleagues =
    useStored(["colleagues"], ["colleagues"], listColleagues).data ?? [];
  const hasSites = Boolean(useSites().data?.length);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label="Assigned to"
          choices={[
            { value: undefined, label: "Anyone" },
            ...colleagues.map(({ id, display_name, active }) => ({
              value: id,
              label: display_name,
              detail: active ? undefined : "Deactivated",
            })),
          ]}
          value={value.assignee_id}
          onChange={(assignee_id) => onChange({ assignee_id })}
        />
      </View>
      {hasSites && (
        <View style={styles.field}>
          <SiteField
            noneLabel="All sites"
            withArchived
            value={value.site_id}
            onChange={(site_id) => onChange({ site_id })}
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
