import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useColors } from "./theme";
import { size as sizes } from "./tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; color?: string; size?: number };

/** Decoration: a screen reader skips it, so say its meaning in words as well. */
export function Icon({ name, color, size = sizes.icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.muted}
    />
  );
}
