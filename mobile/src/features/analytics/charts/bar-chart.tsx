import { Canvas, Group, Path, RoundedRect } from "@shopify/react-native-skia";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../ui/icon";
import { Text } from "../../../ui/text";
import { useColors } from "../../../ui/theme";
import { border, radius, size, space } from "../../../ui/tokens";
import { AxisLabels } from "./axis-labels";
import { colorOf, placeOn, type Axis, type Mark } from "./chart";
import { rulerPath } from "./paths";
import { useWidth } from "./use-width";

const BAR_HEIGHT = space.m;
const ROW_GAP = space.m;
const RULER_HEIGHT = space.xs;

/** Each bar lies under its label, which so has the whole width and can wrap. */
export function BarChart({
  marks,
  axis,
}: {
  marks: Mark[];
  axis: Axis;
}): ReactNode {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const [heights, setHeights] = useState<Record<number, number>>({});

  function bottomOf(row: number): number {
    return row < 0 ? 0 : bottomOf(row - 1) + (heights[row] ?? 0);
  }

  function lengthOf({ value }: Mark): number {
    // One answer in thousands still shows.
    return value ? Math.max(placeOn(axis, value) * width, border.thick) : 0;
  }

  return (
    <View onLayout={onLayout}>
      <Canvas style={StyleSheet.absoluteFill} pointerEvents="none">
        {marks.map((mark, row) => {
          const y = bottomOf(row) - ROW_GAP - BAR_HEIGHT;
          const bar = { x: 0, y, height: BAR_HEIGHT, r: radius.stamp };
          return (
            <Group key={row}>
              <RoundedRect {...bar} width={width} color={colors.neutral.wash} />
              <RoundedRect
                {...bar}
                width={lengthOf(mark)}
                color={colorOf(mark, colors)}
              />
            </Group>
          );
        })}
        <Path
          path={rulerPath(axis.labels.length, { width, height: RULER_HEIGHT })}
          transform={[
            { translateY: bottomOf(marks.length - 1) - RULER_HEIGHT },
          ]}
          style="stroke"
          strokeWidth={border.thin}
          color={colors.outline}
        />
      </Canvas>
      {marks.map((mark, row) => (
        <View
          key={row}
          style={styles.row}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights((known) => ({ ...known, [row]: layout.height }))
          }
        >
          {mark.warning ? (
            <Icon name="alert" size={size.smallIcon} color={colors.stop.ink} />
          ) : null}
          <Text variant="detail" numberOfLines={3} style={styles.label}>
            {mark.label}
          </Text>
          <Text variant="label">{mark.text}</Text>
        </View>
      ))}
      <AxisLabels
        labels={axis.labels}
        start={0}
        step={width / (axis.labels.length - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: space.s,
    paddingBottom: space.xs + BAR_HEIGHT + ROW_GAP,
  },
  label: { flex: 1 },
});
