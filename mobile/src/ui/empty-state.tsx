import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { themedStyles, useColors } from "./theme";
import { border, radius, size, space } from "./tokens";

type Props = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
};

/** A blank tag, hanging by its eyelet. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={styles.tag}>
        <View style={styles.eyelet} />
        <Icon name={icon} size={size.largeIcon} color={colors.action} />
      </View>
      <Text role="heading" variant="title" style={styles.centred}>
        {title}
      </Text>
      <Text muted style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    alignItems: "center",
    gap: space.m,
    paddingVertical: space.xxl,
    paddingHorizontal: space.xl,
  },
  tag: {
    alignItems: "center",
    gap: space.l,
    paddingTop: space.m,
    paddingBottom: space.xl,
    paddingHorizontal: space.l,
    marginBottom: space.s,
    backgroundColor: colors.surface,
    borderColor: colors.action,
    borderWidth: border.thick,
    borderRadius: radius.stamp,
    borderTopLeftRadius: 2 * radius.tagEnd,
    borderTopRightRadius: 2 * radius.tagEnd,
    transform: [{ rotate: "-6deg" }],
  },
  eyelet: {
    width: space.m,
    height: space.m,
    backgroundColor: colors.ground,
    borderColor: colors.action,
    borderWidth: border.thick,
    borderRadius: space.m,
  },
  centred: { textAlign: "center" },
}));
