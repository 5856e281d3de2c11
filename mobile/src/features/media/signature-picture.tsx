import type { SignatureAnswer } from "@fieldwork/core/form/answer";
import { curveBasis, line } from "d3-shape";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../ui/theme";

const PICTURE_HEIGHT = 128;
const PEN_WIDTH = 3;

const smoothLine = line().curve(curveBasis);

export function SignaturePicture({
  signature,
}: {
  signature: SignatureAnswer;
}): ReactNode {
  return (
    <View accessible role="img" aria-label="Signature" style={styles.picture}>
      <Ink signature={signature} />
    </View>
  );
}

/** The strokes alone, scaled to fit their parent. */
export function Ink({ signature }: { signature: SignatureAnswer }): ReactNode {
  const { width, height, strokes } = signature;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={strokes.map((stroke) => smoothLine(stroke)).join("")}
        fill="none"
        stroke={useColors().ink}
        strokeWidth={PEN_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ picture: { height: PICTURE_HEIGHT } });
