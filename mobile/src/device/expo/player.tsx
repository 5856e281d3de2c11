import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from "expo-audio";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Player } from "../capture";

/** A finished player may rest a little short of the duration. */
const END_SLACK_SECONDS = 0.1;

function Video({ uri }: ComponentProps<Player["Video"]>): ReactNode {
  const player = useVideoPlayer(uri, (opened) => opened.play());
  return <VideoView player={player} style={StyleSheet.absoluteFill} />;
}

function Audio({ uri, children }: ComponentProps<Player["Audio"]>): ReactNode {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  async function play(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    const atEnd = duration > 0 && currentTime >= duration - END_SLACK_SECONDS;
    if (atEnd) await player.seekTo(0);
    player.play();
  }

  return children({
    playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    play: () => void play(),
    pause: () => player.pause(),
    seekTo: (seconds) => void player.seekTo(seconds),
  });
}

export const expoPlayer: Player = { Video, Audio };
