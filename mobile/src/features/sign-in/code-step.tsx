import {
  verification,
  verifyRequest,
  type Newcomer,
} from "@fieldwork/core/api/accounts";
import { useState, type ReactNode } from "react";
import { useRuntime } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { askForCode, postSignedOut } from "./sign-in-requests";

type Props = {
  email: string;
  onNewcomer: (newcomer: Newcomer) => void;
  onStartOver: () => void;
};

export function CodeStep({ email, onNewcomer, onStartOver }: Props): ReactNode {
  const { device, signIn } = useRuntime();
  const toast = useToast();
  const [code, setCode] = useState("");

  const verifying = useAction(async () => {
    const answer = await postSignedOut(
      device,
      "/auth/verify",
      verifyRequest.parse({ email, code }),
      verification,
    );
    if (answer.status === "new") onNewcomer(answer);
    else await signIn(answer);
  });
  const resending = useAction(async () => {
    await askForCode(device, email);
    toast({ message: "A new code is on its way." });
  });

  return (
    <Screen
      title="Check your e-mail"
      footer={
        <Button label="Sign in" busy={verifying.busy} onPress={verifying.run} />
      }
    >
      <Banner tone="stop" message={resending.error} />
      <Panel>
        <TextField
          label="Code"
          hint={`We sent 6 digits to ${email.trim()}.`}
          error={verifying.fieldErrors.code ?? verifying.error}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => verifying.run()}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Panel>
      <Button
        kind="plain"
        label="Send a new code"
        busy={resending.busy}
        onPress={resending.run}
      />
      <Button kind="plain" label="Use another address" onPress={onStartOver} />
    </Screen>
  );
}
