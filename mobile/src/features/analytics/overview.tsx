import type { Analytics } from "@fieldwork/core/api/analytics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDevice } from "../../runtime-context";
import { EmptyState } from "../../ui/empty-state";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";
import { themedStyles } from "../../ui/theme";
import { border, radius, space } from "../../ui/tokens";
import { chartFormat } from "./charts/chart-format";
import { ChartList } from "./charts/chart-list";
import { headlinesOf, type Headline } from "./headlines";
import { overviewCharts } from "./overview-charts";

type Props = { figures: Analytics; onRefresh: () => Promise<unknown> };

export function Overview({ figures, onRefresh }: Props): ReactNode {
  const format = chartFormat(useDevice().locale.tag);
  return (
    <ChartList
      header={<Headlines headlines={headlinesOf(figures, format)} />}
      charts={overviewCharts(figures, format)}
      onRefresh={onRefresh}
      empty={
        <EmptyState
          icon="chart-bar"
          title="No submissions to chart"
          message="Charts appear as soon as this form is sent. If a filter is set, remove it or widen the dates."
        />
      }
    />
  );
}

function Headlines({ headlines }: { headlines: Headline[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plates}>
      {headlines.map(({ label, value, warning }) => (
        <View key={label} accessible style={styles.plate}>
          <Text variant="detail" muted>
            {label}
          </Text>
          <Row>
            <Text variant="display">{value}</Text>
            {warning ? (
              <Text variant="caption" tone="stop">
                {warning}
              </Text>
            ) : null}
          </Row>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plates: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  plate: {
    flexGrow: 1,
    padding: space.m,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
}));
