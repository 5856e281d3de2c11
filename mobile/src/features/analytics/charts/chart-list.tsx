import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Sheet } from "../../../ui/sheet";
import { Stamp } from "../../../ui/stamp";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import { SearchableList } from "../searchable-list";
import type { Chart, Mark } from "./chart";
import { ChartPanel } from "./chart-panel";

type Props = {
  charts: Chart[];
  header?: ReactNode;
  empty: ReactElement;
  onRefresh: () => Promise<unknown>;
};

/** Each chart holds a surface of the GPU, so only those near the screen are drawn. */
export function ChartList({ charts, ...list }: Props): ReactNode {
  const [tableKey, setTableKey] = useState<string>();
  const table = charts.find(({ key }) => key === tableKey);
  return (
    <>
      <SearchableList
        {...list}
        searchLabel="Search questions"
        items={charts}
        keyOf={({ key }) => key}
        textOf={({ group = "", title }) => `${group} ${title}`}
        render={(chart) => (
          <ChartPanel
            chart={chart}
            onShowTable={() => setTableKey(chart.key)}
          />
        )}
      />
      {table && (
        <Sheet
          title={table.title}
          scroll={false}
          onClose={() => setTableKey(undefined)}
        >
          <SearchableList
            searchLabel="Search"
            header={<Text muted>{table.detail}</Text>}
            items={[...table.marks.entries()]}
            keyOf={([index]) => String(index)}
            textOf={([, mark]) => mark.label}
            render={([, mark]) => <TableRow mark={mark} />}
          />
        </Sheet>
      )}
    </>
  );
}

function TableRow({ mark }: { mark: Mark }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text>{mark.label}</Text>
        {mark.warning ? <Stamp label={mark.warning} tone="stop" /> : null}
      </View>
      <Text variant="strong">{mark.text}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: space.l,
    paddingBottom: space.s,
    borderBottomColor: colors.line,
    borderBottomWidth: border.thin,
  },
  label: { flex: 1, gap: space.xs },
}));
