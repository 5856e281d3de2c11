import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DraftSummary } from "../../store/drafts";
import { IconButton } from "../../ui/icon-button";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";

type Props = { draft: DraftSummary; onDiscard: () => void };

export function DraftTag({ draft, onDiscard }: Props): ReactNode {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.tag}>
        <Tag
          title={draft.templateName}
          details={[
            `Saved ${format.moment(draft.savedAt)}`,
            draft.taskId && "Its task has moved on. You can still submit it.",
          ]}
          stamps={[{ label: "Draft", tone: "caution" }]}
          icon="pencil"
          tone="caution"
          onPress={() => router.navigate(`/drafts/${draft.id}`)}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        label="Discard this draft"
        onPress={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  tag: { flex: 1 },
});
