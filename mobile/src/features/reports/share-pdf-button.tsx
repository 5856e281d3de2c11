import { report } from "@fieldwork/core/api/reports";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useAction } from "../../ui/use-action";
import { shareReport } from "./share-report";

type Props = { submission: { id: string; template_id: string } };

/** For a supervisor: makes a report of this one submission, and shares it. */
export function SharePdfButton({
  submission: { id, template_id },
}: Props): ReactNode {
  const session = useSession();
  const navigation = useNavigation();

  const sharing = useAction(async () => {
    const request = {
      template_id,
      filter: { submission_id: id },
      format: "pdf",
    };
    const asked = await session.api.post("/reports", request, report);
    await shareReport(session, asked.id, () => navigation.isFocused());
  });

  if (!hasRole(session.member, "supervisor")) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="share-variant"
        label="Share as PDF"
        busy={sharing.busy}
        onPress={sharing.run}
      />
      <Banner tone="stop" message={sharing.error} />
    </>
  );
}
