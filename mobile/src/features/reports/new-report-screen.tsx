import {
  report,
  REPORT_FORMATS,
  reportRequest,
  type ReportFilter,
  type ReportRequest,
} from "@fieldwork/core/api/reports";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemote } from "../../api/use-remote";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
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

const TITLE = "New report";

/** With `?like=`, it starts from the choices of that report. */
export function NewReportScreen(): ReactNode {
  const { like } = useLocalSearchParams<{ like?: string }>();
  return like ? <LikeAnother id={like} /> : <ReportForm />;
}

function LikeAnother({ id }: { id: string }): ReactNode {
  const query = useRemote([], `/reports/${encodeURIComponent(id)}`, report);
  if (query.data) return <ReportForm start={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function ReportForm({ start }: { start?: ReportRequest }): ReactNode {
  const { api, queries } = useSession();
  const [templateId, setTemplateId] = useState(start?.template_id);
  const [format, setFormat] = useState(start?.format ?? "pdf");
  const [filter, setFilter] = useState<ReportFilter>(start?.filter ?? {});
  const [firstLayout] = useState(
    start ? { title: start.title, fields: start.fields } : BLANK_LAYOUT,
  );
  const [layout, setLayout] = useState(firstLayout);
  const allowLeaving = useAskBeforeLeaving(layout !== firstLayout);
  const isOfMany = filter.submission_id === undefined;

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
      title={TITLE}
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
        {isOfMany && <FormField value={templateId} onChange={chooseForm} />}
        <SelectField
          label="Format"
          choices={FORMATS}
          value={format}
          onChange={setFormat}
        />
      </Panel>
      {isOfMany && (
        <>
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
        </>
      )}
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
