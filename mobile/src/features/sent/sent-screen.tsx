import { SENT_KEPT_DAYS } from "@fieldwork/core/api/standings";
import { submissionSummary } from "@fieldwork/core/api/submissions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemotePages } from "../../api/use-remote";
import { useStored } from "../../store/use-stored";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { ReturnComment } from "../../ui/return-comment";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { useFormat } from "../../ui/use-format";
import { SyncBadge } from "../outbox/sync-badge";
import {
  listSentRows,
  SENT_LOOKS,
  stampsOf,
  withServerRows,
  type SentRow,
} from "./sent-rows";

export function SentScreen(): ReactNode {
  const { member, sync } = useSession();
  const kept = useStored(["submissions", "outbox"], ["sent"], listSentRows);
  const onServer = useRemotePages(
    ["submission"],
    `/submissions?author_id=${member.id}`,
    submissionSummary,
  );

  const rows = kept.data && withServerRows(kept.data, onServer.data ?? []);
  const mayYetFill = rows?.length === 0 && !onServer.data && !onServer.error;
  return (
    <Screen title="Sent" actions={<SyncBadge />} scroll={false}>
      <Loaded query={{ ...kept, data: mayYetFill ? undefined : rows }}>
        {(items) => (
          <List
            items={items}
            keyOf={(row) => row.id}
            render={(row) => <SentTag row={row} />}
            footer={
              onServer.error ? (
                <Text variant="detail" muted>
                  {`Without a connection, this lists what this phone sent in the last ${SENT_KEPT_DAYS} days.`}
                </Text>
              ) : undefined
            }
            empty={
              <EmptyState
                icon="send-check-outline"
                title="Nothing sent yet"
                message="Submit a form from Home, and follow its review here."
              />
            }
            onRefresh={() => Promise.all([sync.pull(), onServer.refetch()])}
            onEndReached={onServer.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function SentTag({ row }: { row: SentRow }): ReactNode {
  const format = useFormat();
  const { icon, tone } = SENT_LOOKS[row.state];
  return (
    <Tag
      title={row.templateName}
      details={[row.siteName, format.moment(row.submittedAt)]}
      stamps={stampsOf(row)}
      icon={icon}
      tone={tone}
      onPress={() => router.navigate(`/sent/${row.id}`)}
    >
      {row.state === "returned" && (
        <ReturnComment comment={row.reviewComment} />
      )}
    </Tag>
  );
}
