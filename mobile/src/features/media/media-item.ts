import type { MediaKind } from "@fieldwork/core/form/field";

export type MediaItem = {
  id: string;
  kind: MediaKind;
  /** Undefined while the file has not been received. */
  uri: string | undefined;
  thumbnailUri?: string;
};

/** Such as "0:07" and "4:59". */
export function clockText(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}
