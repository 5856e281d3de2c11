import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useStored } from "../../store/use-stored";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { SyncBadge } from "../outbox/sync-badge";
import { readWork, WORK_TABLES } from "./read-work";
import { WorkList } from "./work-list";

export function HomeScreen(): ReactNode {
  const { organization } = useSession();
  const stored = useStored(WORK_TABLES, ["home"], readWork);
  return (
    <Screen
      title="Home"
      subtitle={organization.name}
      actions={<SyncBadge />}
      scroll={false}
    >
      <Loaded query={stored}>
        {(work) => <WorkList work={work} hasSynced={work.hasSynced} />}
      </Loaded>
    </Screen>
  );
}
