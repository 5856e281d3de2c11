import type { ReactNode } from "react";
import { View } from "react-native";
import type { AudioPlayback } from "../../device/capture";
import { useDevice } from "../../runtime-context";
import { IconButton } from "../../ui/icon-button";
import { ProgressBar } from "../../ui/progress-bar";
import { Text } from "../../ui/text";
import { themedStyles } from "../../ui/theme";
import { border, radius, size, space } from "../../ui/tokens";
import { clockText } from "./media-item";

type Props = {
  /** Such as "recording 2". */
  name: string;
  uri: string | undefined;
  onRemove?: () => void;
};

export function AudioRow({ name, uri, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { Audio } = useDevice().player;
  return (
    <View style={styles.row}>
      {uri ? (
        <Audio uri={uri}>
          {(playback) => <Controls name={name} playback={playback} />}
        </Audio>
      ) : (
        <Text variant="detail" muted style={styles.missing}>
          Not received yet
        </Text>
      )}
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

function Controls({
  name,
  playback,
}: {
  name: string;
  playback: AudioPlayback;
}): ReactNode {
  const styles = useStyles();
  const { playing, positionSeconds, durationSeconds } = playback;
  const fraction =
    durationSeconds > 0 ? Math.min(1, positionSeconds / durationSeconds) : 0;

  function play(): void {
    // A player that reached the end stays there, a little short of the duration.
    if (Math.round(durationSeconds - positionSeconds) <= 0) playback.seekTo(0);
    playback.play();
  }

  return (
    <>
      <IconButton
        icon={playing ? "pause" : "play"}
        label={`${playing ? "Pause" : "Play"} ${name}`}
        onPress={playing ? playback.pause : play}
      />
      <View style={styles.track}>
        <ProgressBar label={`Position in ${name}`} fraction={fraction} />
      </View>
      <Text variant="detail" muted style={styles.time}>
        {clockText(playing ? positionSeconds : durationSeconds)}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    width: "100%",
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  track: { flex: 1 },
  time: { paddingHorizontal: space.m, fontVariant: ["tabular-nums"] },
  missing: { flex: 1, padding: space.m },
}));
