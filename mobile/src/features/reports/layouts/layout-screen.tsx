import { nothing } from "@fieldwork/core/api/common";
import { layoutRequest, type Layout } from "@fieldwork/core/api/reports";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import { Loaded } from "../../../ui/loaded";
import { Panel } from "../../../ui/panel";
import { goBack, Screen } from "../../../ui/screen";
import { useAskBeforeLeaving } from "../../../ui/unsaved";
import { useAction, useConfirmedAction } from "../../../ui/use-action";
import { FormField } from "../form-field";
import { BLANK_LAYOUT, LayoutFields, type LayoutInput } from "./layout-fields";
import { useLayouts } from "./use-layouts";

export function NewLayoutScreen(): ReactNode {
  return <LayoutForm />;
}

export function LayoutScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLayouts();
  const saved = query.data?.find((layout) => layout.id === id);
  if (saved) return <LayoutForm saved={saved} />;

  return (
    <Screen title="Layout">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="page-layout-header"
            title="This layout was deleted"
            message="Go back to see the others."
          />
        )}
      </Loaded>
    </Screen>
  );
}

function LayoutForm({ saved }: { saved?: Layout }): ReactNode {
  const { api, queries } = useSession();
  const [templateId, setTemplateId] = useState(saved?.template_id);
  const [edited, setEdited] = useState<LayoutInput>();
  const layout = edited ?? saved ?? BLANK_LAYOUT;
  const allowLeaving = useAskBeforeLeaving(edited !== undefined);

  function chooseForm(id: string): void {
    if (templateId && id !== templateId) setEdited({ ...layout, fields: [] });
    setTemplateId(id);
  }

  function leave(): void {
    allowLeaving();
    goBack();
    void queries.remoteChanged(["report_layout"]);
  }

  const saving = useAction(async () => {
    const request = layoutRequest.parse({ ...layout, template_id: templateId });
    if (saved) await api.put(`/report-layouts/${saved.id}`, request, nothing);
    else await api.post("/report-layouts", request, nothing);
    leave();
  });

  const deleting = useConfirmedAction(
    {
      title: "Delete this layout?",
      message: "Reports that were made with it stay as they are.",
      confirmLabel: "Delete",
      destructive: true,
    },
    async (id: string) => {
      await api.delete(`/report-layouts/${id}`, nothing);
      leave();
    },
  );

  return (
    <Screen
      title={saved ? "Layout" : "New layout"}
      footer={
        <Button
          label="Save layout"
          disabled={!templateId}
          busy={saving.busy}
          onPress={saving.run}
        />
      }
    >
      <Banner tone="stop" message={saving.error ?? deleting.error} />
      <Panel>
        <FormField value={templateId} onChange={chooseForm} />
        {templateId && (
          <LayoutFields
            templateId={templateId}
            layout={layout}
            onChange={setEdited}
            errors={saving.fieldErrors}
          />
        )}
      </Panel>
      {saved && (
        <Button
          kind="danger"
          icon="delete-outline"
          label="Delete layout"
          busy={deleting.busy}
          onPress={() => deleting.run(saved.id)}
        />
      )}
    </Screen>
  );
}
