import type { Analytics } from "@fieldwork/core/api/analytics";
import { useMemo, type ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { EmptyState } from "../../ui/empty-state";
import { chartFormat } from "./charts/chart-format";
import { ChartList } from "./charts/chart-list";
import { questionChart } from "./question-charts";

type Props = { figures: Analytics; onRefresh: () => Promise<unknown> };

export function Questions({
  figures: { fields },
  onRefresh,
}: Props): ReactNode {
  const format = chartFormat(useDevice().locale.tag);
  const charts = useMemo(
    () => fields.map((field) => questionChart(field, format)),
    [fields, format],
  );
  return (
    <ChartList
      charts={charts}
      onRefresh={onRefresh}
      empty={
        <EmptyState
          icon="chart-bar"
          title="No questions to chart"
          message="Choices, checks and numbers are charted, and this form has none. Read its answers in Submissions."
        />
      }
    />
  );
}
