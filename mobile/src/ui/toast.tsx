import { useIsFocused } from "expo-router";
import { atom, useAtom, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { opacity, radius, size, space } from "./tokens";

const SHOWN_MS = 4_000;
const SHOWN_WITH_UNDO_MS = 8_000;

type Toast = { message: string; onUndo?: () => void };

const toastAtom = atom<Toast | null>(null);

/** Confirms what just happened. It stays when the screen changes. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

export function ToastBar(): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast || !focused) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, focused, setToast]);

  if (!toast || !focused) return null;
  return (
    <View style={styles.bar}>
      <Text variant="label" style={[styles.ink, styles.message]}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Pressable
          role="button"
          aria-label="Undo"
          onPress={() => {
            setToast(null);
            toast.onUndo?.();
          }}
          style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
        >
          <Text variant="stamp" style={styles.ink}>
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: space.l,
    right: space.l,
    bottom: space.m,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.ink,
    borderRadius: radius.plate,
  },
  ink: { color: colors.surface },
  message: { flex: 1, paddingHorizontal: space.l, paddingVertical: space.m },
  undo: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: space.l,
  },
  pressed: { opacity: opacity.pressed },
}));
