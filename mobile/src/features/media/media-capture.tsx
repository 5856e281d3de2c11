import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import type { MediaKind } from "@fieldwork/core/form/field";
import {
  MAX_AUDIO_SECONDS,
  MAX_MEDIA_ITEMS,
  MAX_VIDEO_SECONDS,
} from "@fieldwork/core/limits";
import { counted } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { Recording } from "../../device/capture";
import { useDevice } from "../../runtime-context";
import type { Captured } from "../../store/media";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";
import { space } from "../../ui/tokens";
import { useAction } from "../../ui/use-action";
import { useAskToRemove } from "../../ui/use-ask-to-remove";
import { CameraScreen } from "./camera-screen";
import { DeniedBanner } from "./denied-banner";
import { takeFromGallery, takeIn } from "./intake";
import { MediaGrid } from "./media-grid";
import type { MediaItem } from "./media-item";
import { deniedSensor, type Sensor, type WhileAway } from "./permissions";
import { RecorderSheet } from "./recorder-sheet";

const SOURCES = {
  photo: { name: "Camera", icon: "camera-outline", length: "" },
  video: {
    name: "Camera",
    icon: "video-outline",
    length: ` · Up to ${MAX_VIDEO_SECONDS} s`,
  },
  audio: {
    name: "Record",
    icon: "microphone-outline",
    length: ` · Up to ${MAX_AUDIO_SECONDS / 60} min`,
  },
} as const;

type Way = "capture" | "gallery";

type Props = {
  /** What is being captured, such as the question's label. */
  label: string;
  kind: MediaKind;
  items: MediaItem[];
  maxItems?: number;
  /** Moves the file out of the cache and lists it in `items`. What it throws is shown. */
  onAdd: (file: Captured) => Promise<void>;
  /** Called once the user has confirmed. */
  onRemove: (id: string) => void;
  whileAway?: WhileAway;
};

/** Captures, lists and removes photos, videos or recordings. Its parent decides where they are kept. */
export function MediaCapture({
  label,
  kind,
  items,
  maxItems = MAX_MEDIA_ITEMS,
  onAdd,
  onRemove,
  whileAway = (visit) => visit(),
}: Props): ReactNode {
  const device = useDevice();
  const askToRemove = useAskToRemove();
  const [way, setWay] = useState<Way>();
  const [denied, setDenied] = useState<Sensor>();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [recording, setRecording] = useState<Recording>();
  const intake = { kind, count: items.length, maxItems, add: onAdd };
  const source = SOURCES[kind];

  async function record(): Promise<void> {
    const started = await device.recorder.start(MAX_AUDIO_SECONDS);
    setRecording(started);
    try {
      await takeIn(device, intake, await started.finished);
    } finally {
      // Only now, so that the form cannot be submitted without it.
      setRecording(undefined);
    }
  }

  async function capture(): Promise<void> {
    const sensor = await whileAway(() => deniedSensor(device, kind));
    setDenied(sensor);
    if (sensor) return;
    if (kind === "audio") await record();
    else setCameraOpen(true);
  }

  const add = useAction((from: Way) => {
    Keyboard.dismiss();
    setWay(from);
    return from === "gallery"
      ? whileAway(() => takeFromGallery(device, intake))
      : capture();
  });

  return (
    <View style={styles.capture}>
      <MediaGrid
        label={label}
        items={items}
        onRemove={(id) => askToRemove(MEDIA_NOUNS[kind], () => onRemove(id))}
      />
      {denied && <DeniedBanner denied={denied} />}
      <Banner tone="stop" message={add.error} />
      {items.length < maxItems && (
        <Row>
          <Button
            kind="secondary"
            grow
            icon={source.icon}
            label={source.name}
            spokenLabel={`${source.name}: ${label}`}
            busy={add.busy && way === "capture"}
            onPress={() => add.run("capture")}
          />
          {kind !== "audio" && (
            <Button
              kind="secondary"
              grow
              icon="image-multiple-outline"
              label="Gallery"
              spokenLabel={`Gallery: ${label}`}
              busy={add.busy && way === "gallery"}
              onPress={() => add.run("gallery")}
            />
          )}
        </Row>
      )}
      <Text variant="detail" muted>
        {`${items.length} of ${counted(maxItems, MEDIA_NOUNS[kind])}${source.length}`}
      </Text>
      {cameraOpen && kind !== "audio" && (
        <CameraScreen
          title={label}
          mode={kind}
          intake={intake}
          latestUri={items.at(-1)?.uri}
          onClose={() => setCameraOpen(false)}
        />
      )}
      {recording && <RecorderSheet title={label} recording={recording} />}
    </View>
  );
}

const styles = StyleSheet.create({ capture: { gap: space.s } });
