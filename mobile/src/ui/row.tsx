import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "./tokens";

/** Side by side, wrapping when the text is large or the phone is narrow. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.s,
  },
});
