import type { Recording } from "@fieldwork/mobile/src/device/capture";
import { recordStream } from "./record-stream";

const WIDTH = 640;
const HEIGHT = 480;
const FRAME_MS = 66;
const SWAY = 40;

/** Films a picture with a camera that sways from side to side. */
export function film(scene: HTMLImageElement, maxSeconds: number): Recording {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: WIDTH,
    height: HEIGHT,
  });

  function drawFrame(): void {
    const left = SWAY * (Math.sin(performance.now() / 1000) - 1);
    canvas
      .getContext("2d")
      ?.drawImage(scene, left, -SWAY, WIDTH + 2 * SWAY, HEIGHT + 2 * SWAY);
  }

  drawFrame();
  const recording = recordStream(
    canvas.captureStream(),
    "video/mp4",
    maxSeconds,
  );
  const frames = setInterval(drawFrame, FRAME_MS);
  void recording.finished.then(() => clearInterval(frames));
  return recording;
}
