import { dotted } from "@fieldwork/core/wording";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { listOutbox, type OutboxCounts } from "../../store/outbox";
import { usePreferences } from "../../store/use-preferences";
import { useStored } from "../../store/use-stored";
import { isSyncingAtom } from "../../sync/activity";
import { useNetworkState } from "../../sync/use-network-state";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { useAction } from "../../ui/use-action";
import { FailedSheet } from "./failed-sheet";
import { OutboxTag } from "./outbox-tag";
import { useOutboxCounts } from "./use-outbox-counts";

/** The list is read again as each item goes, so a long outbox shows only its head. */
const MAX_LISTED = 100;

function countsText({ pending, failed }: OutboxCounts): string {
  return dotted(
    pending > 0 && `${pending} pending`,
    failed > 0 && `${failed} failed`,
  );
}

export function OutboxScreen(): ReactNode {
  const { sync } = useSession();
  const outbox = useStored(["outbox"], ["outbox"], (sql) =>
    listOutbox(sql, MAX_LISTED),
  );
  const counts = useOutboxCounts() ?? { pending: 0, failed: 0 };
  const network = useNetworkState();
  const wifiOnly = usePreferences()?.wifiOnlyMedia ?? false;
  const isSyncing = useAtomValue(isSyncingAtom, { store: sync.atoms });
  const retrying = useAction(sync.retry);
  const [chosenId, setChosenId] = useState<number>();

  const total = counts.pending + counts.failed;
  const chosen = outbox.data?.find(
    (item) => item.id === chosenId && item.refusal,
  );
  const isAnyHeldUp = outbox.data?.some(
    (item) => item.refusal ?? item.nextTryAt,
  );
  const isUnderWay = isSyncing && !isAnyHeldUp && network !== "offline";
  return (
    <Screen
      title="Outbox"
      subtitle={total > 0 ? countsText(counts) : undefined}
      scroll={false}
      footer={
        total > 0 && (
          <>
            <Banner tone="stop" message={retrying.error} />
            <Button
              label={isUnderWay ? "Sending…" : "Retry"}
              icon="refresh"
              disabled={network === "offline"}
              busy={isUnderWay}
              onPress={retrying.run}
            />
          </>
        )
      }
    >
      <Loaded query={outbox}>
        {(items) => (
          <List
            items={items}
            keyOf={(item) => String(item.id)}
            render={(item) => (
              <OutboxTag
                item={item}
                filesWaitForWifi={wifiOnly && network !== "wifi"}
                onResolve={() => setChosenId(item.id)}
              />
            )}
            header={network === "offline" && total > 0 && <Offline />}
            footer={
              total > MAX_LISTED ? (
                <Text muted>{`${total - MAX_LISTED} more follow these.`}</Text>
              ) : undefined
            }
            empty={<AllSent />}
          />
        )}
      </Loaded>
      {chosen && (
        <FailedSheet item={chosen} onClose={() => setChosenId(undefined)} />
      )}
    </Screen>
  );
}

function Offline(): ReactNode {
  return (
    <Banner
      tone="caution"
      icon="cloud-off-outline"
      message="You are offline. All of this is safe on your phone, and goes by itself once there is a signal."
    />
  );
}

function AllSent(): ReactNode {
  return (
    <EmptyState
      icon="cloud-check-outline"
      title="Everything is sent"
      message="What you submit without a signal waits here until the server has it."
    />
  );
}
