import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { PublicSans_800ExtraBold } from "@expo-google-fonts/public-sans/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { font } from "./tokens";

/** True once loading is over. If it failed, text shows in the system's typeface. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [font.regular]: PublicSans_400Regular,
    [font.semiBold]: PublicSans_600SemiBold,
    [font.extraBold]: PublicSans_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
