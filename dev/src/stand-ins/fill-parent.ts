import type { CSSProperties } from "react";

export const FILL_PARENT: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
};
