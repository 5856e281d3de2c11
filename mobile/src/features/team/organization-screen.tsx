import { organizationChange } from "@fieldwork/core/api/accounts";
import { nothing } from "@fieldwork/core/api/common";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { LogoPanel } from "../reports/logo-panel";
import { LeavePanel } from "./leave-panel";

export function OrganizationScreen(): ReactNode {
  const { api, credentials, organization } = useSession();
  const toast = useToast();
  const [edits, setEdits] = useState<{ name?: string; time_zone?: string }>({});
  const edited = Object.keys(edits).length > 0;
  const shown = { ...organization, ...edits };
  useAskBeforeLeaving(edited);

  const saving = useAction(async () => {
    await api.patch("/organization", organizationChange.parse(edits), nothing);
    await credentials.refresh();
    setEdits({});
    toast({ message: "Saved." });
  });

  return (
    <Screen
      title="Organization"
      footer={
        <Button
          label="Save"
          disabled={!edited}
          busy={saving.busy}
          onPress={saving.run}
        />
      }
    >
      <Banner tone="stop" message={saving.error} />
      <Panel>
        <TextField
          label="Name"
          error={saving.fieldErrors.name}
          value={shown.name}
          onChangeText={(name) => setEdits({ ...edits, name })}
        />
        <TextField
          label="Time zone"
          hint="Due dates, schedules and reports follow it."
          error={saving.fieldErrors.time_zone}
          value={shown.time_zone}
          onChangeText={(time_zone) => setEdits({ ...edits, time_zone })}
          autoCorrect={false}
        />
      </Panel>
      <LogoPanel />
      <LeavePanel />
    </Screen>
  );
}
