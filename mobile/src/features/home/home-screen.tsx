import { hasRole } from "@fieldwork/core/workflow/roles";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { ActionsToVerify } from "../actions/actions-to-verify";
import { ReminderOffer } from "../notices/reminder-offer";
import { SyncBadge } from "../outbox/sync-badge";
import { BeforeFirstSync, NoForms } from "./no-forms";
import { TeamGlance } from "./team-glance";
import { useWork } from "./use-work";
import { WorkList } from "./work-list";

export function HomeScreen(): ReactNode {
  const { member, organization } = useSession();
  const stored = useWork();
  const isOperator = hasRole(member, "operator");
  const isSupervisor = hasRole(member, "supervisor");
  return (
    <Screen
      title="Home"
      subtitle={organization.name}
      actions={<SyncBadge />}
      scroll={false}
    >
      <Loaded query={stored}>
        {(work) => (
          <WorkList
            work={work}
            header={
              <>
                {isSupervisor && !isOperator && <TeamGlance />}
                {isSupervisor && <ActionsToVerify />}
                {!isOperator && (
                  <Banner
                    tone="neutral"
                    message="To fill in forms yourself, you need the operator role."
                  />
                )}
                {work.tasks.length + work.actions.length > 0 && (
                  <ReminderOffer />
                )}
              </>
            }
            empty={work.hasSynced ? <NoForms /> : <BeforeFirstSync />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
