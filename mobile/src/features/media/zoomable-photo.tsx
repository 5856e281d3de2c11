import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { Banner } from "../../ui/banner";
import { DARK, space } from "../../ui/tokens";

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

export function ZoomablePhoto({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactNode {
  const [state, setState] = useState<"loading" | "shown" | "failed">("loading");
  if (state === "failed") {
    return (
      <View style={styles.failure}>
        <Banner
          tone="caution"
          message="This photo did not load. Check the connection, then open it again."
        />
      </View>
    );
  }
  return (
    <Zoomable>
      {state === "loading" && (
        <ActivityIndicator
          size="large"
          color={DARK.ink}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={() => setState("shown")}
        onError={() => setState("failed")}
        style={styles.fill}
      />
    </Zoomable>
  );
}

function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function change(factor: number, dx: number, dy: number): void {
    "worklet";
    const old = view.get();
    const zoom = clamp(old.zoom * factor, 1, MAX_ZOOM);
    const overhang = (zoom - 1) / 2;
    view.set({
      zoom,
      x: clamp(old.x + dx, -overhang * width, overhang * width),
      y: clamp(old.y + dy, -overhang * height, overhang * height),
    });
  }

  const gestures = useSimultaneousGestures(
    usePinchGesture({ onUpdate: (event) => change(event.scaleChange, 0, 0) }),
    usePanGesture({
      onUpdate: (event) => change(1, event.changeX, event.changeY),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () =>
        change(view.get().zoom > 1 ? 1 / MAX_ZOOM : DOUBLE_TAP_ZOOM, 0, 0),
    }),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  // A modal is a window of its own on Android, so gestures need their own root in it.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, placed]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  failure: { padding: space.l },
});
