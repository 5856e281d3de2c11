import { SENT_KEPT_DAYS } from "@fieldwork/core/api/standings";
import { MEGABYTE } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { cacheBytes, trimCache } from "../../store/cache";
import { setPreference } from "../../store/preferences";
import { usePreferences } from "../../store/use-preferences";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Heading, Panel } from "../../ui/panel";
import { Segments } from "../../ui/segments";
import { Text } from "../../ui/text";
import { useAction, useConfirmedAction } from "../../ui/use-action";

const LIMITS = [
  { label: "100\u00a0MB", value: 100 * MEGABYTE },
  { label: "500\u00a0MB", value: 500 * MEGABYTE },
  { label: "2\u00a0GB", value: 2048 * MEGABYTE },
];

export function CachePanel(): ReactNode {
  const session = useSession();
  const limitBytes = usePreferences()?.cacheLimitBytes;
  const usedBytes =
    useStored(["media", "submissions"], ["cache-bytes"], cacheBytes).data ?? 0;

  const limiting = useAction(async (bytes: number) => {
    await setPreference(session, "cacheLimitBytes", bytes);
    await trimCache(session, bytes);
  });
  const clearing = useConfirmedAction(
    {
      title: "Clear the cache?",
      message: `This frees ${bytesText(usedBytes)}. You will need a connection to look at the files you have sent.`,
      confirmLabel: "Clear",
      destructive: true,
    },
    () => trimCache(session, 0),
  );

  return (
    <>
      <Heading>Storage</Heading>
      <Panel>
        <Text variant="strong">{`Cache: ${bytesText(usedBytes)}`}</Text>
        <Text variant="detail" muted>
          {`Copies of files that the server has, kept for ${SENT_KEPT_DAYS} days. Drafts and unsent work are never cleared.`}
        </Text>
        <Text variant="label">Limit</Text>
        <Segments
          label="Cache limit"
          choices={LIMITS}
          value={limitBytes}
          onChange={limiting.run}
        />
        <Banner tone="stop" message={limiting.error ?? clearing.error} />
        <Button
          kind="secondary"
          label="Clear cache"
          disabled={usedBytes === 0}
          busy={clearing.busy}
          onPress={clearing.run}
        />
      </Panel>
    </>
  );
}
