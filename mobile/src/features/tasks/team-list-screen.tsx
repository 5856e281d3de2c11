import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";
import { withQuery } from "../../api/api";
import { useRemote, useRemotePages } from "../../api/use-remote";
import { CountTabs } from "../../ui/count-tabs";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { SelectField } from "../../ui/select-field";
import { space } from "../../ui/tokens";
import { SiteField } from "../sites/site-field";
import { useFilterChoices } from "../submissions/filter/use-filter-choices";

/** Whose work it is, as the screen and the API call it. */
const PERSON = {
  task: { label: "Assignee", param: "assignee_id" },
  action: { label: "Owner", param: "owner_id" },
};

/** They are kept in the route, so that a link can open the list narrowed. */
export type ListParams = {
  group?: string;
  person_id?: string;
  site_id?: string;
};

type Props<Item> = {
  entity: "task" | "action";
  title: string;
  item: z.ZodType<Item>;
  counts: z.ZodType<Record<string, number>>;
  /** Each is a state, "to_do" or "overdue". The list opens on the first. */
  groups: { value: string; label: string }[];
  render: (item: Item) => ReactNode;
  empty: ReactElement;
  actions?: ReactNode;
  footer?: ReactNode;
};

/** The team's tasks or actions, counted by state and narrowed by person and site. */
export function TeamListScreen<Item extends { id: string }>({
  entity,
  item,
  counts,
  groups,
  render,
  empty,
  ...screen
}: Props<Item>): ReactNode {
  const {
    group = groups[0]?.value ?? "",
    person_id,
    site_id,
  } = useLocalSearchParams<ListParams>();
  const filter = { [PERSON[entity].param]: person_id, site_id };
  const selection =
    group === "to_do" || group === "overdue"
      ? { only: group }
      : { state: group };
  const counted = useRemote(
    [entity],
    withQuery(`/${entity}-counts`, filter),
    counts,
  );
  const pages = useRemotePages(
    [entity, "member"],
    withQuery(`/${entity}s`, { ...filter, ...selection }),
    item,
  );

  return (
    <Screen
      {...screen}
      scroll={false}
      pinned={
        <CountTabs
          label={`${screen.title} to list`}
          groups={groups}
          counts={counted.data}
          alarming="overdue"
          value={group}
          onChange={(group) => router.setParams({ group })}
        />
      }
    >
      <Loaded query={pages}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            render={render}
            header={<Filters personLabel={PERSON[entity].label} />}
            empty={empty}
            onRefresh={() => Promise.all([pages.refetch(), counted.refetch()])}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Filters({ personLabel }: { personLabel: string }): ReactNode {
  const { person_id, site_id } = useLocalSearchParams<ListParams>();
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
          value={person_id}
          onChange={(person_id) => router.setParams({ person_id })}
        />
      </View>
      {choices.site_id.length > 0 && (
        <View style={styles.field}>
          <SiteField
            noneLabel="Any site"
            withArchived
            value={site_id}
            onChange={(site_id) => router.setParams({ site_id })}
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
