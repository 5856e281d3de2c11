import { MAX_AUDIO_SECONDS } from "@fieldwork/core/limits";
import { useEffect, type ReactNode } from "react";
import type { Recording } from "../../device/capture";
import { useDevice } from "../../runtime-context";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Countdown } from "./countdown";

type Props = { title: string; recording: Recording };

/** Shows while the microphone is on. However it is closed, what was recorded is kept. */
export function RecorderSheet({ title, recording }: Props): ReactNode {
  const { lifecycle } = useDevice();
  // The microphone must never stay on out of sight.
  useEffect(() => recording.stop, [recording]);
  useEffect(
    () =>
      lifecycle.onChange((foreground) => {
        if (!foreground) recording.stop();
      }),
    [lifecycle, recording],
  );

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
