import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen
      title="Fieldwork"
      footer={
        <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
      }
    >
      <EmptyState
        icon="link-off"
        title="This link leads nowhere"
        message="Ask whoever sent it for a new one."
      />
    </Screen>
  );
}
