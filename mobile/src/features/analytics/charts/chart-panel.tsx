import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../ui/button";
import { IconButton } from "../../../ui/icon-button";
import { Fact, Panel } from "../../../ui/panel";
import { Row } from "../../../ui/row";
import { Stamp } from "../../../ui/stamp";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { space } from "../../../ui/tokens";
import { BarChart } from "./bar-chart";
import { MAX_BARS, type Chart, type Mark } from "./chart";
import { Plot } from "./plot";

type Props = { chart: Chart; onShowTable: () => void };

export function ChartPanel({ chart, onShowTable }: Props): ReactNode {
  const styles = useStyles();
  const { kind, group, title, detail, stamps = [], facts, marks, axis } = chart;
  const drawn = kind === "bars" ? marks.slice(0, MAX_BARS) : marks;
  const hasMarks = marks.length > 0;

  return (
    <Panel>
      <View style={styles.header}>
        <View style={styles.words}>
          {group ? (
            <Text variant="stamp" muted numberOfLines={1}>
              {group}
            </Text>
          ) : null}
          <Text role="heading" variant="strong" numberOfLines={4}>
            {title}
          </Text>
          <Row>
            <Text variant="detail" muted>
              {detail}
            </Text>
            {stamps.map((stamp) => (
              <Stamp key={stamp.label} {...stamp} />
            ))}
          </Row>
        </View>
        {hasMarks && (
          <View style={styles.corner}>
            <IconButton
              muted
              icon="table"
              label={`Show as a table: ${title}`}
              onPress={onShowTable}
            />
          </View>
        )}
      </View>

      {facts && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </View>
      )}

      {hasMarks && (
        <View
          accessible
          role="img"
          aria-label={drawn.map(spoken).join("; ")}
          style={styles.drawing}
        >
          {kind === "bars" ? (
            <BarChart marks={drawn} axis={axis} />
          ) : (
            <Plot chart={chart} />
          )}
        </View>
      )}

      {drawn.length < marks.length && (
        <Button
          kind="secondary"
          label={`Show all ${marks.length}`}
          onPress={onShowTable}
        />
      )}
    </Panel>
  );
}

function spoken({ label, text, warning }: Mark): string {
  return warning ? `${label}: ${text}, ${warning}` : `${label}: ${text}`;
}

const useStyles = themedStyles(() => ({
  header: { flexDirection: "row" },
  words: { flex: 1, gap: space.xs },
  corner: { marginTop: -space.m, marginRight: -space.m },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl },
  // Skia does not mirror a drawing, so its labels must not be mirrored either.
  drawing: { direction: "ltr", marginRight: space.s },
}));
