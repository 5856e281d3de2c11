import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { useEffect, useState, type ReactNode } from "react";
import "./phone.css";

/** Skia must be loaded before any module that imports it, so the app comes second. */
export function Phone(): ReactNode {
  const hasStorage = useStorageLock();
  if (!hasStorage)
    return (
      <p className="waiting">
        This phone is open in another tab. Close that one to use it here.
      </p>
    );

  return (
    <WithSkiaWeb
      opts={{ locateFile: () => canvasKitUrl }}
      getComponent={() => import("./preview-app")}
      fallback={
        <p className="waiting">
          Bundling the app. The first time, this takes up to a minute.
        </p>
      }
    />
  );
}

/** SQLite's files can be open in one tab only. The lock is held until the page closes. */
function useStorageLock(): boolean {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    void navigator.locks.request(
      "phone",
      () => new Promise(() => setHeld(true)),
    );
  }, []);
  return held;
}
