import { colleague } from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemoteList } from "../../api/use-remote";
import { useRuntime } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Panel } from "../../ui/panel";
import { Text } from "../../ui/text";
import { useConfirmedAction } from "../../ui/use-action";

/** Shown only to an organization's sole member. */
export function LeavePanel(): ReactNode {
  const { signOut } = useRuntime();
  const { api, organization } = useSession();
  const members = useRemoteList(["member"], "/members", colleague);

  const leaving = useConfirmedAction(
    {
      title: `Leave ${organization.name}?`,
      message:
        "Nobody will be able to open its templates or submissions again, and what you have not sent cannot be sent.",
      confirmLabel: "Leave",
      destructive: true,
    },
    async () => {
      await api.post("/organization/leave", {}, nothing);
      await signOut();
    },
  );

  if (members.data?.length !== 1) return null;
  return (
    <Panel>
      <Text muted>
        Meant to join someone else’s team? Leave this organization, then sign in
        again to accept their invitation.
      </Text>
      <Banner tone="stop" message={leaving.error} />
      <Button
        kind="danger"
        label="Leave organization"
        busy={leaving.busy}
        onPress={leaving.run}
      />
    </Panel>
  );
}
