import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "../../../ui/text";
import { space, typography } from "../../../ui/tokens";

/** A little more than a digit's width, as a share of the font size. */
const CHARACTER_WIDTH = 0.68;

/** The room that the longest of these captions needs, at the phone's text size. */
export function useCaptionSize(texts: string[]): {
  width: number;
  height: number;
} {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typography.caption;
  const characters = Math.max(1, ...texts.map((text) => text.length));
  return {
    width: characters * CHARACTER_WIDTH * fontSize * fontScale + space.s,
    height: lineHeight * fontScale,
  };
}

type Props = {
  labels: string[];
  /** Where the first label belongs, and how far apart they are. */
  start: number;
  step: number;
};

/** Labels along a horizontal axis: every one, or every second or third, as they fit. */
export function AxisLabels({ labels, start, step }: Props): ReactNode {
  const { width, height } = useCaptionSize(labels);
  const every = Math.ceil(width / step);
  return (
    <View style={[styles.axis, { height }]}>
      {labels.map(
        (label, index) =>
          index % every === 0 && (
            <Text
              key={index}
              muted
              variant="caption"
              numberOfLines={1}
              style={[
                styles.label,
                { width, left: start + index * step - width / 2 },
              ]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: space.xs },
  label: { position: "absolute", textAlign: "center" },
});
