import { invitation, invitationRequest } from "@fieldwork/core/api/accounts";
import type { Role } from "@fieldwork/core/workflow/roles";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { RolePicker } from "./role-picker";

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api, queries } = useSession();
  const toast = useToast();
  const [email, setEmail] = useState("");
  const [roles, setRoles] = useState<Role[]>(["operator"]);

  const inviting = useAction(async () => {
    const sent = await api.post(
      "/invitations",
      invitationRequest.parse({ email, roles }),
      invitation,
    );
    await queries.remoteChanged(["invitation"]);
    toast({ message: `Invitation sent to ${sent.email}.` });
    onClose();
  });

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      unsaved={email !== ""}
      footer={
        <Button
          label="Send invitation"
          busy={inviting.busy}
          onPress={inviting.run}
        />
      }
    >
      <Banner tone="stop" message={inviting.error} />
      <TextField
        label="E-mail address"
        error={inviting.fieldErrors.email}
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RolePicker
        roles={roles}
        error={inviting.fieldErrors.roles}
        onChange={setRoles}
      />
    </Sheet>
  );
}
