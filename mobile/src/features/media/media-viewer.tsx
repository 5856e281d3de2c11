import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDevice } from "../../runtime-context";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { DARK } from "../../ui/tokens";
import { FullScreen } from "./full-screen";
import type { MediaItem } from "./media-item";
import { ZoomablePhoto } from "./zoomable-photo";

type Props = {
  title: string;
  /** Photos and videos that have been received. */
  items: MediaItem[];
  firstId: string;
  onClose: () => void;
};

export function MediaViewer({
  title,
  items,
  firstId,
  onClose,
}: Props): ReactNode {
  const { Video } = useDevice().player;
  const [index, setIndex] = useState(() =>
    items.findIndex(({ id }) => id === firstId),
  );
  const { id, kind, uri } = items[index] ?? {};

  const pager = (
    <>
      <IconButton
        icon="chevron-left"
        label="Previous"
        onHolder
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text
        variant="label"
        style={styles.position}
      >{`${index + 1} of ${items.length}`}</Text>
      <IconButton
        icon="chevron-right"
        label="Next"
        onHolder
        disabled={index === items.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );
  return (
    <FullScreen
      title={title}
      onClose={onClose}
      footer={items.length > 1 && pager}
    >
      {uri && kind === "video" ? <Video key={id} uri={uri} /> : null}
      {uri && kind === "photo" ? (
        <ZoomablePhoto key={id} uri={uri} label={title} />
      ) : null}
    </FullScreen>
  );
}

const styles = StyleSheet.create({ position: { color: DARK.ink } });
