import type { Priority } from "@fieldwork/core/form/remarks";
import type { Tone } from "../../ui/tokens";

export const PRIORITY_TONES: Record<Priority, Tone> = {
  low: "neutral",
  medium: "caution",
  high: "stop",
};
