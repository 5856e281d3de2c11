import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Stamp, type StampProps } from "./stamp";
import { Text } from "./text";
import { themedStyles, useColors } from "./theme";
import { border, radius, size, space, type Tone } from "./tokens";

/** How a state shows on a tag's band. */
export type Band = { icon: IconName; tone: Tone };

type Props = Band & {
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  stamps?: StampProps[];
  /** A screen reader treats a tag that can be pressed as one thing: put no controls in it. */
  onPress?: () => void;
  children?: ReactNode;
};

/** One item of a list, with its state on the band. */
export function Tag({
  title,
  details = [],
  stamps = [],
  icon,
  tone,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { band, onBand } = useColors()[tone];
  const face = (
    <>
      <View style={[styles.band, { backgroundColor: band }]}>
        <Icon name={icon} color={onBand} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="detail" muted numberOfLines={3}>
            {line}
          </Text>
        ))}
        {stamps.length > 0 && (
          <View style={styles.stamps}>
            {stamps.map((stamp) => (
              <Stamp key={stamp.label} {...stamp} />
            ))}
          </View>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.tag}>{face}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tag, pressed && styles.pressed]}
    >
      {face}
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: "row",
    minHeight: size.primaryTarget,
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.stamp,
    borderTopLeftRadius: radius.tagEnd,
    borderBottomLeftRadius: radius.tagEnd,
  },
  pressed: { backgroundColor: colors.pressed },
  band: { width: size.target, alignItems: "center", justifyContent: "center" },
  words: {
    flex: 1,
    justifyContent: "center",
    padding: space.m,
    gap: space.xs / 2,
  },
  stamps: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    marginTop: space.xs,
  },
  chevron: { justifyContent: "center", paddingRight: space.s },
}));
