import { nothing } from "@fieldwork/core/api/common";
import {
  report as reportSchema,
  type Report,
} from "@fieldwork/core/api/reports";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { useRemote } from "../../api/use-remote";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { Fact, Panel } from "../../ui/panel";
import { Row } from "../../ui/row";
import { goBack, Screen } from "../../ui/screen";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { fieldsText } from "./layouts/field-choice";
import { MailSheet } from "./mail-sheet";
import { LINKS_NOTICE } from "./report-look";
import { ReportTag } from "./report-tag";
import { shareReport } from "./share-report";

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRemote(
    ["report"],
    `/reports/${encodeURIComponent(id)}`,
    reportSchema,
  );
  const { data } = query;

  return (
    <Screen
      title="Report"
      onRefresh={query.refetch}
      footer={
        (data?.state === "ready" && <SendButtons report={data} />) ||
        (data?.state === "failed" && (
          <Button
            label="Adjust and try again"
            onPress={() => router.replace(`/reports/new?like=${id}`)}
          />
        ))
      }
    >
      <Loaded query={query}>
        {(report) => (
          <>
            <ReportTag report={report} />
            <Banner tone="stop" message={report.failure ?? undefined} />
            {report.state === "pending" && (
              <Banner
                tone="info"
                message="You can leave this screen. The report will be under Reports."
              />
            )}
            <Panel>
              <Fact label="Form" value={report.template_name} />
              <Fact label="Fields" value={fieldsText(report.fields)} />
              <Fact label="Author" value={report.author_name} />
            </Panel>
            {report.state === "ready" && (
              <Banner tone="info" icon="link-variant" message={LINKS_NOTICE} />
            )}
            <DeleteButton report={report} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function SendButtons({ report }: { report: Report }): ReactNode {
  const session = useSession();
  const [mailing, setMailing] = useState(false);
  const sharing = useAction(() => shareReport(session, report.id));
  return (
    <>
      <Banner tone="stop" message={sharing.error} />
      <Row>
        <Button
          grow
          kind="secondary"
          icon="email-outline"
          label="E-mail"
          onPress={() => setMailing(true)}
        />
        <Button
          grow
          icon="share-variant"
          label="Share"
          busy={sharing.busy}
          onPress={sharing.run}
        />
      </Row>
      {mailing && (
        <MailSheet report={report} onClose={() => setMailing(false)} />
      )}
    </>
  );
}

function DeleteButton({ report }: { report: Report }): ReactNode {
  const { api, queries } = useSession();
  const deleting = useConfirmedAction(
    {
      title: "Delete this report?",
      message:
        "Copies that were sent stay with their readers, but the links in them stop working.",
      confirmLabel: "Delete",
      destructive: true,
    },
    async () => {
      await api.delete(`/reports/${report.id}`, nothing);
      goBack();
      await queries.remoteChanged(["report"]);
    },
  );
  return (
    <>
      <Banner tone="stop" message={deleting.error} />
      <Button
        kind="danger"
        icon="delete-outline"
        label="Delete report"
        busy={deleting.busy}
        onPress={deleting.run}
      />
    </>
  );
}
