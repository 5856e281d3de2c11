import type { Action } from "@fieldwork/core/api/actions";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";

type Props = { action: Action; onReopen: () => void };

export function VerifyButtons({ action, onReopen }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  const { id, revision } = action;
  const verifying = useAction(async () => {
    await sendChange(session, "POST", `/actions/${id}/verify`, { revision });
    toast({ message: "Action verified." });
  });

  return (
    <>
      <Banner tone="stop" message={verifying.error} />
      <Row>
        <Button
          grow
          kind="secondary"
          label="Reopen"
          disabled={verifying.busy}
          onPress={onReopen}
        />
        <Button
          grow
          icon="check-decagram"
          label="Verify"
          busy={verifying.busy}
          onPress={verifying.run}
        />
      </Row>
    </>
  );
}
