import type { SignatureAnswer } from "@fieldwork/core/form/answer";
import { useRef, useState, type ReactNode } from "react";
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from "react-native";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { themedStyles } from "../../ui/theme";
import { border, radius, size, space } from "../../ui/tokens";
import { Ink } from "./signature-picture";

const SHARE_OF_SCREEN_HEIGHT = 0.32;

type Strokes = SignatureAnswer["strokes"];

type Props = {
  title: string;
  onSave: (signature: SignatureAnswer) => void;
  onClose: () => void;
};

function within(limit: number, value: number): number {
  return Math.round(Math.min(limit, Math.max(0, value)));
}

export function SignaturePad({ title, onSave, onClose }: Props): ReactNode {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const room = {
    width: Math.round(
      Math.min(screen.width, size.maxContentWidth) - 2 * space.l,
    ),
    height: Math.round(screen.height * SHARE_OF_SCREEN_HEIGHT),
  };
  const [begun, setBegun] = useState<SignatureAnswer>();
  const corner = useRef({ x: 0, y: 0 });
  const signature = begun ?? { ...room, strokes: [] };
  const { width, height } = signature;
  // Once begun, the pad keeps its shape, so that turning the phone cuts nothing off.
  const scale = Math.min(room.width / width, room.height / height);
  const blank = !begun;

  function draw(change: (strokes: Strokes) => Strokes): void {
    setBegun((drawn = signature) => ({
      ...drawn,
      strokes: change(drawn.strokes),
    }));
  }

  function startStroke(event: GestureResponderEvent): void {
    // On Android, `locationX` is relative to whatever the finger is over, so only the first is used.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    draw((strokes) => [...strokes, []]);
    extendStroke(event);
  }

  function extendStroke({ nativeEvent }: GestureResponderEvent): void {
    const x = within(width, (nativeEvent.pageX - corner.current.x) / scale);
    const y = within(height, (nativeEvent.pageY - corner.current.y) / scale);
    draw((strokes) => [
      ...strokes.slice(0, -1),
      [...(strokes.at(-1) ?? []), [x, y]],
    ]);
  }

  // The pad is in the footer, which does not scroll, so that no stroke is taken for a swipe.
  const footer = (
    <>
      <View
        accessible
        aria-label="Signature pad"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        style={[styles.pad, { width: width * scale, height: height * scale }]}
      >
        <View style={styles.baseline} />
        <Ink signature={signature} />
      </View>
      <Row>
        <Button
          kind="plain"
          label="Clear"
          disabled={blank}
          onPress={() => setBegun(undefined)}
        />
        <Button
          grow
          label="Use signature"
          disabled={blank}
          onPress={() => onSave(signature)}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} unsaved={!blank} onClose={onClose} footer={footer}>
      <Text muted>Sign on the line with a finger.</Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    pointerEvents: "box-only",
    backgroundColor: colors.ground,
    borderColor: colors.outline,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  baseline: {
    position: "absolute",
    left: space.xl,
    right: space.xl,
    bottom: "25%",
    height: border.thin,
    backgroundColor: colors.outline,
  },
}));
