import { capitalized } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRuntime } from "../../runtime-context";
import { useStored } from "../../store/use-stored";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Fact, Heading, Panel } from "../../ui/panel";
import { useAction } from "../../ui/use-action";
import { unsentText } from "./unsent-text";

export function AccountPanel(): ReactNode {
  const { signOut } = useRuntime();
  const { device, member, organization, store } = useSession();
  const unsent = useStored(
    ["drafts", "completions", "template_edits", "outbox"],
    ["unsent-text"],
    unsentText,
  ).data;

  const signingOut = useAction(async () => {
    const left = await store.read(unsentText);
    const confirmed = await device.dialogs.confirm({
      title: "Sign out?",
      message: left
        ? `${left} Your work stays on this phone, and nobody else can see or send it. It waits until you sign in here again.`
        : "Everything is sent. You will need a connection to sign in again.",
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (confirmed) await signOut();
  });

  return (
    <>
      <Heading>Account</Heading>
      <Panel>
        <Fact label={member.email} value={member.display_name} />
        <Fact
          label={organization.name}
          value={capitalized(member.roles.join(", "))}
        />
        <Banner
          tone="caution"
          icon="tray-arrow-up"
          message={unsent ?? undefined}
        />
        <Banner tone="stop" message={signingOut.error} />
        <Button
          kind="danger"
          label="Sign out"
          icon="logout"
          busy={signingOut.busy}
          onPress={signingOut.run}
        />
      </Panel>
    </>
  );
}
