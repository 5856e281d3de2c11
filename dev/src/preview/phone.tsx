import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import type { ReactNode } from "react";
import "./phone.css";

/** Skia must be loaded before any module that imports it, so the app comes second. */
export function Phone(): ReactNode {
  return (
    <WithSkiaWeb
      opts={{ locateFile: () => canvasKitUrl }}
      getComponent={() => import("./preview-app")}
      fallback={
        <p className="bundling">
          Bundling the app. The first time, this takes up to a minute.
        </p>
      }
    />
  );
}
