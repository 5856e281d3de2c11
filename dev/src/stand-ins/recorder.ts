import type { Recorder } from "@fieldwork/mobile/src/device/capture";
import { readConditions } from "../preview/conditions";
import { recordStream } from "./record-stream";

const TONE_HZ = 330;
const VOLUME = 0.1;

/** Records a quiet tone, so that no microphone is needed. */
export const recorder: Recorder = {
  requestPermission: async () => readConditions().microphone,
  async start(maxSeconds) {
    const audio = new AudioContext();
    const tone = new OscillatorNode(audio, { frequency: TONE_HZ });
    const microphone = audio.createMediaStreamDestination();
    tone.connect(new GainNode(audio, { gain: VOLUME })).connect(microphone);
    tone.start();

    const recording = recordStream(microphone.stream, "audio/mp4", maxSeconds);
    void recording.finished.then(() => audio.close());
    return recording;
  },
};
