import { MAX_AUDIO_SECONDS } from "@fieldwork/core/limits";
import { useEffect, type ReactNode } from "react";
import type { Recording } from "../../device/capture";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Countdown } from "./countdown";
import { useStopInBackground } from "./use-stop-in-background";

type Props = { title: string; recording: Recording };

/** Shows while the microphone is on. However it is closed, what was recorded is kept. */
export function RecorderSheet({ title, recording }: Props): ReactNode {
  // The microphone must never stay on out of sight.
  useEffect(() => recording.stop, [recording]);
  useStopInBackground(recording.stop);

  return (
    <Sheet
      title={title}
      onClose={recording.stop}
      footer={
        <Button icon="stop" label="Stop recording" onPress={recording.stop} />
      }
    >
      <Countdown maxSeconds={MAX_AUDIO_SECONDS} />
    </Sheet>
  );
}
