import { router } from "expo-router";
import { createContext, use, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { usePullToRefresh } from "./pull-to-refresh";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { ToastBar } from "./toast";
import { border, size, space } from "./tokens";

/** Where a screen stands. The default is one that was pushed over the tabs. */
export const Placement = createContext({ hasBack: true, aboveTabBar: false });

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

type Props = {
  title: string;
  subtitle?: string;
  /** For a screen with levels of its own. The default leaves the screen. */
  onBack?: () => void;
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  /** Stays under the top bar while the content scrolls. */
  pinned?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Turn this off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function Screen({
  title,
  subtitle,
  onBack = goBack,
  actions,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasBack, aboveTabBar } = use(Placement);
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const sides = { marginLeft: insets.left, marginRight: insets.right };

  return (
    <View style={styles.screen}>
      <View style={[styles.holder, { paddingTop: insets.top }]}>
        <View style={[styles.bar, sides]}>
          {hasBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              onHolder
              onPress={onBack}
            />
          )}
          <View style={[styles.titles, !hasBack && styles.indented]}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={pinned ? 1 : 2}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="detail"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>

      <View
        style={[styles.body, sides, !footer && { marginBottom: bottomInset }]}
      >
        <View style={[styles.body, styles.column]}>
          {pinned}
          {scroll ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={footerHeight + space.xxl}
              keyboardShouldPersistTaps="handled"
              // The iPhone's number pads have no key that closes them.
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
          <ToastBar />
        </View>
      </View>

      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={[styles.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  holder: { backgroundColor: colors.holder },
  bar: {
    minHeight: size.target + space.l,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.s,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: space.s },
  title: { color: colors.onHolder },
  subtitle: { color: colors.onHolderMuted },
  body: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: size.maxContentWidth,
    alignSelf: "center",
  },
  content: { padding: space.l, gap: space.m },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: border.thin,
  },
  footerContent: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
}));
