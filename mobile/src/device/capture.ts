import type { ComponentType, Ref } from "react";
import type { Permission } from "./system";

/** Captured files lie in the cache until `Files.keep` moves them. */
export type CapturedPhoto = { uri: string; width: number; height: number };
export type CapturedClip = { uri: string; mime: string; durationMs: number };

export type CameraControls = {
  takePhoto: () => Promise<CapturedPhoto>;
  /** Settles after `stopVideo`, or at the limit. */
  recordVideo: (maxSeconds: number) => Promise<CapturedClip | "cancelled">;
  stopVideo: () => void;
};

export type ViewfinderProps = {
  ref: Ref<CameraControls>;
  mode: "photo" | "video";
  facing: "back" | "front";
  torch: boolean;
  onReady: () => void;
  onFailure: (message: string) => void;
};

export type Camera = {
  requestPermission: () => Promise<Permission>;
  /** The live picture alone. It fills its parent and has no buttons. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

/** The system's own picker, which needs no permission. */
export type Gallery = {
  pickPhotos: (limit: number) => Promise<CapturedPhoto[] | "cancelled">;
  pickVideos: (limit: number) => Promise<CapturedClip[] | "cancelled">;
};

export type Size = { width: number; height: number };

export type Photos = {
  /** Replaces a captured photo with an upright JPEG, of the size that `fit` gives. */
  toJpeg: (uri: string, fit: (upright: Size) => Size) => Promise<CapturedPhoto>;
};

export type Recording = {
  stop: () => void;
  /** Settles after `stop`, or at the limit. */
  finished: Promise<CapturedClip>;
};

export type Recorder = {
  /** For the microphone, which a video needs too. */
  requestPermission: () => Promise<Permission>;
  start: (maxSeconds: number) => Promise<Recording>;
};

export type AudioPlayback = {
  playing: boolean;
  positionSeconds: number;
  durationSeconds: number;
  play: () => void;
  pause: () => void;
  seekTo: (seconds: number) => void;
};

export type Player = {
  /** Fills its parent, with the system's own controls. */
  Video: ComponentType<{ uri: string }>;
  /** Draws nothing itself: `children` draws the controls. */
  Audio: ComponentType<{
    uri: string;
    children: (playback: AudioPlayback) => React.ReactNode;
  }>;
};
