import { Camera as CameraPermissions, CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CapturedClip, ViewfinderProps } from "../capture";
import { namingFullDisk } from "./full-disk";
import { requestUnlessGranted } from "./permission";

/** About 30 MB a minute at 720p, which a weak link can still carry. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

async function record(
  camera: CameraView,
  maxSeconds: number,
): Promise<CapturedClip | "cancelled"> {
  const startedMs = performance.now();
  // H.264 plays on every phone, and iOS heeds the bit rate only if a codec is named.
  const video = await camera.recordAsync({
    maxDuration: maxSeconds,
    codec: "avc1",
  });
  if (!video) return "cancelled";
  return {
    uri: video.uri,
    mime: video.uri.endsWith(".mov") ? "video/quicktime" : "video/mp4",
    durationMs: Math.round(
      Math.min(performance.now() - startedMs, maxSeconds * 1000),
    ),
  };
}

/** Holds the camera for as long as it is rendered. */
function Viewfinder({
  ref,
  mode,
  facing,
  torch,
  onReady,
  onFailure,
}: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => {
    function camera(): CameraView {
      if (!view.current) throw new Error("The camera is closed.");
      return view.current;
    }
    return {
      takePhoto: () => namingFullDisk(() => camera().takePictureAsync()),
      async recordVideo(maxSeconds) {
        try {
          return await namingFullDisk(() => record(camera(), maxSeconds));
        } catch (error) {
          // iOS rejects a recording whose viewfinder has gone.
          if (!view.current) return "cancelled";
          throw error;
        }
      },
      stopVideo: () => view.current?.stopRecording(),
    };
  }, []);

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode={mode === "photo" ? "picture" : "video"}
      facing={facing}
      enableTorch={torch}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onFailure(message)}
    />
  );
}

export const expoCamera: Camera = {
  requestPermission: () =>
    requestUnlessGranted(
      CameraPermissions.getCameraPermissionsAsync,
      CameraPermissions.requestCameraPermissionsAsync,
    ),
  Viewfinder,
};
