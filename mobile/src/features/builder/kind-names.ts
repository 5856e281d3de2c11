import type { IconName } from "../../ui/icon";
import type { FieldKind } from "./edit/field-kinds";

type KindName = { label: string; icon: IconName };

/** In the order in which they are offered. */
export const KIND_NAMES: Record<FieldKind, KindName> = {
  check: { label: "Pass / Fail / N/A", icon: "check-circle-outline" },
  yesno: { label: "Yes / No", icon: "toggle-switch-outline" },
  text: { label: "Text", icon: "text" },
  number: { label: "Number", icon: "numeric" },
  choice: { label: "Choose one", icon: "radiobox-marked" },
  multichoice: {
    label: "Choose several",
    icon: "checkbox-multiple-marked-outline",
  },
  date: { label: "Date", icon: "calendar-blank-outline" },
  time: { label: "Time of day", icon: "clock-outline" },
  photo: { label: "Photo", icon: "camera-outline" },
  video: { label: "Video", icon: "video-outline" },
  audio: { label: "Audio", icon: "microphone-outline" },
  gps: { label: "GPS position", icon: "map-marker-outline" },
  signature: { label: "Signature", icon: "draw" },
  section: { label: "Section", icon: "view-agenda-outline" },
  note: { label: "Note to read", icon: "information-outline" },
  calculated: { label: "Calculation", icon: "function-variant" },
};

export const FIELD_KINDS = Object.keys(KIND_NAMES) as FieldKind[];
