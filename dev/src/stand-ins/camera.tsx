import type {
  Camera,
  Recording,
  ViewfinderProps,
} from "@fieldwork/mobile/src/device/capture";
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { readConditions } from "../preview/conditions";
import { FILL_PARENT } from "./fill-parent";
import { film } from "./film";
import { nextSceneUri, photograph } from "./photos";

function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const [sceneUri, setSceneUri] = useState(nextSceneUri);
  const picture = useRef<HTMLImageElement>(null);
  const recording = useRef<Recording>(null);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      setSceneUri(nextSceneUri());
      return photograph(sceneUri);
    },
    async recordVideo(maxSeconds) {
      if (!picture.current) return "cancelled";
      recording.current = film(picture.current, maxSeconds);
      return recording.current.finished;
    },
    stopVideo: () => recording.current?.stop(),
  }));
  useEffect(() => () => recording.current?.stop(), []);

  return (
    <img
      ref={picture}
      src={sceneUri}
      alt=""
      onLoad={onReady}
      style={{ ...FILL_PARENT, objectFit: "cover" }}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => readConditions().camera,
  Viewfinder,
};
