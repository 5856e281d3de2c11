import {
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { DARK, LIGHT, type Colors } from "./tokens";

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}

/** Builds a component's styles once for each mode, and gives the hook that picks. */
export function themedStyles<Sheet extends Styles>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const light = build(LIGHT);
  const dark = build(DARK);
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}
