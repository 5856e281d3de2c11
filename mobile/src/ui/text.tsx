import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { useColors } from "./theme";
import { typography, type Tone } from "./tokens";

type Props = TextProps & {
  variant?: keyof typeof typography;
  muted?: boolean;
  tone?: Tone;
};

export function Text({
  variant = "body",
  muted,
  tone,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const plain = muted ? colors.muted : colors.ink;
  const color = tone ? colors[tone].ink : plain;
  return (
    <NativeText {...props} style={[typography[variant], { color }, style]} />
  );
}
