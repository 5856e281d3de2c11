import {
  memberChange,
  type Colleague,
  type MemberChange,
} from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useAction } from "../../ui/use-action";
import { RolePicker } from "./role-picker";

type Props = { member: Colleague; onClose: () => void };

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { api, device, queries } = useSession();
  const [roles, setRoles] = useState(member.roles);

  const saving = useAction(async (change: MemberChange) => {
    await api.patch(
      `/members/${member.id}`,
      memberChange.parse(change),
      nothing,
    );
    await queries.remoteChanged(["member", "invitation"]);
    onClose();
  });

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
      footer={
        <>
          <Banner tone="stop" message={saving.error} />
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
