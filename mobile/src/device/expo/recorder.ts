import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import type { Recorder, Recording } from "../capture";
import { namingFullDisk } from "./full-disk";
import { requestUnlessGranted } from "./permission";

const { ios, android, ...common } = RecordingPresets.HIGH_QUALITY;

/** AAC for speech. Outside its hook, the recorder takes the platform's options flat. */
const OPTIONS = {
  ...common,
  ...(Platform.OS === "ios" ? ios : android),
  numberOfChannels: 1,
  bitRate: 64_000,
};

function finishedFileOf(recorder: AudioRecorder): Promise<string> {
  return new Promise((resolve, reject) => {
    recorder.addListener("recordingStatusUpdate", (status) => {
      if (!status.isFinished) return;
      if (status.url) resolve(status.url);
      else reject(new Error(status.error ?? "The recording was cut off."));
    });
  });
}

async function release(recorder: AudioRecorder): Promise<void> {
  const { id } = recorder;
  recorder.release();
  // A good recording must not fail over what is only clearing up.
  await Promise.allSettled([
    deactivateKeepAwake(id),
    setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
  ]);
}

async function start(maxSeconds: number): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  try {
    // Recording pauses when the screen locks.
    await activateKeepAwakeAsync(recorder.id);
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: maxSeconds });
  } catch (error) {
    await release(recorder);
    throw error;
  }

  let running = true;
  let seconds = maxSeconds;
  const finished = namingFullDisk(() => finishedFileOf(recorder))
    .finally(() => {
      running = false;
      return release(recorder);
    })
    .then((uri) => ({
      uri,
      mime: "audio/mp4",
      durationMs: Math.round(seconds * 1000),
    }));

  function stop(): void {
    if (!running) return;
    running = false;
    // A stopped recorder no longer knows how long it ran.
    seconds = Math.min(recorder.currentTime, maxSeconds);
    void recorder.stop();
  }
  return { stop, finished };
}

export const expoRecorder: Recorder = {
  requestPermission: () =>
    requestUnlessGranted(
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    ),
  start: (maxSeconds) => namingFullDisk(() => start(maxSeconds)),
};
