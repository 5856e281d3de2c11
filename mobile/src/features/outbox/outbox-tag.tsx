import { bytesText, counted } from "@fieldwork/core/wording";
import { atom, useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../account/session-context";
import type { OutboxItem } from "../../store/outbox";
import { uploadAtom } from "../../sync/activity";
import { ProgressBar } from "../../ui/progress-bar";
import { Tag } from "../../ui/tag";
import { Text } from "../../ui/text";
import { space } from "../../ui/tokens";
import { useFormat } from "../../ui/use-format";
import { lookOf } from "./item-look";

type Props = {
  item: OutboxItem;
  filesWaitForWifi: boolean;
  onResolve: () => void;
};

/** Undefined unless this file is on its way, so that its progress redraws no other row. */
function useSentBytes(mediaId: string): number | undefined {
  const sentBytes = useMemo(
    () =>
      atom((get) => {
        const upload = get(uploadAtom);
        return upload?.mediaId === mediaId ? upload.sentBytes : undefined;
      }),
    [mediaId],
  );
  return useAtomValue(sentBytes, { store: useSession().sync.atoms });
}

export function OutboxTag({
  item,
  filesWaitForWifi,
  onResolve,
}: Props): ReactNode {
  const format = useFormat();
  const sentBytes = useSentBytes(item.refId);
  const isUploading = sentBytes !== undefined;
  const { what, icon, stamp, waitsFor } = lookOf(item, {
    isUploading,
    filesWaitForWifi,
  });
  const nextTry =
    item.nextTryAt && format.moment(new Date(item.nextTryAt).toISOString());

  return (
    <Tag
      title={item.title}
      details={[
        waitsFor ? `${what} · ${waitsFor}` : what,
        nextTry
          ? `${counted(item.attempts, "try", "tries")} · Next ${nextTry}`
          : null,
      ]}
      stamps={[stamp]}
      icon={icon}
      tone={stamp.tone}
      onPress={item.refusal ? onResolve : undefined}
    >
      {isUploading && item.bytes !== null && (
        <View style={styles.below}>
          <ProgressBar label="Sent so far" fraction={sentBytes / item.bytes} />
          <Text variant="detail" muted>
            {`${bytesText(sentBytes)} of ${bytesText(item.bytes)}`}
          </Text>
        </View>
      )}
      {!isUploading && item.lastError !== null && (
        <Text variant="label" tone={stamp.tone} style={styles.below}>
          {item.lastError}
        </Text>
      )}
    </Tag>
  );
}

const styles = StyleSheet.create({
  below: { marginTop: space.xs, gap: space.xs },
});
