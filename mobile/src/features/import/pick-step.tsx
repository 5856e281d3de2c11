import { bytesText } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import type { PickedDocument } from "../../device/storage";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Screen } from "../../ui/screen";
import { Tag } from "../../ui/tag";
import type { Action } from "../../ui/use-action";

type Props = { pick: Action<[]>; sending: PickedDocument | undefined };

export function PickStep({ pick, sending }: Props): ReactNode {
  return (
    <Screen
      title="Import a form"
      footer={
        <>
          <Banner tone="stop" message={pick.error} />
          <Banner
            tone="info"
            icon="upload"
            message={
              sending && `Reading ${sending.name} (${bytesText(sending.size)})…`
            }
          />
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            busy={pick.busy}
            onPress={pick.run}
          />
        </>
      }
    >
      <EmptyState
        icon="file-table-outline"
        title="Bring your own form"
        message="You get a draft, and a list of what became of each row. Nothing is published yet."
      />
      <Tag
        icon="format-list-checks"
        tone="neutral"
        title="A checklist in Excel or CSV"
        details={["Items become checks, and tick columns their options."]}
      />
      <Tag
        icon="function-variant"
        tone="neutral"
        title="An XLSForm"
        details={["From ODK, Kobo or SurveyCTO, with its choices and logic."]}
      />
    </Screen>
  );
}
