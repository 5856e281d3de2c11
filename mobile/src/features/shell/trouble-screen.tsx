import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Text } from "../../ui/text";
import { themedStyles } from "../../ui/theme";

type Props = { title: string; cause: string; onRetry: () => Promise<void> };

export function TroubleScreen({ title, cause, onRetry }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-outline"
        title={title}
        message="Your drafts and unsent work are still on this phone."
      >
        <Text variant="detail" muted selectable>
          {cause}
        </Text>
        <Button label="Try again" onPress={() => void onRetry()} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: "center" },
}));
