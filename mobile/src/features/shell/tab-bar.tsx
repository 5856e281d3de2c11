import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { themedStyles, useColors } from "../../ui/theme";
import { size, space } from "../../ui/tokens";
import type { Destination } from "./destinations";

export function TabBar({
  tabs,
  current,
}: {
  tabs: Destination[];
  current: Destination;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => {
        const selected = tab === current;
        const color = selected ? colors.onHolder : colors.onHolderMuted;
        return (
          <Pressable
            key={tab.path}
            role="tab"
            aria-label={tab.label}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={tab.label}
            onPress={() => router.navigate(tab.path)}
            style={({ pressed }) => [
              styles.tab,
              selected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={tab.icon} color={color} />
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ color }}
            >
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.holder },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.primaryTarget,
    alignItems: "center",
    paddingTop: space.xs,
    paddingBottom: space.s,
    borderTopColor: "transparent",
    borderTopWidth: space.xs,
  },
  selected: { borderTopColor: colors.caution.band },
  pressed: { backgroundColor: colors.go.band },
}));
