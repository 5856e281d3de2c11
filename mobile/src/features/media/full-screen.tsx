import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { DARK, space } from "../../ui/tokens";

type Props = {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** Covers the screen while it is rendered. It is dark in both modes, so that a picture stands out. */
export function FullScreen({
  title,
  onClose,
  actions,
  footer,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.screen, safeArea]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" onHolder onPress={onClose} />
          <Text
            role="heading"
            variant="strong"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        <View style={styles.stage}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK.ground },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.s,
  },
  title: { flex: 1, color: DARK.ink },
  stage: { flex: 1, overflow: "hidden" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.m,
    padding: space.l,
  },
});
