import type { ActionOutline } from "@fieldwork/core/api/actions";
import { counted } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { ACTION_TABLES, listActionsAtSite } from "../../store/actions";
import { useStored } from "../../store/use-stored";
import { List } from "../../ui/list";
import { Sheet } from "../../ui/sheet";
import { Tag } from "../../ui/tag";
import { useToday } from "../../ui/use-today";
import { ActionTag } from "./action-tag";

const TITLES_AT_A_GLANCE = 3;

/** What is already known to be wrong at a site, for whoever starts work there. */
export function SiteActions({ siteId }: { siteId: string }): ReactNode {
  const { member } = useSession();
  const today = useToday();
  const [listing, setListing] = useState(false);
  const { data: actions = [] } = useStored(
    ACTION_TABLES,
    ["site-actions", siteId],
    (sql) => listActionsAtSite(sql, siteId),
  );
  if (actions.length === 0) return null;

  function mayOpen({ owner_id }: ActionOutline): boolean {
    return owner_id === member.id || hasRole(member, "supervisor");
  }

  function open({ id }: ActionOutline): void {
    setListing(false);
    router.navigate(`/actions/${id}`);
  }

  return (
    <>
      <Tag
        icon="wrench"
        tone="caution"
        title={`${counted(actions.length, "open action")} at this site`}
        details={actions.slice(0, TITLES_AT_A_GLANCE).map(({ title }) => title)}
        onPress={() => setListing(true)}
      />
      {listing && (
        <Sheet
          title="Open actions"
          scroll={false}
          onClose={() => setListing(false)}
        >
          <List
            items={actions}
            keyOf={({ id }) => id}
            render={(action) => (
              <ActionTag
                action={action}
                today={today}
                withOwner
                onPress={mayOpen(action) ? () => open(action) : undefined}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
