import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, which is 0 until it is laid out, and the view's `onLayout`. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
