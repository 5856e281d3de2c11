import {
  report,
  REPORT_FORMATS,
  reportRequest,
  type ReportFormat,
} from "@fieldwork/core/api/reports";
import type { SubmissionFilter } from "@fieldwork/core/api/submissions";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Heading, Panel } from "../../ui/panel";
import { Screen } from "../../ui/screen";
import { SelectField } from "../../ui/select-field";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { useAction } from "../../ui/use-action";
import { FilterFields } from "../submissions/filter/filter-fields";
import { FormField } from "./form-field";
import { BLANK_LAYOUT, LayoutFields } from "./layouts/layout-fields";
import { SavedLayoutField } from "./layouts/saved-layout-field";
import { FORMAT_LOOKS } from "./report-look";

const FORMATS = REPORT_FORMATS.map((value) => ({
  value,
  ...FORMAT_LOOKS[value],
}));

export function NewReportScreen(): ReactNode {
  const { api, queries } = useSession();
  const [templateId, setTemplateId] = useState<string>();
  const [format, setFormat] = useState<ReportFormat>("pdf");
  const [filter, setFilter] = useState<SubmissionFilter>({});
  const [layout, setLayout] = useState(BLANK_LAYOUT);
  const allowLeaving = useAskBeforeLeaving(layout !== BLANK_LAYOUT);

  function chooseForm(id: string): void {
    if (templateId && id !== templateId) setLayout({ ...layout, fields: [] });
    setTemplateId(id);
  }

  const making = useAction(async () => {
    const request = reportRequest.parse({
      ...layout,
      template_id: templateId,
      filter,
      format,
    });
    const { id } = await api.post("/reports", request, report);
    void queries.remoteChanged(["report"]);
    allowLeaving();
    router.replace(`/reports/${id}`);
  });

  return (
    <Screen
      title="New report"
      footer={
        <>
          <Banner tone="stop" message={making.error} />
          <Button
            label="Make report"
            disabled={!templateId}
            busy={making.busy}
            onPress={making.run}
          />
        </>
      }
    >
      <Panel>
        <FormField value={templateId} onChange={chooseForm} />
        <SelectField
          label="Format"
          choices={FORMATS}
          value={format}
          onChange={setFormat}
        />
      </Panel>
      <Heading>Which submissions</Heading>
      <Panel>
        <FilterFields
          filter={filter}
          onChange={setFilter}
          parts={["from", "to"]}
        />
        <FilterFields
          filter={filter}
          onChange={setFilter}
          parts={["site_id", "author_id", "state"]}
        />
      </Panel>
      {templateId && (
        <>
          <Heading>Layout</Heading>
          <Panel>
            <SavedLayoutField
              templateId={templateId}
              layout={layout}
              onChange={setLayout}
            />
            <LayoutFields
              templateId={templateId}
              layout={layout}
              onChange={setLayout}
              titlePlaceholder="The form's name"
              errors={making.fieldErrors}
            />
          </Panel>
        </>
      )}
    </Screen>
  );
}
