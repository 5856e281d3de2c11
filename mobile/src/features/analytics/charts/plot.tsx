import { Canvas, Circle, Group, Path, Rect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../ui/text";
import { useColors } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import { AxisLabels, useCaptionSize } from "./axis-labels";
import { colorOf, placeOn, type Chart, type Mark } from "./chart";
import { curvePath, gridPath, underCurvePath, type Spot } from "./paths";
import { useWidth } from "./use-width";

/** In lines of text, so that the axis keeps room for large labels. */
const HEIGHT_LINES = 9;
const COLUMN_SHARE = 0.7;
const MAX_COLUMN_WIDTH = space.xxl;
const DOT_RADIUS = space.xs;
const AREA_OPACITY = 0.14;

type PlacedMark = Mark & { x: number; y: number };

/** Columns or a line, between two axes. */
export function Plot({ chart }: { chart: Chart }): ReactNode {
  const { kind, marks, axis, edges } = chart;
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const caption = useCaptionSize(marks.map(({ text }) => text));

  const height = HEIGHT_LINES * caption.height;
  const step = width / marks.length;
  const placed = marks.flatMap((mark, index) => {
    if (mark.value === null) return [];
    const y = (1 - placeOn(axis, mark.value)) * height;
    return { ...mark, x: (index + 0.5) * step, y };
  });
  // The columns of a histogram touch, as their ranges do.
  const columnWidth = edges
    ? step - border.thick
    : Math.min(step * COLUMN_SHARE, MAX_COLUMN_WIDTH);
  const showsValues = kind === "columns" && caption.width <= step + space.s;

  return (
    <View style={styles.plot}>
      <View
        style={[
          styles.scale,
          { height: height + caption.height, marginTop: caption.height / 2 },
        ]}
      >
        {axis.labels.map((label) => (
          <Text key={label} muted variant="caption">
            {label}
          </Text>
        ))}
      </View>
      <View onLayout={onLayout} style={styles.area}>
        <Canvas
          style={{ height: caption.height + height + DOT_RADIUS }}
          pointerEvents="none"
        >
          <Group transform={[{ translateY: caption.height }]}>
            <Path
              path={gridPath(axis.labels.length, { width, height })}
              style="stroke"
              strokeWidth={border.thin}
              color={colors.line}
            />
            {kind === "line" ? (
              <Curve marks={placed} bottom={height} color={colors.action} />
            ) : (
              placed.map((mark, index) => (
                <Rect
                  key={index}
                  x={mark.x - columnWidth / 2}
                  y={mark.y}
                  width={columnWidth}
                  // One answer in thousands still shows.
                  height={
                    mark.value ? Math.max(height - mark.y, border.thick) : 0
                  }
                  color={colorOf(mark, colors)}
                />
              ))
            )}
          </Group>
        </Canvas>
        {showsValues && <Values marks={placed} width={caption.width} />}
        <AxisLabels
          labels={edges ?? marks.map(({ label }) => label)}
          start={edges ? 0 : step / 2}
          step={step}
        />
      </View>
    </View>
  );
}

type CurveProps = { marks: PlacedMark[]; bottom: number; color: string };

function Curve({ marks, bottom, color }: CurveProps): ReactNode {
  const spots = marks.map(({ x, y }): Spot => [x, y]);
  return (
    <Group color={color}>
      <Path path={underCurvePath(spots, bottom)} opacity={AREA_OPACITY} />
      <Path path={curvePath(spots)} style="stroke" strokeWidth={border.thick} />
      {spots.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} />
      ))}
    </Group>
  );
}

/** Each column's value, above it. */
function Values({
  marks,
  width,
}: {
  marks: PlacedMark[];
  width: number;
}): ReactNode {
  return marks
    .filter(({ value }) => value !== 0)
    .map(({ text, x, y }, index) => (
      <Text
        key={index}
        variant="caption"
        style={[
          styles.value,
          { width, left: x - width / 2, top: y - border.thin },
        ]}
      >
        {text}
      </Text>
    ));
}

const styles = StyleSheet.create({
  plot: { flexDirection: "row", gap: space.s },
  scale: {
    flexDirection: "column-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  area: { flex: 1 },
  value: { position: "absolute", textAlign: "center" },
});
