import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "./row";
import { Text } from "./text";
import { useColors } from "./theme";
import { radius, space, type Tone } from "./tokens";

export type StampProps = { label: string; tone: Tone };

/** A state, in a word. */
export function Stamp({ label, tone }: StampProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.stamp, { backgroundColor: colors[tone].wash }]}>
      <Text variant="stamp" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function StampRow({ stamps }: { stamps: StampProps[] }): ReactNode {
  return (
    <Row>
      {stamps.map((stamp) => (
        <Stamp key={stamp.label} {...stamp} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignSelf: "flex-start",
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.stamp,
  },
});
