import {
  acceptRequest,
  foundingRequest,
  signIn,
  type Newcomer,
  type SignIn,
} from "@fieldwork/core/api/accounts";
import { useState, type ReactNode } from "react";
import { useRuntime } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { ChoiceRow, type Choice } from "../../ui/choice-row";
import { FieldFrame } from "../../ui/field-frame";
import { Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { useAction } from "../../ui/use-action";
import { postSignedOut } from "./sign-in-requests";

const FOUNDING = { value: undefined, label: "Start a new organization" };

type Props = { newcomer: Newcomer; onStartOver: () => void };

export function NewcomerStep({
  newcomer: { signup_token, invitations, may_found },
  onStartOver,
}: Props): ReactNode {
  const runtime = useRuntime();
  const [invitationId, setInvitationId] = useState(invitations[0]?.id);
  const [displayName, setDisplayName] = useState("");
  const [name, setName] = useState("");
  const [timeZone, setTimeZone] = useState(runtime.device.locale.timeZone);

  function enter(): Promise<SignIn> {
    const person = { signup_token, display_name: displayName };
    if (invitationId) {
      return postSignedOut(
        runtime.device,
        `/invitations/${invitationId}/accept`,
        acceptRequest.parse(person),
        signIn,
      );
    }
    return postSignedOut(
      runtime.device,
      "/organizations",
      foundingRequest.parse({ ...person, name, time_zone: timeZone }),
      signIn,
    );
  }
  const entering = useAction(async () => runtime.signIn(await enter()));

  const choices: Choice<string | undefined>[] = [
    ...invitations.map(({ id, organization_name }) => ({
      value: id,
      label: `Join ${organization_name}`,
    })),
    ...(may_found ? [FOUNDING] : []),
  ];
  return (
    <Screen
      title="Welcome"
      footer={
        <Button
          label={invitationId ? "Join" : "Create organization"}
          busy={entering.busy}
          onPress={entering.run}
        />
      }
    >
      <Banner tone="stop" message={entering.error} />
      {invitations.length === 0 && (
        <Banner
          tone="info"
          message="Joining a team instead? Ask its admin to invite this address, then sign in again."
        />
      )}
      <Panel>
        {invitations.length > 0 && (
          <FieldFrame label="You are invited">
            {choices.map((choice) => (
              <ChoiceRow
                key={choice.value ?? "new"}
                kind="radio"
                choice={choice}
                checked={choice.value === invitationId}
                onPress={() => setInvitationId(choice.value)}
              />
            ))}
          </FieldFrame>
        )}
        <TextField
          label="Your name"
          error={entering.fieldErrors.display_name}
          value={displayName}
          onChangeText={setDisplayName}
          autoComplete="name"
          autoCapitalize="words"
        />
        {!invitationId && (
          <>
            <TextField
              label="Organization name"
              error={entering.fieldErrors.name}
              value={name}
              onChangeText={setName}
              autoCapitalize="words"
            />
            <TextField
              label="Time zone"
              hint="Due dates and reports follow it."
              error={entering.fieldErrors.time_zone}
              value={timeZone}
              onChangeText={setTimeZone}
              autoCorrect={false}
            />
          </>
        )}
      </Panel>
      <Button kind="plain" label="Start over" onPress={onStartOver} />
    </Screen>
  );
}
