import type { Invitation } from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Fact } from "../../ui/panel";
import { Sheet } from "../../ui/sheet";
import { useToast } from "../../ui/toast";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { useFormat } from "../../ui/use-format";

type Props = { invitation: Invitation; onClose: () => void };

export function InvitationSheet({ invitation, onClose }: Props): ReactNode {
  const { api, device, queries } = useSession();
  const format = useFormat();
  const toast = useToast();

  async function finish(message: string): Promise<void> {
    await queries.remoteChanged(["invitation"]);
    toast({ message });
    onClose();
  }

  const resending = useAction(async () => {
    await api.post(`/invitations/${invitation.id}/resend`, {}, nothing);
    await finish("Invitation sent again.");
  });
  const copying = useAction(async () => {
    await device.otherApps.copyText(invitation.join_url);
    await finish("Join link copied.");
  });
  const withdrawing = useConfirmedAction(
    {
      title: "Withdraw this invitation?",
      message: `${invitation.email} will no longer be able to join.`,
      confirmLabel: "Withdraw",
      destructive: true,
    },
    async () => {
      await api.delete(`/invitations/${invitation.id}`, nothing);
      await finish("Invitation withdrawn.");
    },
  );

  return (
    <Sheet title="Invitation" onClose={onClose}>
      <Banner
        tone="stop"
        message={
          resending.error ??
          resending.fieldErrors.email ??
          copying.error ??
          withdrawing.error
        }
      />
      <Fact label="To" value={invitation.email} />
      <Fact label="Last sent" value={format.moment(invitation.sent_at)} />
      <Button
        label="Send again"
        busy={resending.busy}
        onPress={resending.run}
      />
      <Button kind="secondary" label="Copy join link" onPress={copying.run} />
      <Button
        kind="danger"
        label="Withdraw"
        busy={withdrawing.busy}
        onPress={withdrawing.run}
      />
    </Sheet>
  );
}
