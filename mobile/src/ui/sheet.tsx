import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../runtime-context";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { border, radius, size, space } from "./tokens";
import { DISCARD_CHANGES } from "./unsaved";

type Props = {
  title: string;
  onClose: () => void;
  /** While this is set, closing the sheet asks first. */
  unsaved?: boolean;
  footer?: ReactNode;
  /** Turn this off when the content is a list. The sheet then takes the full height. */
  scroll?: boolean;
  children: ReactNode;
};

/**
 * Rises over the screen for as long as it is rendered. iOS takes one change of
 * modals at a time: render a second sheet inside the first, and never close
 * both, or swap one for another, in the same render.
 */
export function Sheet({
  title,
  onClose,
  unsaved,
  footer,
  scroll = true,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dialogs } = useDevice();

  function close(): void {
    if (!unsaved) return onClose();
    void dialogs
      .confirm(DISCARD_CHANGES)
      .then((discard) => discard && onClose());
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          onPress={close}
          style={[
            { minHeight: insets.top + size.target },
            scroll && styles.fill,
          ]}
        />
        <View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            !scroll && styles.fill,
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={3}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={close} />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.maxContentWidth,
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.tagEnd,
    borderTopRightRadius: radius.tagEnd,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.s,
    paddingLeft: space.l,
    borderBottomColor: colors.line,
    borderBottomWidth: border.thin,
  },
  content: { padding: space.l, gap: space.l },
  footer: { padding: space.l, paddingTop: space.s, gap: space.s },
}));
