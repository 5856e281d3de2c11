import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./text";
import { space } from "./tokens";

/** The start of a supervisor's comment, for a tag. */
export function ReturnComment({
  comment,
}: {
  comment: string | null;
}): ReactNode {
  if (!comment) return null;
  return (
    <Text variant="label" tone="stop" numberOfLines={3} style={styles.comment}>
      {comment}
    </Text>
  );
}

const styles = StyleSheet.create({ comment: { marginTop: space.xs } });
