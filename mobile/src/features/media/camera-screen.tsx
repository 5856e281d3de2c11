import { MAX_VIDEO_SECONDS } from "@fieldwork/core/limits";
import { Image } from "expo-image";
import { useRef, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { CameraControls } from "../../device/capture";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { DARK, opacity, radius, size, space } from "../../ui/tokens";
import { useAction } from "../../ui/use-action";
import { Countdown } from "./countdown";
import { FullScreen } from "./full-screen";
import { takeIn, type Intake } from "./intake";
import { useStopInBackground } from "./use-stop-in-background";

const SHUTTER_SIZE = 80;

type Props = {
  title: string;
  mode: "photo" | "video";
  intake: Intake;
  /** The latest photo, to show that it was taken. */
  latestUri: string | undefined;
  onClose: () => void;
};

/** It stays open for one photo after another, until there is no more room. */
export function CameraScreen({
  title,
  mode,
  intake,
  latestUri,
  onClose,
}: Props): ReactNode {
  const device = useDevice();
  const { Viewfinder } = device.camera;
  const camera = useRef<CameraControls>(null);
  const [facing, setFacing] = useState<"back" | "front">("back");
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const [failure, setFailure] = useState<string>();

  const shoot = useAction(async () => {
    const captured = await (mode === "photo"
      ? camera.current?.takePhoto()
      : camera.current?.recordVideo(MAX_VIDEO_SECONDS));
    if (!captured || captured === "cancelled") return;
    await takeIn(device, intake, captured);
    if (mode === "video" || intake.count + 1 >= intake.maxItems) onClose();
  });
  const filming = mode === "video" && shoot.busy;
  const stopFilming = (): void => camera.current?.stopVideo();
  useStopInBackground(() => filming && stopFilming());

  /** Leaving never drops what is being filmed, or a photo that is being stored. */
  function leave(): void {
    if (filming) stopFilming();
    else if (!shoot.busy) onClose();
  }

  return (
    <FullScreen
      title={title}
      onClose={leave}
      actions={
        <>
          <IconButton
            icon={torch ? "flashlight" : "flashlight-off"}
            label={torch ? "Turn torch off" : "Turn torch on"}
            onHolder
            disabled={facing === "front"}
            onPress={() => setTorch(!torch)}
          />
          <IconButton
            icon="camera-flip-outline"
            label="Flip camera"
            onHolder
            disabled={shoot.busy}
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        </>
      }
      footer={
        <>
          <View style={styles.taken}>
            {mode === "photo" && latestUri ? (
              <Image
                source={{ uri: latestUri }}
                cachePolicy="memory"
                enforceEarlyResizing
                style={styles.latest}
              />
            ) : null}
            <Text variant="label" aria-live="polite" style={styles.count}>
              {`${intake.count} of ${intake.maxItems}`}
            </Text>
          </View>
          {filming ? (
            <Shutter action="stop" onPress={stopFilming} />
          ) : (
            <Shutter
              action={mode}
              disabled={!ready || shoot.busy}
              onPress={shoot.run}
            />
          )}
          <View style={styles.done}>
            {!filming && (
              <Button label="Done" disabled={shoot.busy} onPress={onClose} />
            )}
          </View>
        </>
      }
    >
      <Viewfinder
        ref={camera}
        mode={mode}
        facing={facing}
        torch={torch && facing === "back"}
        onReady={() => setReady(true)}
        onFailure={setFailure}
      />
      <View style={styles.overlay}>
        {filming && <Countdown maxSeconds={MAX_VIDEO_SECONDS} />}
        <Banner tone="stop" message={shoot.error ?? failure} />
      </View>
    </FullScreen>
  );
}

const SHUTTER_LABELS = {
  photo: "Take photo",
  video: "Start recording",
  stop: "Stop recording",
};

type ShutterProps = {
  action: keyof typeof SHUTTER_LABELS;
  disabled?: boolean;
  onPress: () => void;
};

function Shutter({ action, disabled, onPress }: ShutterProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={SHUTTER_LABELS[action]}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.shutter,
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <View style={styles[action]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: space.m,
    left: space.m,
    right: space.m,
    gap: space.s,
  },
  taken: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.s,
  },
  latest: {
    width: size.target,
    height: size.target,
    borderRadius: radius.plate,
  },
  count: { color: DARK.ink },
  done: { flex: 1, alignItems: "flex-end" },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderColor: DARK.ink,
    borderWidth: space.xs,
    borderRadius: SHUTTER_SIZE,
  },
  dimmed: { opacity: opacity.pressed },
  photo: { flex: 1, backgroundColor: DARK.ink, borderRadius: SHUTTER_SIZE },
  video: {
    flex: 1,
    backgroundColor: DARK.stop.band,
    borderRadius: SHUTTER_SIZE,
  },
  stop: {
    flex: 1,
    margin: space.l,
    backgroundColor: DARK.stop.band,
    borderRadius: radius.plate,
  },
});
