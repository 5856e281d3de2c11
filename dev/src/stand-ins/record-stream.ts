import type {
  CapturedClip,
  Recording,
} from "@fieldwork/mobile/src/device/capture";

/** Encodes a stream into a real MP4 file, until it is stopped or reaches the limit. */
export function recordStream(
  stream: MediaStream,
  mime: "video/mp4" | "audio/mp4",
  maxSeconds: number,
): Recording {
  const encoder = new MediaRecorder(stream, { mimeType: mime });
  const maxMs = maxSeconds * 1000;
  const startedAt = performance.now();
  const limit = setTimeout(() => encoder.stop(), maxMs);

  const finished = new Promise<CapturedClip>((resolve) => {
    encoder.ondataavailable = ({ data }) => {
      clearTimeout(limit);
      const durationMs = Math.min(
        Math.round(performance.now() - startedAt),
        maxMs,
      );
      resolve({ uri: URL.createObjectURL(data), mime, durationMs });
    };
  });
  encoder.start();
  return { finished, stop: () => encoder.stop() };
}
