import type { Player } from "@fieldwork/mobile/src/device/capture";
import {
  useState,
  type ComponentProps,
  type ReactNode,
  type SyntheticEvent,
} from "react";
import { FILL_PARENT } from "./fill-parent";

function Video({ uri }: ComponentProps<Player["Video"]>): ReactNode {
  return (
    <video controls src={uri} style={{ ...FILL_PARENT, background: "black" }} />
  );
}

function Audio({ uri, children }: ComponentProps<Player["Audio"]>): ReactNode {
  const [element, setElement] = useState<HTMLAudioElement | null>(null);
  const [status, setStatus] = useState({
    playing: false,
    positionSeconds: 0,
    durationSeconds: 0,
  });

  function readStatus(event: SyntheticEvent<HTMLAudioElement>): void {
    const { paused, currentTime, duration } = event.currentTarget;
    setStatus({
      playing: !paused,
      positionSeconds: currentTime,
      durationSeconds: Number.isFinite(duration) ? duration : 0,
    });
  }

  return (
    <>
      <audio
        ref={setElement}
        src={uri}
        onDurationChange={readStatus}
        onTimeUpdate={readStatus}
        onPlay={readStatus}
        onPause={readStatus}
      />
      {children({
        ...status,
        play: () => void element?.play(),
        pause: () => element?.pause(),
        seekTo: (seconds) => seek(element, seconds),
      })}
    </>
  );
}

function seek(element: HTMLAudioElement | null, seconds: number): void {
  if (element) element.currentTime = seconds;
}

export const player: Player = { Video, Audio };
