import type { ActionSummary } from "@fieldwork/core/api/actions";
import { capitalized } from "@fieldwork/core/wording";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { FactGrid, Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { StampRow } from "../../ui/stamp";
import { Text } from "../../ui/text";
import { useFormat } from "../../ui/use-format";
import { useToday } from "../../ui/use-today";
import { SyncBadge } from "../outbox/sync-badge";
import { dayText } from "../tasks/due-text";
import { ActionControls } from "./action-controls";
import { isReopened, stampsOf } from "./action-look";
import { ActionTrail, WorkDone } from "./action-trail";
import { FindingPanel } from "./finding-panel";
import { ReopenSheet } from "./reopen-sheet";
import { useShownAction } from "./use-shown-action";
import { VerifyButtons } from "./verify-buttons";

export function ActionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { member, sync } = useSession();
  const { summary, remote } = useShownAction(id);
  const [reopening, setReopening] = useState(false);
  const isSupervisor = hasRole(member, "supervisor");
  const reopen = (): void => setReopening(true);

  function footerOf(action: ActionSummary): ReactNode {
    if (action.state === "open" && action.owner_id === member.id)
      return (
        <Button
          label="Complete"
          icon="check-bold"
          onPress={() => router.navigate(`/actions/${id}/complete`)}
        />
      );
    if (isSupervisor && remote.data?.state === "completed")
      return <VerifyButtons action={remote.data} onReopen={reopen} />;
    return null;
  }

  const error = summary ? null : remote.error;
  return (
    <Screen
      title="Action"
      actions={<SyncBadge />}
      footer={summary && footerOf(summary)}
      onRefresh={() => Promise.all([sync.pull(), remote.refetch()])}
    >
      <Loaded query={{ data: summary, error, refetch: remote.refetch }}>
        {(action) => (
          <>
            <Terms action={action} />
            <FindingPanel action={action} linked={remote.data?.photos ?? []} />
            {remote.data && <WorkDone action={remote.data} />}
            {isSupervisor && (
              <ActionControls action={action} onReopen={reopen} />
            )}
            <ActionTrail query={remote} />
          </>
        )}
      </Loaded>
      {summary && reopening && (
        <ReopenSheet action={summary} onClose={() => setReopening(false)} />
      )}
    </Screen>
  );
}

function Terms({ action }: { action: ActionSummary }): ReactNode {
  const format = useFormat();
  const today = useToday();
  return (
    <Panel>
      <StampRow stamps={stampsOf(action, today)} />
      <Text role="heading" variant="title">
        {action.title}
      </Text>
      {isReopened(action) && (
        <Banner
          tone="stop"
          icon="comment-alert"
          message={action.reopen_comment ?? undefined}
        />
      )}
      <FactGrid
        facts={{
          Owner: action.owner_name,
          Due: capitalized(dayText(action.due_on, today, format)),
          Site: action.site_name,
        }}
      />
    </Panel>
  );
}
