import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { useAction } from "../../ui/use-action";
import { askForCode } from "./sign-in-requests";

type Props = {
  email: string;
  reason: string | undefined;
  onChange: (email: string) => void;
  onSent: () => void;
};

export function EmailStep({
  email,
  reason,
  onChange,
  onSent,
}: Props): ReactNode {
  const device = useDevice();
  const invited = usePathname().startsWith("/join/");
  const sending = useAction(async () => {
    await askForCode(device, email);
    onSent();
  });

  return (
    <Screen
      title="Fieldwork"
      footer={
        <Button label="Send code" busy={sending.busy} onPress={sending.run} />
      }
    >
      <EmptyState
        icon="check-bold"
        title="Sign in"
        message={
          invited
            ? "Use the address that got the invitation."
            : "Inspections, audits and surveys, with or without signal."
        }
      />
      <Banner tone="stop" message={sending.error ?? reason} />
      <Panel>
        <TextField
          label="E-mail address"
          hint="We send you a code. New here? Start the same way."
          error={sending.fieldErrors.email}
          value={email}
          onChangeText={onChange}
          onSubmitEditing={() => sending.run()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Panel>
    </Screen>
  );
}
