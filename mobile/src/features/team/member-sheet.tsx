import {
  memberChange,
  type Colleague,
  type MemberChange,
} from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import { ROLES } from "@fieldwork/core/workflow/roles";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useToast } from "../../ui/toast";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { RolePicker } from "./role-picker";

type Props = { member: Colleague; onClose: () => void };

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { api, device, queries } = useSession();
  const [roles, setRoles] = useState(member.roles);
  const toast = useToast();
  const edited = ROLES.some(
    (role) => roles.includes(role) !== member.roles.includes(role),
  );

  const saving = useAction(async (change: MemberChange) => {
    await api.patch(
      `/members/${member.id}`,
      memberChange.parse(change),
      nothing,
    );
    await queries.remoteChanged(["member", "invitation"]);
    onClose();
  });

  const signingOut = useConfirmedAction(
    {
      title: `Sign ${member.display_name} out of every phone?`,
      message:
        "Use this for a lost phone. It takes up to 15 minutes, and they can sign in again with a new code. Unsent work stays on the phone.",
      confirmLabel: "Sign out",
      destructive: true,
    },
    async () => {
      await api.post(`/members/${member.id}/sign-out`, {}, nothing);
      toast({ message: "They will be signed out within 15 minutes." });
      onClose();
    },
  );

  async function deactivate(): Promise<void> {
    const confirmed = await device.dialogs.confirm({
      title: `Deactivate ${member.display_name}?`,
      message:
        "They are signed out at once. What they have sent stays. What they have not sent waits on their phone until you reactivate them.",
      confirmLabel: "Deactivate",
      destructive: true,
    });
    if (confirmed) saving.run({ active: false });
  }

  return (
    <Sheet
      title={member.display_name}
      onClose={onClose}
      unsaved={edited}
      footer={
        <>
          <Banner tone="stop" message={saving.error ?? signingOut.error} />
          <Button
            label="Save roles"
            busy={saving.busy}
            onPress={() => saving.run({ roles })}
          />
        </>
      }
    >
      <Text muted selectable>
        {member.email}
      </Text>
      <RolePicker
        roles={roles}
        error={saving.fieldErrors.roles}
        onChange={setRoles}
      />
      <Button
        kind="secondary"
        label="Sign out of every phone"
        busy={signingOut.busy}
        onPress={signingOut.run}
      />
      {member.active ? (
        <Button
          kind="danger"
          label="Deactivate"
          onPress={() => void deactivate()}
        />
      ) : (
        <Button
          kind="secondary"
          label="Reactivate"
          onPress={() => saving.run({ active: true })}
        />
      )}
    </Sheet>
  );
}
