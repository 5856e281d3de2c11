import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { OutboxCounts } from "../../store/outbox";
import { Icon, type IconName } from "../../ui/icon";
import { Text } from "../../ui/text";
import { useColors } from "../../ui/theme";
import { opacity, radius, size, space, type Tone } from "../../ui/tokens";
import { useOutboxCounts } from "./use-outbox-counts";

type Look = { label: string; icon: IconName; tone?: Tone };

function lookOf({ pending, failed }: OutboxCounts): Look {
  if (failed > 0)
    return { label: `${failed} failed`, icon: "alert", tone: "stop" };
  if (pending > 0)
    return {
      label: `${pending} pending`,
      icon: "tray-arrow-up",
      tone: "caution",
    };
  return { label: "All sent", icon: "cloud-check-outline" };
}

/** For the top bar: how much is still to be sent. It opens the Outbox. */
export function SyncBadge(): ReactNode {
  const colors = useColors();
  const counts = useOutboxCounts();
  if (!counts) return null;

  const { label, icon, tone } = lookOf(counts);
  const color = tone ? colors[tone].onBand : colors.onHolder;
  return (
    <Pressable
      role="button"
      aria-label={`Outbox: ${label}`}
      onPress={() => router.navigate("/outbox")}
      style={({ pressed }) => [
        styles.badge,
        tone && { backgroundColor: colors[tone].band },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    minHeight: size.target,
    paddingHorizontal: space.m,
    borderRadius: radius.plate,
  },
  pressed: { opacity: opacity.pressed },
});
