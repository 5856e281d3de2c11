import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "./theme";
import { radius, space } from "./tokens";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: space.s,
    overflow: "hidden",
    backgroundColor: colors.line,
    borderRadius: radius.stamp,
  },
  done: { height: "100%", backgroundColor: colors.action },
}));
