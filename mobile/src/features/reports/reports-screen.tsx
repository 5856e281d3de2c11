import { report as reportSchema } from "@fieldwork/core/api/reports";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useRemotePages } from "../../api/use-remote";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { LINKS_NOTICE } from "./report-look";
import { ReportTag } from "./report-tag";

export function ReportsScreen(): ReactNode {
  const pages = useRemotePages(["report"], "/reports", reportSchema);
  return (
    <Screen
      title="Reports"
      scroll={false}
      footer={
        <Button
          label="New report"
          icon="plus"
          onPress={() => router.navigate("/reports/new")}
        />
      }
    >
      <Loaded query={pages}>
        {(reports) => (
          <List
            items={reports}
            keyOf={({ id }) => id}
            render={(report) => (
              <ReportTag
                report={report}
                onPress={() => router.navigate(`/reports/${report.id}`)}
              />
            )}
            empty={
              <EmptyState
                icon="file-chart-outline"
                title="No reports yet"
                message="Turn a form's submissions into a document or a spreadsheet, to share or e-mail."
              />
            }
            footer={
              reports.length > 0 ? (
                <Text variant="detail" muted>
                  {LINKS_NOTICE}
                </Text>
              ) : undefined
            }
            onRefresh={pages.refetch}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
