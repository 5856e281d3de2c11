import type { MediaKind } from "@fieldwork/core/form/field";
import { bytesText, capitalized } from "@fieldwork/core/wording";
import type { OutboxItem } from "../../store/outbox";
import { outboxKindNamed } from "../../sync/outbox-kinds";
import type { IconName } from "../../ui/icon";
import type { StampProps } from "../../ui/stamp";

const MEDIA_ICONS: Record<MediaKind, IconName> = {
  photo: "image",
  video: "video",
  audio: "microphone",
};

type Look = {
  what: string;
  icon: IconName;
  stamp: StampProps;
  waitsFor?: string;
};

type Circumstances = { isUploading: boolean; filesWaitForWifi: boolean };

export function lookOf(item: OutboxItem, circumstances: Circumstances): Look {
  const { mediaKind, bytes } = item;
  return {
    what: mediaKind
      ? `${capitalized(mediaKind)} · ${bytesText(bytes ?? 0)}`
      : outboxKindNamed(item.kind).label,
    icon: mediaKind ? MEDIA_ICONS[mediaKind] : "clipboard-text",
    ...stateOf(item, circumstances),
  };
}

function stateOf(
  item: OutboxItem,
  { isUploading, filesWaitForWifi }: Circumstances,
): Pick<Look, "stamp" | "waitsFor"> {
  if (item.refusal) return { stamp: { label: "Failed", tone: "stop" } };
  if (isUploading) return { stamp: { label: "Sending", tone: "info" } };

  const stamp: StampProps = { label: "Pending", tone: "caution" };
  if (item.afterId !== null) return { stamp, waitsFor: "Waiting for its turn" };
  if (item.mediaKind && filesWaitForWifi)
    return { stamp, waitsFor: "Waiting for Wi-Fi" };
  return { stamp };
}
