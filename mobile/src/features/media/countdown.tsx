import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDevice } from "../../runtime-context";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { themedStyles, useColors } from "../../ui/theme";
import { radius, space } from "../../ui/tokens";
import { clockText } from "./media-item";

const TICK_MS = 250;

/** Shows that a recording runs, from when it is first rendered, and how long is left. */
export function Countdown({ maxSeconds }: { maxSeconds: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { clock } = useDevice();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const startMs = clock.monotonicMs();
    const timer = setInterval(
      () => setSeconds(Math.floor((clock.monotonicMs() - startMs) / 1000)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <View accessible role="timer" style={styles.band}>
      <Icon name="record" color={colors.stop.onBand} />
      <Text variant="strong" style={styles.time}>
        {`${clockText(seconds)} · ${clockText(maxSeconds - seconds)} left`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    backgroundColor: colors.stop.band,
    borderRadius: radius.plate,
  },
  time: { color: colors.stop.onBand, fontVariant: ["tabular-nums"] },
}));
