import { hasRole } from "@fieldwork/core/workflow/roles";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { MAX_CHOICES_AT_A_GLANCE } from "../../ui/picker-sheet";
import { Screen } from "../../ui/screen";
import { searchOver } from "../../ui/search";
import { NoMatches, SearchBox } from "../../ui/search-box";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { distanceText, type NearbySite } from "./nearest-first";
import { SiteSheet } from "./site-sheet";
import { useNearestFirst, useSites } from "./use-sites";

export function SitesScreen(): ReactNode {
  const { member, sync } = useSession();
  const stored = useSites();
  const sites = useNearestFirst(stored.data);
  const [typed, setTyped] = useState("");
  const [adding, setAdding] = useState(false);
  const isSupervisor = hasRole(member, "supervisor");

  const search = useMemo(() => {
    const archivedLast = [...sites].sort(
      (a, b) => Number(a.archived) - Number(b.archived),
    );
    return searchOver(archivedLast, (site) => site.name);
  }, [sites]);

  const none = (
    <EmptyState
      icon="map-marker-outline"
      title="No sites yet"
      message={
        isSupervisor
          ? "Save the places where your team works, and name them in tasks and schedules."
          : "Sites appear here once a supervisor adds them."
      }
    />
  );
  return (
    <Screen
      title="Sites"
      scroll={false}
      footer={
        isSupervisor && (
          <Button
            label="Add a site"
            icon="plus"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <Loaded query={stored}>
        {() => (
          <List
            items={search(typed)}
            keyOf={(site) => site.id}
            render={(site) => <SiteTag site={site} />}
            header={
              sites.length > MAX_CHOICES_AT_A_GLANCE && (
                <SearchBox
                  label="Search sites"
                  value={typed}
                  onChange={setTyped}
                />
              )
            }
            empty={sites.length > 0 ? <NoMatches /> : none}
            onRefresh={sync.pull}
          />
        )}
      </Loaded>
      {adding && <SiteSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function SiteTag({ site }: { site: NearbySite }): ReactNode {
  const format = useFormat();
  return (
    <Tag
      title={site.name}
      details={[distanceText(site.metres, format)]}
      stamps={site.archived ? [{ label: "Archived", tone: "neutral" }] : []}
      icon="map-marker"
      tone={site.archived ? "neutral" : "go"}
      onPress={() => router.navigate(`/sites/${site.id}`)}
    />
  );
}
