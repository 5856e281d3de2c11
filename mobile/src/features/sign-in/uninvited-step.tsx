import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";

type Props = { email: string; onStartOver: () => void };

/** For a newcomer who has no invitation and may not found an organization. */
export function UninvitedStep({ email, onStartOver }: Props): ReactNode {
  return (
    <Screen
      title="Welcome"
      footer={<Button label="Back to sign-in" onPress={onStartOver} />}
    >
      <EmptyState
        icon="account-plus"
        title="You need an invitation"
        message={`Ask your team’s admin to invite ${email.trim()}, then sign in again.`}
      />
    </Screen>
  );
}
