import { randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { createElement, useEffect, useImperativeHandle, useRef } from "react";

const JPEG = fs.readFileSync(path.join(__dirname, "photo.jpg"));

/** A camera, gallery and recorder that write real files into the cache. */
export function testCapture(cache) {
  const uprightSizes = new Map();

  function write(bytes) {
    const file = path.join(cache, randomUUID());
    fs.writeFileSync(file, bytes);
    return `file://${file}`;
  }

  const control = {
    cameraPermission: "granted",
    microphonePermission: "granted",
    /** What the user picks in the gallery: results of `photo()` or `clip()`. */
    gallery: "cancelled",
    /** A real JPEG, made unique and as large as asked by bytes after its end. */
    photo({ width = 4000, height = 3000, bytes = 2_000 } = {}) {
      const uri = write(
        Buffer.concat([JPEG, randomBytes(bytes - JPEG.length)]),
      );
      uprightSizes.set(uri, { width, height });
      return { uri, width, height };
    },
    sizeOf: (uri) => uprightSizes.get(uri),
    clip({ mime = "video/mp4", durationMs = 5_000, bytes = 5_000 } = {}) {
      return { uri: write(randomBytes(bytes)), mime, durationMs };
    },
  };

  function Viewfinder({ ref, onReady }) {
    const finishVideo = useRef(null);
    useImperativeHandle(ref, () => ({
      takePhoto: async () => control.photo(),
      recordVideo: () =>
        new Promise((resolve) => (finishVideo.current = resolve)),
      stopVideo: () => finishVideo.current?.(control.clip()),
    }));
    useEffect(() => void onReady(), [onReady]);
    return null;
  }

  async function startRecording() {
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    return {
      finished,
      stop: () => finish(control.clip({ mime: "audio/mp4" })),
    };
  }

  const silence = {
    playing: false,
    positionSeconds: 0,
    durationSeconds: 5,
    play() {},
    pause() {},
    seekTo() {},
  };
  const parts = {
    camera: {
      requestPermission: async () => control.cameraPermission,
      Viewfinder,
    },
    gallery: {
      pickPhotos: async () => control.gallery,
      pickVideos: async () => control.gallery,
    },
    photos: {
      async toJpeg(uri, fit) {
        const jpeg = write(fs.readFileSync(uri.replace("file://", "")));
        const size = fit(uprightSizes.get(uri));
        uprightSizes.set(jpeg, size);
        return { uri: jpeg, ...size };
      },
    },
    recorder: {
      requestPermission: async () => control.microphonePermission,
      start: startRecording,
    },
    player: {
      Video: ({ uri }) => createElement("View", { testID: "video", uri }),
      Audio: ({ children }) => children(silence),
    },
  };
  return { control, parts };
}
