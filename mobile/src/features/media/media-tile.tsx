import { Image } from "expo-image";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { themedStyles, useColors } from "../../ui/theme";
import { border, opacity, radius, size, space } from "../../ui/tokens";
import type { MediaItem } from "./media-item";

/** Three fit across a panel on a small phone. */
const TILE_SIZE = 84;

type Props = {
  /** Such as "photo 2". */
  name: string;
  item: MediaItem;
  onOpen: () => void;
  onRemove?: () => void;
};

export function MediaTile({ name, item, onOpen, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={onRemove && styles.overhung}>
      {item.uri ? (
        <Pressable
          role="button"
          aria-label={`Open ${name}`}
          onPress={onOpen}
          style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
          <Picture item={item} />
        </Pressable>
      ) : (
        <View style={[styles.tile, styles.missing]}>
          <Icon name="cloud-clock-outline" />
          <Text variant="caption" muted style={styles.centred}>
            Not received yet
          </Text>
        </View>
      )}
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove ${name}`}
          onPress={onRemove}
          style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
        >
          <View style={styles.cross}>
            <Icon name="close" size={size.smallIcon} color={colors.onHolder} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

function Picture({ item }: { item: MediaItem }): ReactNode {
  const colors = useColors();
  if (item.kind === "video")
    return (
      <Icon name="play-circle" size={size.largeIcon} color={colors.action} />
    );
  return (
    <>
      <Icon name="image-outline" />
      <Image
        // A signed link differs each time it is issued, while the picture does not.
        source={{
          uri: item.thumbnailUri ?? item.uri,
          cacheKey: `tile-${item.id}`,
        }}
        cachePolicy="memory"
        // A photo on this phone has no thumbnail, so it is decoded at the tile's size.
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.ground,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  missing: {
    gap: space.xs,
    padding: space.xs,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  centred: { textAlign: "center" },
  pressed: { opacity: opacity.pressed },
  // The cross overhangs the corner, so that its target stays clear of the middle.
  overhung: { paddingTop: space.s, paddingRight: space.s },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: "flex-end",
  },
  cross: {
    padding: space.xs,
    backgroundColor: colors.holder,
    borderRadius: radius.stamp,
  },
}));
