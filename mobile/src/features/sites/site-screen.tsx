import type { Site } from "@fieldwork/core/api/sites";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { getSite } from "../../store/sites";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { NotOnPhone } from "../../ui/not-on-phone";
import { Screen } from "../../ui/screen";
import { SiteActions } from "../actions/site-actions";
import { workAtSite } from "../home/home-sections";
import { useWork } from "../home/use-work";
import { WorkList } from "../home/work-list";
import { SiteControls } from "./site-controls";
import { WayThere } from "./way-there";

export function SiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSupervisor = hasRole(useSession().member, "supervisor");
  const stored = useStored(["sites"], ["site", id], (sql) => getSite(sql, id));
  const takesTasks = isSupervisor && stored.data?.archived === false;
  return (
    <Screen
      title={stored.data?.name ?? "Site"}
      scroll={false}
      footer={
        takesTasks && (
          <Button
            label="New task here"
            icon="plus"
            onPress={() => router.navigate(`/tasks/new?site=${id}`)}
          />
        )
      }
    >
      <Loaded query={stored}>
        {(site) =>
          site ? (
            <SiteWork site={site} />
          ) : (
            <NotOnPhone
              title="This site is not on your phone"
              message="If it is new, connect and try again."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function SiteWork({ site }: { site: Site }): ReactNode {
  const { member } = useSession();
  return (
    <Loaded query={useWork()}>
      {(work) => (
        <WorkList
          work={workAtSite(work, site, member)}
          siteId={site.id}
          header={
            <>
              {site.archived && (
                <Banner
                  tone="neutral"
                  message="This site is archived, so no new work starts here."
                />
              )}
              <WayThere label={site.name} lat={site.lat} lng={site.lng} />
              <SiteActions siteId={site.id} />
              {hasRole(member, "supervisor") && <SiteControls site={site} />}
            </>
          }
        />
      )}
    </Loaded>
  );
}
