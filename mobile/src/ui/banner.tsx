import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useColors } from "./theme";
import { border, radius, space, type Tone } from "./tokens";

const ICONS: Record<Tone, IconName> = {
  go: "check-circle",
  caution: "alert",
  stop: "alert-octagon",
  info: "information",
  neutral: "information-outline",
};

type Props = {
  tone: Tone;
  /** With no message, there is no banner. */
  message: string | undefined;
  icon?: IconName;
  children?: ReactNode;
};

export function Banner({ tone, message, icon, children }: Props): ReactNode {
  const { wash, ink, band } = useColors()[tone];
  if (!message) return null;

  return (
    <View style={[styles.banner, { backgroundColor: wash, borderColor: band }]}>
      <Icon name={icon ?? ICONS[tone]} color={ink} />
      <View style={styles.words}>
        <Text role="alert" aria-live="polite" variant="label" tone={tone}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.m,
    padding: space.m,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  words: { flex: 1, justifyContent: "center", gap: space.s },
});
